import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { GradientScrim } from '@/components/gradient-scrim';
import { colors, spacing } from '@/components/theme';
import { useViewport } from '@/features/scene/camera/use-viewport';
import { NO_INSETS, type ViewportInsets } from '@/features/scene/camera/viewport';

import { createDiagramLayout } from './layout/diagram-layout';
import { ZoomableDiagram, type DiagramProps } from './zoomable-diagram';

interface SingleLineDiagramProps extends DiagramProps {
  /** The margins that the screen covers. The diagram is framed inside the rest. */
  insets?: ViewportInsets;
}

/** The station's single-line diagram, filling its parent. It redraws when a tag array changes its identity. */
export function SingleLineDiagram({ insets = NO_INSETS, ...diagramProps }: SingleLineDiagramProps): ReactElement {
  const [viewport, handleLayout] = useViewport(insets);
  const { isLandscape, isTablet } = useBreakpoints();
  // Above a lesson's panel, a portrait tablet's view is wider than it is tall.
  const orientation = isLandscape || (isTablet && viewport.width > viewport.height) ? 'landscape' : 'portrait';
  const layout = useMemo(() => createDiagramLayout(orientation), [orientation]);

  return (
    <View role="group" aria-label="Single-line diagram" onLayout={handleLayout} style={styles.view}>
      {viewport.width > 0 && (
        // The key makes a rotated diagram start fitted, without an animation from its previous transform.
        <ZoomableDiagram
          key={`${orientation} ${viewport.width}`}
          layout={layout}
          viewport={viewport}
          {...diagramProps}
        />
      )}
      <View style={[styles.topCover, { height: insets.top }]} />
      <View style={styles.topEdge}>
        <GradientScrim edge="top" height="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  topCover: { backgroundColor: colors.background },
  topEdge: { height: spacing.md, pointerEvents: 'none' },
});
