import { getDistance, type Vector } from '@/utils/vector';

import type { CameraView } from '../camera/camera-controller';
import { createProjection, getNearDistance, unprojectPoint, type Projection } from '../camera/projection';
import type { ScreenPoint } from '../camera/viewport';
import type { PickGroup, SceneManifest } from '../scene-manifest';
import { castRay, isObstructed, type DevicePoint } from './cast-ray';
import { visitVolumes, type VisibleGroups } from './pick-groups';
import {
  createRay,
  getClosestBoxPoint,
  getClosestSegmentPoint,
  getRayDistance,
  getRayPoint,
  intersectBox,
  type Ray,
} from './ray';

const NEAR_MISS_RADIUS_POINTS = 22;
/** A near miss reaches this multiple of the orbit distance. Anything farther is background. */
const NEAR_MISS_DEPTH_RATIO = 2;
/** Bounds the number of rays that one tap casts. */
const MAX_NEAR_MISS_COUNT = 8;

/** A thinner wire does not intercept a tap on the equipment behind it. */
const MIN_DIRECT_RADIUS_POINTS = 0.5;
/** Below this screen size, a finger cannot single out what is mounted on a device. */
const MIN_PARENT_SIZE_POINTS = 150;

interface NearMiss extends DevicePoint {
  gapPoints: number;
}

function findDirectHit(groups: readonly PickGroup[], ray: Ray, minRadius = 0): DevicePoint | undefined {
  const { tag, distance } = castRay(groups, ray, minRadius);
  return tag === null ? undefined : { tag, point: getRayPoint(ray, distance) };
}

/** Returns each group's closest approach to `ray` within the near-miss radius, smallest screen gap first. */
function findNearMisses(groups: readonly PickGroup[], ray: Ray, projection: Projection, maxDepth: number): NearMiss[] {
  const margin = (NEAR_MISS_RADIUS_POINTS * maxDepth) / projection.focalLength;
  const nearMisses: NearMiss[] = [];
  for (const group of groups) {
    const { tag, bounds } = group;
    if (tag === null || intersectBox(ray, bounds.min, bounds.max, margin) > maxDepth) continue;
    let closestMiss: NearMiss = { tag, point: bounds.min, gapPoints: Infinity };
    const recordApproach = (point: Vector, radius: number): void => {
      const rayDistance = getRayDistance(ray, point);
      const gap = getDistance(point, getRayPoint(ray, rayDistance)) - radius;
      const gapPoints = (gap * projection.focalLength) / getDistance(point, projection.position);
      if (rayDistance > 0 && gapPoints < closestMiss.gapPoints) closestMiss = { tag, point, gapPoints };
    };
    visitVolumes(group, {
      visitBox: (min, max) => recordApproach(getClosestBoxPoint(ray, min, max), 0),
      visitCylinder: (start, end, radius) => recordApproach(getClosestSegmentPoint(ray, start, end), radius),
    });
    if (closestMiss.gapPoints <= NEAR_MISS_RADIUS_POINTS) nearMisses.push(closestMiss);
  }
  return nearMisses.sort((a, b) => a.gapPoints - b.gapPoints).slice(0, MAX_NEAR_MISS_COUNT);
}

/**
 * Returns the device that a tap means: the opaque one under the finger, else the closest unobstructed one within
 * 22 points, else the translucent one under the finger. From afar, a mounted device stands for its parent.
 */
export function pickDevice(
  { devicesByTag }: SceneManifest,
  { opaqueGroups, translucentGroups }: VisibleGroups,
  { pose, viewport }: CameraView,
  tapPoint: ScreenPoint,
): DevicePoint | undefined {
  const projection = createProjection(pose, viewport);
  const createCameraRay = (point: Vector): Ray => createRay(projection.position, point, getNearDistance(pose));
  const ray = createCameraRay(unprojectPoint(projection, tapPoint, 1));
  const metersPerPoint = pose.distance / projection.focalLength;
  const hit =
    findDirectHit(opaqueGroups, ray, MIN_DIRECT_RADIUS_POINTS * metersPerPoint) ??
    findNearMisses(opaqueGroups, ray, projection, pose.distance * NEAR_MISS_DEPTH_RATIO).find(
      (nearMiss) => !isObstructed(opaqueGroups, createCameraRay(nearMiss.point), nearMiss),
    ) ??
    findDirectHit(translucentGroups, ray);

  const parentTag = hit && devicesByTag[hit.tag]?.parentTag;
  if (!parentTag || !opaqueGroups.some(({ tag }) => tag === parentTag)) return hit;
  const { min, max } = devicesByTag[parentTag].focusBounds;
  return getDistance(min, max) < MIN_PARENT_SIZE_POINTS * metersPerPoint ? { ...hit, tag: parentTag } : hit;
}
