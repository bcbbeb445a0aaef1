import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Vector } from '@/utils/vector';

import type { GroupSubset } from '../picking/pick-groups';
import type { CameraController } from './camera-controller';
import { findZoomPivot, orbitPose, panPose, zoomPose } from './camera-moves';

/** A touch that travels this many points is a drag, and never a tap. */
export const DRAG_THRESHOLD_POINTS = 8;

interface TouchState {
  /** Stays true for a finger left over from a pinch, which must not start to orbit. */
  isMultiTouch: boolean;
  lastPinch?: { span: number; pivot: Vector };
}

/** One finger orbits, with inertia. Two fingers pan, and pinch toward the point between them. */
export function createCameraGesture(
  camera: CameraController,
  opaqueGroups: GroupSubset,
  isMotionReduced: boolean,
): ComposedGesture {
  // The worklets Babel plugin gives each gesture callback its own copy of a captured variable, even with `runOnJS`.
  const state: TouchState = { isMultiTouch: false };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_POINTS)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }) => {
      state.isMultiTouch = numberOfTouches > 1;
      state.lastPinch = undefined;
    })
    .onStart(() => camera.setDragged(true))
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) => {
      if (numberOfPointers > 1) camera.applyGesture(({ pose, viewport }) => panPose(pose, { x, y }, viewport));
      else if (!state.isMultiTouch) camera.applyGesture(({ pose }) => orbitPose(pose, { x, y }));
    })
    .onEnd(({ velocityX: x, velocityY: y }) => {
      camera.setDragged(false);
      if (!state.isMultiTouch && !isMotionReduced) camera.applyInertia({ x, y });
    });

  // The recognizer's own scale ignores the first 25 to 50 points of finger travel, so the zoom follows the touches.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length !== 2) return;
      const [first, second] = allTouches;
      const span = Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
      const focalPoint = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      camera.applyGesture(({ pose, viewport }) => {
        const previous = state.lastPinch ?? { span, pivot: findZoomPivot(pose, focalPoint, viewport, opaqueGroups) };
        state.lastPinch = { ...previous, span };
        return zoomPose(pose, span / previous.span, previous.pivot);
      });
    });

  return Gesture.Simultaneous(pan, pinch);
}
