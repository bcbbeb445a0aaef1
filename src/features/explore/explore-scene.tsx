import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { EmptyState } from '@/components/empty-state';
import { colors, sizes, spacing } from '@/components/theme';
import { components } from '@/features/catalog/components';
import { VoltageLegend } from '@/features/station/voltage-legend';

import { ExploreHeader } from './explore-header';
import type { ExploreLayout } from './explore-layout';
import { GestureHint } from './gesture-hint';
import { HeaderScrim } from './header-scrim';
import { StationView } from './station-view';
import { Toolbar, type ToolbarProps } from './toolbar';
import type { Selection } from './use-selection';
import { useViewState } from './view-store';

const HEADER_MARGIN = sizes.header + spacing.md;
const TOOLBAR_MARGIN = sizes.listRow + spacing.screen;

interface ExploreSceneProps extends Omit<ToolbarProps, 'onResetCamera'> {
  selection: Selection;
  layout: ExploreLayout;
}

/** The 3D view with the controls that float over it. */
export function ExploreScene({ selection, layout, ...filterProps }: ExploreSceneProps): ReactElement {
  const { device, resetCamera } = selection;
  const { coveredInsets, hasToolbar } = layout;
  const isEverythingHidden = useViewState((state) => state.hiddenComponentIds.length === components.length);
  const energized = useViewState((state) => state.energized);
  const isHintDismissed = useViewState((state) => state.isHintDismissed);
  const setAllVisible = useViewState((state) => state.setAllVisible);
  const { isTablet, isShort, isWide } = useBreakpoints();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const hasHeader = isTablet || !device;
  const isCoveredByCard = !isTablet && !hasToolbar && selection.isCardExpanded;
  const isCoveredByDrawer = filterProps.areFiltersOpen && !isWide;

  // The camera allows a fixed margin for the controls, so that the legend and the hint do not shift the station.
  const { top, right, bottom } = coveredInsets;
  const headerMargin = hasHeader ? HEADER_MARGIN : 0;
  const toolbarMargin = hasToolbar ? TOOLBAR_MARGIN : 0;
  const cameraInsets = isShort
    ? { ...coveredInsets, top: top + headerMargin / 2, right: right + toolbarMargin }
    : { ...coveredInsets, top: top + headerMargin, bottom: bottom + toolbarMargin };
  const toolbar = hasToolbar && <Toolbar {...filterProps} onResetCamera={resetCamera} />;

  return (
    <View aria-hidden={isCoveredByCard} style={styles.fill}>
      <StationView
        selection={selection}
        insets={cameraInsets}
        labelInsets={{ ...cameraInsets, top: top + headerHeight, bottom: bottom + controlsHeight }}
        scrim={<HeaderScrim hasTitle={hasHeader} />}
      />
      {isEverythingHidden && <View style={[StyleSheet.absoluteFill, styles.backdrop]} />}
      <View style={[styles.overlay, coveredInsets]}>
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)} style={styles.header}>
          <ExploreHeader hasTitle={hasHeader} />
        </View>
        <View style={styles.fill}>
          {isEverythingHidden && !isCoveredByDrawer && (
            <EmptyState
              icon={EyeOff}
              title="Everything is hidden"
              message="The filters hide all equipment."
              action={{ label: 'Show all', icon: Eye, onPress: () => setAllVisible(true) }}
            />
          )}
        </View>
        <View
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          style={[styles.controls, { marginRight: cameraInsets.right - right }]}
        >
          {!isHintDismissed && !device && !isEverythingHidden && <GestureHint />}
          {energized && !isEverythingHidden && <VoltageLegend />}
          {!isShort && toolbar}
        </View>
        {isShort && <View style={styles.sideToolbar}>{toolbar}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  header: { pointerEvents: 'box-none' },
  controls: { alignItems: 'center', gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  sideToolbar: { position: 'absolute', right: spacing.sm, bottom: spacing.md },
});
