import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom, useTransformationState, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { spacing } from '@/components/theme';
import type { Size } from '@/components/use-layout-size';

import { getIllustrationImages } from '../gallery-images';
import type { Illustration } from '../illustration-schema';
import { getAltText } from '../illustrations';

/** The limit of a pinch, and the scale that a double tap toggles to. */
const MAX_SCALE = 2.5;
const MIN_ZOOMED_SCALE = 1.01;
/** Fraction of the viewport that one `panPicture` step covers. */
const PAN_STEP_FRACTION = 0.5;

export type PanDirection = readonly [x: number, y: number];

export interface PictureControls {
  setZoomed: (isZoomed: boolean) => void;
  /** Reveals the part of the picture that lies in `direction`. */
  panPicture: (direction: PanDirection) => void;
}

interface PicturePageProps {
  illustration: Illustration;
  index: number;
  isActive: boolean;
  viewport: Size;
  /** The pager's position, in pages. */
  scrollPosition: SharedValue<number>;
  /** A worklet. Receives the points that the picture is dragged past its edge. */
  onOverflow: (overflowX: number) => void;
  onPanEnd: (velocityX: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
  ref?: Ref<PictureControls>;
}

export function PicturePage({
  illustration,
  index,
  isActive,
  viewport: { width, height },
  scrollPosition,
  onOverflow,
  onPanEnd,
  onZoomChange,
  ref,
}: PicturePageProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const { onUpdate, state } = useTransformationState('common');
  const { scale } = state;
  const pictureSize = Math.min(width, height);

  useImperativeHandle(ref, () => ({
    setZoomed: (isZoomed) => zoomRef.current?.zoom(isZoomed ? MAX_SCALE : 1),
    panPicture: ([x, y]) => {
      const transform = zoomRef.current?.getState();
      if (!transform) return;
      const translateX = transform.translateX - x * width * PAN_STEP_FRACTION;
      const translateY = transform.translateY - y * height * PAN_STEP_FRACTION;
      zoomRef.current?.setTransformState({ scale: transform.scale, translateX, translateY }, true);
    },
  }));

  // ResumableZoom keeps its translation on a resize, which can leave the picture out of bounds.
  useEffect(() => {
    zoomRef.current?.setTransformState({ scale: isActive ? scale.get() : 1, translateX: 0, translateY: 0 }, false);
  }, [isActive, scale, width, height]);

  useAnimatedReaction(
    () => scale.get() > MIN_ZOOMED_SCALE,
    (isZoomed, wasZoomed) => {
      if (wasZoomed !== null && isZoomed !== wasZoomed) scheduleOnRN(onZoomChange, isZoomed);
    },
  );

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollPosition.get()) * (width + spacing.lg) }],
  }));

  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, styles.page, pageStyle]}>
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        extendGestures
        pinchEnabled={isActive}
        tapsEnabled={isActive}
        onUpdate={onUpdate}
        onOverPanning={onOverflow}
        onPanEnd={({ velocityX }) => onPanEnd(velocityX)}
      >
        {/* The zoom scales the view, so the image must stay decoded at full resolution. */}
        <Image
          source={getIllustrationImages(illustration).picture}
          allowDownscaling={false}
          accessible
          accessibilityLabel={getAltText(illustration)}
          style={{ width: pictureSize, height: pictureSize }}
        />
      </ResumableZoom>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
