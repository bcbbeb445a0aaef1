import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Vector } from '@/utils/vector';

import type { PickGroup } from '../scene-manifest';
import type { CameraController } from './camera-controller';
import { findZoomPivot, orbitPose, panPose, zoomPose } from './camera-moves';

/** A touch that travels this many points is a drag, and never a tap. */
export const DRAG_THRESHOLD_POINTS = 8;

/** One finger orbits, with inertia. Two fingers pan, and pinch toward the point between them. */
export function createCameraGesture(
  camera: CameraController,
  opaqueGroups: readonly PickGroup[],
  isMotionReduced: boolean,
): ComposedGesture {
  // A finger left over from a pinch must not start to orbit.
  let isMultiTouch = false;
  let zoomPivot: Vector | undefined;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_POINTS)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }) => {
      isMultiTouch = numberOfTouches > 1;
      zoomPivot = undefined;
    })
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) => {
      if (numberOfPointers > 1) camera.applyGesture(({ pose, viewport }) => panPose(pose, { x, y }, viewport));
      else if (!isMultiTouch) camera.applyGesture(({ pose }) => orbitPose(pose, { x, y }));
    })
    .onEnd(({ velocityX: x, velocityY: y }) => {
      if (!isMultiTouch && !isMotionReduced) camera.applyInertia({ x, y });
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y, numberOfPointers }) => {
      if (numberOfPointers < 2) return;
      camera.applyGesture(({ pose, viewport }) => {
        zoomPivot ??= findZoomPivot(pose, { x, y }, viewport, opaqueGroups);
        return zoomPose(pose, scaleChange, zoomPivot);
      });
    });

  return Gesture.Simultaneous(pan, pinch);
}
