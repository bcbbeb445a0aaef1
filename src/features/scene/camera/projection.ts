import { toRadians } from '@/utils/math';
import { addVectors, getDotProduct, scaleVector, subtractVectors, type Vector } from '@/utils/vector';

import type { CameraPose } from './camera-pose';
import { getUncoveredRect, type ScreenPoint, type Viewport } from './viewport';

/** A pinhole camera that maps world meters to screen points. */
export interface Projection {
  position: Vector;
  right: Vector;
  up: Vector;
  forward: Vector;
  /** Screen size in points of one meter at a depth of one meter. */
  focalLength: number;
  /** Screen position of the pose's target: the center of the uncovered part of the view. */
  center: ScreenPoint;
}

export interface ProjectedPoint extends ScreenPoint {
  /** Meters in front of the camera. The screen position is meaningless unless this is positive. */
  depth: number;
}

/** Multiplies the geometric mean of the view's sides, so that rotating the device keeps the scale. */
const FOCAL_LENGTH_RATIO = 1.7;

export function createProjection(pose: CameraPose, viewport: Viewport): Projection {
  const cosAzimuth = Math.cos(toRadians(pose.azimuthDeg));
  const sinAzimuth = Math.sin(toRadians(pose.azimuthDeg));
  const cosElevation = Math.cos(toRadians(pose.elevationDeg));
  const sinElevation = Math.sin(toRadians(pose.elevationDeg));
  const forward: Vector = [-cosAzimuth * cosElevation, -sinElevation, -sinAzimuth * cosElevation];
  const rect = getUncoveredRect(viewport);
  return {
    position: addVectors(pose.target, scaleVector(forward, -pose.distance)),
    right: [sinAzimuth, 0, -cosAzimuth],
    up: [-cosAzimuth * sinElevation, cosElevation, -sinAzimuth * sinElevation],
    forward,
    focalLength: FOCAL_LENGTH_RATIO * Math.sqrt(viewport.width * viewport.height),
    center: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
  };
}

export function projectPoint(projection: Projection, point: Vector): ProjectedPoint {
  const offset = subtractVectors(point, projection.position);
  const depth = getDotProduct(offset, projection.forward);
  const scale = projection.focalLength / depth;
  return {
    x: projection.center.x + getDotProduct(offset, projection.right) * scale,
    y: projection.center.y - getDotProduct(offset, projection.up) * scale,
    depth,
  };
}

/** Returns the world point at `depth` meters that projects to `point`. */
export function unprojectPoint(projection: Projection, point: ScreenPoint, depth: number): Vector {
  const metersPerPoint = depth / projection.focalLength;
  return [
    scaleVector(projection.forward, depth),
    scaleVector(projection.right, (point.x - projection.center.x) * metersPerPoint),
    scaleVector(projection.up, (projection.center.y - point.y) * metersPerPoint),
  ].reduce(addVectors, projection.position);
}

/** Scales with the orbit distance, because Android guarantees only a 16-bit depth buffer. */
export function getNearDistance(pose: CameraPose): number {
  return pose.distance * 0.2;
}
