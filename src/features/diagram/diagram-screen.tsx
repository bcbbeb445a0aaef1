import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { IconButton } from '@/components/icon-button';
import { StackScreen } from '@/components/stack-screen';
import { sizes, spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';
import { NO_INSETS } from '@/features/scene/camera/viewport';
import { openDeviceCard } from '@/features/station/open-device-card';

import { DiagramLegend } from './diagram-legend';
import { SingleLineDiagram } from './single-line-diagram';
import type { DiagramHandle } from './zoomable-diagram';

const ZOOM_BUTTON_FACTOR = 2;

export function DiagramScreen(): ReactElement {
  const diagramRef = useRef<DiagramHandle>(null);
  const { isShort } = useBreakpoints();
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const safeBottom = useSafeAreaInsets().bottom;
  const bottom = safeBottom + spacing.md;
  const insets = isShort
    ? { ...NO_INSETS, right: sizes.legendColumnWidth, bottom: safeBottom }
    : { ...NO_INSETS, bottom: bottom + Math.max(controlsSize.height, sizes.touchTarget) };

  return (
    <StackScreen
      title="Single-line diagram"
      action={<IconButton icon={Maximize} label="Fit to screen" onPress={() => diagramRef.current?.fitView()} />}
    >
      <View style={styles.content}>
        <SingleLineDiagram ref={diagramRef} insets={insets} onPressDevice={openDeviceCard} />
        <View
          onLayout={handleControlsLayout}
          style={[styles.controls, isShort ? styles.controlColumn : styles.controlRow, { bottom }]}
        >
          <IconButton
            icon={Info}
            label="Symbol key"
            variant="floating"
            onPress={() => router.navigate('/library/symbols')}
          />
          <View style={styles.legend}>
            <DiagramLegend />
          </View>
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            variant="floating"
            onPress={() => diagramRef.current?.zoomView(ZOOM_BUTTON_FACTOR)}
          />
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  controls: {
    position: 'absolute',
    right: 0,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  controlRow: { left: 0, flexDirection: 'row', alignItems: 'center' },
  controlColumn: { width: sizes.legendColumnWidth, alignItems: 'flex-end' },
  legend: { flexShrink: 1, maxWidth: '100%', pointerEvents: 'none' },
});
