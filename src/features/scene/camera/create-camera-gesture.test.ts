import type { GestureTouchEvent, PanGesture } from 'react-native-gesture-handler';

import { CameraController } from './camera-controller';
import type { CameraPose } from './camera-pose';
import { createCameraGesture } from './create-camera-gesture';
import { NO_INSETS } from './viewport';

const POSE: CameraPose = { target: [0, 3, 0], azimuthDeg: 40, elevationDeg: 30, distance: 200 };
const NO_GROUPS = { allGroups: [], includesGroup: () => false };

function createGestureDriver() {
  const camera = new CameraController({ pose: POSE, viewport: { width: 400, height: 800, insets: NO_INSETS } });
  const [pan, pinch] = createCameraGesture(camera, NO_GROUPS, false).toGestureArray();
  const panHandlers = (pan as PanGesture).handlers;

  function pressFingers(fingerCount: number) {
    for (let numberOfTouches = 1; numberOfTouches <= fingerCount; numberOfTouches++) {
      panHandlers.onTouchesDown?.({ numberOfTouches } as GestureTouchEvent, undefined as never);
    }
  }

  return {
    camera,
    pressFingers,
    startDrag: () => panHandlers.onStart?.({} as never),
    pinchFingers(spans: number[]) {
      pressFingers(2);
      for (const span of spans) {
        const allTouches = [-span, span].map((offset) => ({ x: 200 + offset / 2, y: 400 }));
        pinch.handlers.onTouchesMove?.({ allTouches } as GestureTouchEvent, undefined as never);
      }
    },
    flingFinger() {
      panHandlers.onChange?.({ changeX: 50, changeY: 0, numberOfPointers: 1 } as never);
      panHandlers.onEnd?.({ velocityX: 500, velocityY: 0 } as never, true);
    },
    getSettledPose() {
      camera.finishMotion();
      return camera.getView().pose;
    },
  };
}

test('a second pinch continues from the distance that the first one reached', () => {
  const driver = createGestureDriver();
  driver.pinchFingers([100, 200]);
  driver.pinchFingers([100, 200]);
  expect(driver.getSettledPose().distance).toBeCloseTo(POSE.distance / 4);
});

test('the finger that remains after a pinch does not orbit', () => {
  const driver = createGestureDriver();
  driver.pinchFingers([100, 200]);
  driver.flingFinger();
  expect(driver.getSettledPose().azimuthDeg).toBe(POSE.azimuthDeg);
});

test('a new one-finger drag orbits after a pinch', () => {
  const driver = createGestureDriver();
  driver.pinchFingers([100, 200]);
  driver.pressFingers(1);
  driver.flingFinger();
  expect(driver.getSettledPose().azimuthDeg).toBeGreaterThan(POSE.azimuthDeg);
});

test('the camera counts as dragged until the finger lifts', () => {
  const driver = createGestureDriver();
  driver.startDrag();
  expect(driver.camera.isDragged()).toBe(true);
  driver.flingFinger();
  expect(driver.camera.isDragged()).toBe(false);
});
