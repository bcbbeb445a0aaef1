import type { PerspectiveCamera } from 'three';

import type { CameraPose } from './camera-pose';
import { createProjection, getNearDistance } from './projection';
import type { Viewport } from './viewport';

/** No part of the model lies farther than this beyond the camera's target. */
const MODEL_DIAMETER = 175;

/** Sets the matrices of `camera` to match `createProjection(pose, viewport)`, which picking and labels use. */
export function applyPose(camera: PerspectiveCamera, pose: CameraPose, viewport: Viewport): void {
  const { position, center, focalLength } = createProjection(pose, viewport);
  camera.near = getNearDistance(pose);
  camera.far = pose.distance + MODEL_DIAMETER;
  camera.position.set(...position);
  camera.lookAt(...pose.target);
  camera.updateMatrixWorld();
  const metersPerPoint = camera.near / focalLength;
  camera.projectionMatrix.makePerspective(
    -center.x * metersPerPoint,
    (viewport.width - center.x) * metersPerPoint,
    center.y * metersPerPoint,
    (center.y - viewport.height) * metersPerPoint,
    camera.near,
    camera.far,
  );
}
