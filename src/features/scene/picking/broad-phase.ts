import type { Bounds } from '@/utils/bounds';
import { getDistance, type Vector } from '@/utils/vector';

import { BOX_STRIDE, CYLINDER_STRIDE, type PickGroup } from '../scene-manifest';
import type { Ray } from './ray';

// Bounding spheres rule out nearly all groups and volumes before any exact test. They are computed on first use.

export type PickVolume =
  ({ shape: 'box' } & Bounds) | { shape: 'cylinder'; start: Vector; end: Vector; radius: number };

interface BoundingSphere<Item> {
  item: Item;
  x: number;
  y: number;
  z: number;
  radius: number;
}

const groupSpheres = new WeakMap<readonly PickGroup[], BoundingSphere<PickGroup>[]>();
const volumeSpheres = new WeakMap<PickGroup, BoundingSphere<PickVolume>[]>();

/** Returns the sphere that has `a` and `b` at opposite ends, enlarged by `margin`. */
function createSphere<Item>(item: Item, a: Vector, b: Vector, margin = 0): BoundingSphere<Item> {
  const radius = getDistance(a, b) / 2 + margin;
  return { item, x: (a[0] + b[0]) / 2, y: (a[1] + b[1]) / 2, z: (a[2] + b[2]) / 2, radius };
}

function readVector(values: ArrayLike<number>, offset: number): Vector {
  return [values[offset], values[offset + 1], values[offset + 2]];
}

function createVolumeSpheres({ boxes, cylinders }: PickGroup): BoundingSphere<PickVolume>[] {
  const spheres: BoundingSphere<PickVolume>[] = [];
  for (let offset = 0; offset < boxes.length; offset += BOX_STRIDE) {
    const min = readVector(boxes, offset);
    const max = readVector(boxes, offset + 3);
    spheres.push(createSphere({ shape: 'box', min, max }, min, max));
  }
  for (let offset = 0; offset < cylinders.length; offset += CYLINDER_STRIDE) {
    const start = readVector(cylinders, offset);
    const end = readVector(cylinders, offset + 3);
    const radius = cylinders[offset + 6];
    spheres.push(createSphere({ shape: 'cylinder', start, end, radius }, start, end, radius));
  }
  return spheres;
}

function findItemsNearRay<Item>(spheres: readonly BoundingSphere<Item>[], ray: Ray, margin: number): Item[] {
  const [originX, originY, originZ] = ray.origin;
  const [directionX, directionY, directionZ] = ray.direction;
  const items: Item[] = [];
  for (let index = 0; index < spheres.length; index++) {
    const sphere = spheres[index];
    const x = sphere.x - originX;
    const z = sphere.z - originZ;
    const maxDistance = sphere.radius + margin;
    // The distance from the ray's line is the length of this cross product. One component rejects most spheres.
    const crossY = z * directionX - x * directionZ;
    if (crossY > maxDistance || crossY < -maxDistance) continue;
    const y = sphere.y - originY;
    const crossX = y * directionZ - z * directionY;
    const crossZ = x * directionY - y * directionX;
    if (Math.hypot(crossX, crossY, crossZ) <= maxDistance) items.push(sphere.item);
  }
  return items;
}

/** Returns, in order, a superset of the groups within `margin` meters of `ray`. `groups` must not change later. */
export function findGroupsNearRay(groups: readonly PickGroup[], ray: Ray, margin = 0): PickGroup[] {
  const spheres =
    groupSpheres.get(groups) ?? groups.map((group) => createSphere(group, group.bounds.min, group.bounds.max));
  groupSpheres.set(groups, spheres);
  return findItemsNearRay(spheres, ray, margin);
}

/** Returns a superset of the volumes of `group` within `margin` meters of `ray`. */
export function findVolumesNearRay(group: PickGroup, ray: Ray, margin = 0): PickVolume[] {
  const spheres = volumeSpheres.get(group) ?? createVolumeSpheres(group);
  volumeSpheres.set(group, spheres);
  return findItemsNearRay(spheres, ray, margin);
}
