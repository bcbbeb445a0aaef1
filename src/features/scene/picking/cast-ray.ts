import type { Vector } from '@/utils/vector';

import { findGroupsNearRay, findVolumesNearRay, type PickVolume } from './broad-phase';
import type { GroupSubset } from './pick-groups';
import { getRayDistance, intersectBox, intersectCylinder, type Ray } from './ray';

export interface RayHit {
  tag: string | null;
  distance: number;
}

/** A device and a world position on it. */
export interface DevicePoint {
  tag: string;
  point: Vector;
}

function intersectVolume(ray: Ray, volume: PickVolume, minRadius: number): number {
  if (volume.shape === 'box') return intersectBox(ray, volume.min, volume.max);
  return volume.radius < minRadius ? Infinity : intersectCylinder(ray, volume.start, volume.end, volume.radius);
}

/** Returns the nearest hit, passing through cylinders below `minRadius`. A miss has a null `tag`. */
export function castRay(groups: GroupSubset, ray: Ray, minRadius = 0): RayHit {
  let nearestHit: RayHit = { tag: null, distance: Infinity };
  for (const group of findGroupsNearRay(groups, ray)) {
    if (intersectBox(ray, group.bounds.min, group.bounds.max) >= nearestHit.distance) continue;
    for (const volume of findVolumesNearRay(group, ray)) {
      const distance = intersectVolume(ray, volume, minRadius);
      // At distance 0 the near plane has cut the volume open, so it hides nothing.
      if (distance > 0 && distance < nearestHit.distance) nearestHit = { tag: group.tag, distance };
    }
  }
  return nearestHit;
}

/** Whether `ray`, aimed at `point`, first meets something other than the device. */
export function isObstructed(groups: GroupSubset, ray: Ray, { tag, point }: DevicePoint): boolean {
  const hit = castRay(groups, ray);
  return hit.tag !== tag && hit.distance < getRayDistance(ray, point);
}
