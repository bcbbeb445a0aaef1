import fc from 'fast-check';

import { findZoomPivot, orbitPose, panPose, zoomPose } from './camera-moves';
import type { CameraPose } from './camera-pose';
import { createProjection, projectPoint } from './projection';
import { NO_INSETS } from './viewport';

const NO_GROUPS = { allGroups: [], includesGroup: () => false };
const VIEWPORT = { width: 390, height: 760, insets: NO_INSETS };
const POSE: CameraPose = { target: [0, 3, 0], azimuthDeg: 40, elevationDeg: 30, distance: 120 };

function pinchPose(pose: CameraPose, scale: number, focalPoint: { x: number; y: number }) {
  return zoomPose(pose, scale, findZoomPivot(pose, focalPoint, VIEWPORT, NO_GROUPS));
}

test('a pan moves the target with the fingers', () => {
  const projection = createProjection(panPose(POSE, { x: 30, y: 20 }, VIEWPORT), VIEWPORT);
  expect(projectPoint(projection, POSE.target)).toMatchObject({ x: expect.closeTo(225), y: expect.closeTo(400) });
});

test('a pinch keeps the ground between the fingers in its screen position', () => {
  const focalPoint = { x: 300, y: 500 };
  const pivot = findZoomPivot(POSE, focalPoint, VIEWPORT, NO_GROUPS);
  const projection = createProjection(pinchPose(POSE, 2, focalPoint), VIEWPORT);
  expect(projectPoint(projection, pivot)).toMatchObject({ x: expect.closeTo(300), y: expect.closeTo(500) });
});

test('a drag to the right moves the near side of the station to the right', () => {
  const nearPoint = [20, 3, 17] as const;
  const getScreenX = (pose: CameraPose) => projectPoint(createProjection(pose, VIEWPORT), nearPoint).x;
  expect(getScreenX(orbitPose(POSE, { x: 20, y: 0 }))).toBeGreaterThan(getScreenX(POSE));
});

describe('after any sequence of gestures', () => {
  const offset = fc.record({ x: fc.integer({ min: -900, max: 900 }), y: fc.integer({ min: -900, max: 900 }) });
  const scale = fc.constantFrom(0.05, 0.5, 2, 20);
  const gesture = fc.oneof(
    offset.map((value) => (pose: CameraPose) => orbitPose(pose, value)),
    offset.map((value) => (pose: CameraPose) => panPose(pose, value, VIEWPORT)),
    fc.tuple(scale, offset).map((values) => (pose: CameraPose) => pinchPose(pose, ...values)),
  );
  const finalPose = fc
    .array(gesture, { maxLength: 30, size: 'max' })
    .map((gestures) => gestures.reduce((pose, applyGesture) => applyGesture(pose), POSE));

  test('the camera is above the ground', () => {
    const property = fc.property(finalPose, (pose) => {
      expect(createProjection(pose, VIEWPORT).position[1]).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 1 });
  });

  test('the camera looks at the station', () => {
    const property = fc.property(finalPose, (pose) => {
      expect(Math.hypot(...pose.target)).toBeLessThan(90);
    });
    fc.assert(property, { seed: 1 });
  });
});
