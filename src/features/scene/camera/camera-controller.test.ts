import { CameraController } from './camera-controller';
import type { CameraPose } from './camera-pose';
import { NO_INSETS } from './viewport';

const POSE: CameraPose = { target: [0, 3, 0], azimuthDeg: 350, elevationDeg: 30, distance: 200 };
const CLOSE_POSE: CameraPose = { target: [23, 4, 12], azimuthDeg: 340, elevationDeg: 18, distance: 30 };

function createCamera() {
  return new CameraController({ pose: POSE, viewport: { width: 390, height: 760, insets: NO_INSETS } });
}

test('a flight ends exactly on its pose', () => {
  const camera = createCamera();
  camera.flyToPose(CLOSE_POSE);
  camera.advanceTime(2);
  expect(camera.getView().pose).toEqual(CLOSE_POSE);
});

test('the camera reports motion only until it arrives', () => {
  const camera = createCamera();
  camera.flyToPose(CLOSE_POSE);
  expect([camera.advanceTime(0.1), camera.advanceTime(2)]).toEqual([true, false]);
});

test('a flight takes the shorter arc', () => {
  const camera = createCamera();
  camera.flyToPose({ ...POSE, azimuthDeg: 10 });
  camera.advanceTime(0.1);
  expect(camera.getView().pose.azimuthDeg).toBeGreaterThan(350);
});

test('a gesture stops a flight where the camera is', () => {
  const camera = createCamera();
  camera.flyToPose(CLOSE_POSE);
  camera.advanceTime(0.1);
  const expectedPose = camera.getView().pose;
  camera.applyGesture(({ pose }) => pose);
  camera.advanceTime(2);
  expect(camera.getView().pose).toEqual(expectedPose);
});

test('rotating the device keeps the pose', () => {
  const camera = createCamera();
  camera.setViewport({ width: 760, height: 390, insets: { ...NO_INSETS, left: 300 } });
  camera.advanceTime(2);
  expect(camera.getView().pose).toEqual(POSE);
});
