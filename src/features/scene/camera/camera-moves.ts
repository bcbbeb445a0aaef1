import { clamp } from '@/utils/math';
import { interpolateVectors, type Vector } from '@/utils/vector';

import { castRay } from '../picking/cast-ray';
import type { GroupSubset } from '../picking/pick-groups';
import { createRay, getRayPoint } from '../picking/ray';
import { clampPose, MAX_DISTANCE, MIN_DISTANCE, type CameraPose } from './camera-pose';
import { createProjection, getNearDistance, unprojectPoint } from './projection';
import type { ScreenPoint, Viewport } from './viewport';

const AZIMUTH_DEG_PER_POINT = 0.32;
const ELEVATION_DEG_PER_POINT = 0.22;

/** Turns the station with a finger that moved by `offset`. */
export function orbitPose(pose: CameraPose, offset: ScreenPoint): CameraPose {
  return clampPose({
    ...pose,
    azimuthDeg: pose.azimuthDeg + offset.x * AZIMUTH_DEG_PER_POINT,
    elevationDeg: pose.elevationDeg + offset.y * ELEVATION_DEG_PER_POINT,
  });
}

/** Slides a target below grade back along the line of sight, so that clamping it does not shift the picture. */
function raiseTargetToGrade(pose: CameraPose, viewport: Viewport): CameraPose {
  const depthBelowGrade = -pose.target[1];
  if (depthBelowGrade <= 0) return pose;
  const { position } = createProjection(pose, viewport);
  const fraction = Math.min(depthBelowGrade / (position[1] + depthBelowGrade), 1);
  return { ...pose, target: interpolateVectors(pose.target, position, fraction) };
}

/** Moves the station with fingers that moved by `offset`. */
export function panPose(pose: CameraPose, offset: ScreenPoint, viewport: Viewport): CameraPose {
  const projection = createProjection(pose, viewport);
  const nextCenter = { x: projection.center.x - offset.x, y: projection.center.y - offset.y };
  const target = unprojectPoint(projection, nextCenter, pose.distance);
  return clampPose(raiseTargetToGrade({ ...pose, target }, viewport));
}

/** Magnifies by `scale` about the world point `pivot`, which keeps its screen position. */
export function zoomPose(pose: CameraPose, scale: number, pivot: Vector): CameraPose {
  const distance = clamp(pose.distance / scale, MIN_DISTANCE, MAX_DISTANCE);
  return clampPose({ ...pose, distance, target: interpolateVectors(pivot, pose.target, distance / pose.distance) });
}

/** A pivot farther than this multiple of the orbit distance would move the camera across the yard. */
const MAX_PIVOT_DEPTH_RATIO = 1.6;

/** Returns the world point under `focalPoint`: the nearest of the equipment, the ground and the depth limit. */
export function findZoomPivot(
  pose: CameraPose,
  focalPoint: ScreenPoint,
  viewport: Viewport,
  groups: GroupSubset,
): Vector {
  const projection = createProjection(pose, viewport);
  const ray = createRay(projection.position, unprojectPoint(projection, focalPoint, 1), getNearDistance(pose));
  const groundDistance = ray.direction[1] < 0 ? -ray.origin[1] / ray.direction[1] : Infinity;
  const maxDistance = pose.distance * MAX_PIVOT_DEPTH_RATIO - getNearDistance(pose);
  return getRayPoint(ray, Math.min(castRay(groups, ray).distance, groundDistance, maxDistance));
}
