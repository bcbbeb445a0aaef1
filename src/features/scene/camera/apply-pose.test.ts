import { PerspectiveCamera, Vector3 } from 'three';

import { applyPose } from './apply-pose';
import type { CameraPose } from './camera-pose';
import { createProjection, projectPoint } from './projection';

test('the drawing camera and the picking projection agree on a screen position', () => {
  const pose: CameraPose = { target: [5, 3, -2], azimuthDeg: 46, elevationDeg: 28, distance: 80 };
  const viewport = { width: 400, height: 800, insets: { top: 50, right: 0, bottom: 300, left: 40 } };
  const camera = new PerspectiveCamera();
  applyPose(camera, pose, viewport);

  const { x, y } = new Vector3(12, 6, 7).project(camera);
  expect(projectPoint(createProjection(pose, viewport), [12, 6, 7])).toMatchObject({
    x: expect.closeTo((x + 1) * 200),
    y: expect.closeTo((1 - y) * 400),
  });
});
