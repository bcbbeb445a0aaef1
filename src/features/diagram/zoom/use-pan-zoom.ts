import { useCallback, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_THRESHOLD_POINTS } from '@/features/scene/camera/create-camera-gesture';

import {
  clampOffset,
  getPanRanges,
  isTileStale,
  zoomTransform,
  type ViewLimits,
  type ViewTransform,
} from './view-transform';

interface PanZoom {
  gesture: ComposedGesture;
  /** Follows the gesture on the UI thread. Its view needs the top left corner as its transform origin. */
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** The transform to rasterize for. It changes only when `isTileStale`. */
  drawnTransform: ViewTransform;
  getTransform: () => ViewTransform;
  animateTo: (target: ViewTransform, durationMs: number) => void;
}

/** `limits` must keep its identity between renders. */
export function usePanZoom(initialTransform: ViewTransform, limits: ViewLimits): PanZoom {
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);
  const isZooming = useSharedValue(false);
  const requestedTransform = useSharedValue(initialTransform);
  const [drawnTransform, setDrawnTransform] = useState(initialTransform);

  useAnimatedReaction(
    () => ({ current: { x: x.get(), y: y.get(), scale: scale.get() }, isActive: isZooming.get() }),
    ({ current, isActive }) => {
      if (!isTileStale(current, requestedTransform.get(), isActive)) return;
      requestedTransform.set(current);
      scheduleOnRN(setDrawnTransform, current);
    },
  );

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  const getTransform = useCallback((): ViewTransform => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }, [x, y, scale]);

  const animateTo = useCallback(
    (target: ViewTransform, durationMs: number) => {
      const timing = { duration: durationMs };
      isZooming.set(true);
      x.set(withTiming(target.x, timing));
      y.set(withTiming(target.y, timing));
      scale.set(
        withTiming(target.scale, timing, (isFinished) => {
          if (isFinished) isZooming.set(false);
        }),
      );
    },
    [x, y, scale, isZooming],
  );

  const gesture = useMemo(() => {
    function setTransform(transform: ViewTransform): void {
      'worklet';
      x.set(transform.x);
      y.set(transform.y);
      scale.set(transform.scale);
    }

    const pan = Gesture.Pan()
      .minDistance(DRAG_THRESHOLD_POINTS)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        setTransform(clampOffset({ x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() }, limits));
      })
      .onEnd(({ velocityX, velocityY }) => {
        // A pan cancels a running zoom animation, whose callback then leaves the flag set.
        isZooming.set(false);
        const ranges = getPanRanges(scale.get(), limits);
        x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
        y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
      });

    const pinch = Gesture.Pinch()
      .onStart(() => isZooming.set(true))
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        if (numberOfPointers < 2) return;
        setTransform(zoomTransform(getTransform(), scaleChange, { x: focalX, y: focalY }, limits));
      })
      .onEnd(() => isZooming.set(false));

    return Gesture.Simultaneous(pan, pinch);
  }, [x, y, scale, isZooming, getTransform, limits]);

  return { gesture, animatedStyle, drawnTransform, getTransform, animateTo };
}
