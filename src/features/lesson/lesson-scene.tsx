import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientScrim } from '@/components/gradient-scrim';
import { ScreenHeader } from '@/components/screen-header';
import { sizes, spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';
import { SingleLineDiagram } from '@/features/diagram/single-line-diagram';
import type { DiagramProps } from '@/features/diagram/zoomable-diagram';
import type { SceneProps } from '@/features/scene/interactive-scene';
import { SubstationScene } from '@/features/scene/substation-scene';
import { openDeviceCard } from '@/features/station/open-device-card';

import { getOverlayInsets } from './lesson-metrics';

/** The scrim fades out this far down, as a multiple of the header's bottom edge. */
const SCRIM_HEIGHT_RATIO = 2.1;

/** What one step shows, in each of the two views. */
export interface StepView {
  scene: Pick<SceneProps, 'renderState' | 'framing' | 'labels'>;
  diagram: Omit<DiagramProps, 'onPressDevice' | 'ref'>;
}

interface LessonSceneProps {
  title: string;
  /** Must keep its identity until the step changes. */
  view: StepView;
  isDiagramShown: boolean;
  /** Float in a row along the bottom edge. */
  controls?: ReactNode;
}

/** The station in 3D or as a single-line diagram, under the screen's header. A tap on a device opens its card. */
export function LessonScene({ title, view, isDiagramShown, controls }: LessonSceneProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const { insets, cameraInsets } = getOverlayInsets(
    safeArea,
    Math.max(headerSize.height, sizes.header),
    Boolean(controls),
  );

  return (
    <View style={styles.scene}>
      {isDiagramShown ? (
        <SingleLineDiagram {...view.diagram} insets={insets} onPressDevice={openDeviceCard} />
      ) : (
        <SubstationScene
          {...view.scene}
          insets={cameraInsets}
          labelInsets={insets}
          scrim={<GradientScrim edge="top" height={SCRIM_HEIGHT_RATIO * insets.top} />}
          onPressDevice={openDeviceCard}
        />
      )}
      {isDiagramShown && <GradientScrim edge="bottom" height={insets.bottom} />}
      <View style={[styles.overlay, safeArea]}>
        <View onLayout={handleHeaderLayout} style={styles.header}>
          <ScreenHeader title={title} />
        </View>
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  overlay: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: { pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
