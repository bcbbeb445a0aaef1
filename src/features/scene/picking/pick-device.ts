import { getDistance, type Vector } from '@/utils/vector';

import type { CameraView } from '../camera/camera-controller';
import { createProjection, getNearDistance, unprojectPoint, type Projection } from '../camera/projection';
import type { ScreenPoint } from '../camera/viewport';
import type { SceneManifest } from '../scene-manifest';
import { findGroupsNearRay, findVolumesNearRay } from './broad-phase';
import { castRay, isObstructed, type DevicePoint } from './cast-ray';
import type { GroupSubset, VisibleGroups } from './pick-groups';
import {
  createRay,
  getClosestBoxPoint,
  getClosestSegmentPoint,
  getRayDistance,
  getRayPoint,
  intersectBox,
  type Ray,
} from './ray';

/** The search widens in steps, because most near misses are close and a small radius tests few volumes. */
const NEAR_MISS_RADII_POINTS = [3, 9, 22];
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

function findDirectHit(groups: GroupSubset, ray: Ray, minRadius = 0): DevicePoint | undefined {
  const { tag, distance } = castRay(groups, ray, minRadius);
  return tag === null ? undefined : { tag, point: getRayPoint(ray, distance) };
}

/** Returns each group's closest approach to `ray` within `radiusPoints`, smallest screen gap first. */
function findNearMisses(
  groups: GroupSubset,
  ray: Ray,
  { position, focalLength }: Projection,
  maxDepth: number,
  radiusPoints: number,
): NearMiss[] {
  const getMargin = (depth: number): number => (radiusPoints * depth) / focalLength;
  const maxMargin = getMargin(maxDepth);
  const nearMisses: NearMiss[] = [];
  for (const group of findGroupsNearRay(groups, ray, maxMargin)) {
    const { tag, bounds } = group;
    if (tag === null) continue;
    const margin = Math.min(
      getMargin(getDistance(position, bounds.min) + getDistance(bounds.min, bounds.max)),
      maxMargin,
    );
    if (intersectBox(ray, bounds.min, bounds.max, margin) > maxDepth) continue;
    let closestMiss: NearMiss = { tag, point: bounds.min, gapPoints: Infinity };
    for (const volume of findVolumesNearRay(group, ray, margin)) {
      const isBox = volume.shape === 'box';
      const point = isBox
        ? getClosestBoxPoint(ray, volume.min, volume.max)
        : getClosestSegmentPoint(ray, volume.start, volume.end);
      const rayDistance = getRayDistance(ray, point);
      const gap = getDistance(point, getRayPoint(ray, rayDistance)) - (isBox ? 0 : volume.radius);
      const gapPoints = (gap * focalLength) / getDistance(point, position);
      if (rayDistance > 0 && gapPoints < closestMiss.gapPoints) closestMiss = { tag, point, gapPoints };
    }
    if (closestMiss.gapPoints <= radiusPoints) nearMisses.push(closestMiss);
  }
  return nearMisses.sort((a, b) => a.gapPoints - b.gapPoints).slice(0, MAX_NEAR_MISS_COUNT);
}

/**
 * Returns the device that a tap means: the opaque one under the finger, else the closest unobstructed one within
 * 22 points, else the translucent one under the finger. From afar, a mounted device stands for its parent.
 */
export function pickDevice(
  { devicesByTag }: SceneManifest,
  { opaqueGroups, translucentGroups, isDeviceDrawn }: VisibleGroups,
  { pose, viewport }: CameraView,
  tapPoint: ScreenPoint,
): DevicePoint | undefined {
  const projection = createProjection(pose, viewport);
  const createCameraRay = (point: Vector): Ray => createRay(projection.position, point, getNearDistance(pose));
  const ray = createCameraRay(unprojectPoint(projection, tapPoint, 1));
  const metersPerPoint = pose.distance / projection.focalLength;

  function findClosestNearMiss(): DevicePoint | undefined {
    for (const radiusPoints of NEAR_MISS_RADII_POINTS) {
      const nearMisses = findNearMisses(
        opaqueGroups,
        ray,
        projection,
        pose.distance * NEAR_MISS_DEPTH_RATIO,
        radiusPoints,
      );
      const nearMiss = nearMisses.find((miss) => !isObstructed(opaqueGroups, createCameraRay(miss.point), miss));
      if (nearMiss) return nearMiss;
    }
    return undefined;
  }

  const hit =
    findDirectHit(opaqueGroups, ray, MIN_DIRECT_RADIUS_POINTS * metersPerPoint) ??
    findClosestNearMiss() ??
    findDirectHit(translucentGroups, ray);

  const parentTag = hit && devicesByTag[hit.tag]?.parentTag;
  if (!parentTag || !isDeviceDrawn(parentTag)) return hit;
  const { min, max } = devicesByTag[parentTag].focusBounds;
  return getDistance(min, max) < MIN_PARENT_SIZE_POINTS * metersPerPoint ? { ...hit, tag: parentTag } : hit;
}
