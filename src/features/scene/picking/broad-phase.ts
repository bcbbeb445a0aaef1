import type { Bounds } from '@/utils/bounds';
import { groupBy } from '@/utils/group-by';
import { getDistance, type Vector } from '@/utils/vector';

import { BOX_STRIDE, CYLINDER_STRIDE, type PickGroup } from '../scene-manifest';
import type { GroupSubset } from './pick-groups';
import type { Ray } from './ray';

// Three levels of bounding spheres, around grid cells, groups and volumes, rule out nearly every volume before an exact
// test. They are computed on first use.

/** The side of a grid cell, in meters. */
const CELL_SIZE = 12;

export type PickVolume =
  ({ shape: 'box' } & Bounds) | { shape: 'cylinder'; start: Vector; end: Vector; radius: number };

interface BoundingSphere<Item> {
  item: Item;
  x: number;
  y: number;
  z: number;
  radius: number;
}

/** The groups whose centers lie over one square of the ground. */
type GridCell = BoundingSphere<PickGroup>[];

const cellSpheres = new WeakMap<readonly PickGroup[], BoundingSphere<GridCell>[]>();
const volumeSpheres = new WeakMap<PickGroup, BoundingSphere<PickVolume>[]>();

/** Returns the sphere that has `a` and `b` at opposite ends, enlarged by `margin`. */
function createSphere<Item>(item: Item, a: Vector, b: Vector, margin = 0): BoundingSphere<Item> {
  const radius = getDistance(a, b) / 2 + margin;
  return { item, x: (a[0] + b[0]) / 2, y: (a[1] + b[1]) / 2, z: (a[2] + b[2]) / 2, radius };
}

function createCellSphere(cell: GridCell): BoundingSphere<GridCell> {
  const [x, y, z] = (['x', 'y', 'z'] as const).map(
    (axis) => cell.reduce((sum, sphere) => sum + sphere[axis], 0) / cell.length,
  );
  const extents = cell.map((sphere) => Math.hypot(sphere.x - x, sphere.y - y, sphere.z - z) + sphere.radius);
  return { item: cell, x, y, z, radius: Math.max(...extents) };
}

function createCellSpheres(groups: readonly PickGroup[]): BoundingSphere<GridCell>[] {
  const groupSpheres = groups.map((group) => createSphere(group, group.bounds.min, group.bounds.max));
  const cells = groupBy(groupSpheres, ({ x, z }) => `${Math.floor(x / CELL_SIZE)},${Math.floor(z / CELL_SIZE)}`);
  return [...cells.values()].map(createCellSphere);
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
  // Array destructuring would run the iterator protocol, which is slow without a JIT.
  const { 0: originX, 1: originY, 2: originZ } = ray.origin;
  const { 0: directionX, 1: directionY, 2: directionZ } = ray.direction;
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
    if (crossX * crossX + crossY * crossY + crossZ * crossZ <= maxDistance * maxDistance) items.push(sphere.item);
  }
  return items;
}

/** Returns a superset of the groups within `margin` meters of `ray`. `allGroups` must not change later. */
export function findGroupsNearRay({ allGroups, includesGroup }: GroupSubset, ray: Ray, margin = 0): PickGroup[] {
  const spheres = cellSpheres.get(allGroups) ?? createCellSpheres(allGroups);
  cellSpheres.set(allGroups, spheres);
  return findItemsNearRay(spheres, ray, margin)
    .flatMap((cell) => findItemsNearRay(cell, ray, margin))
    .filter(includesGroup);
}

/** Returns a superset of the volumes of `group` within `margin` meters of `ray`. */
export function findVolumesNearRay(group: PickGroup, ray: Ray, margin = 0): PickVolume[] {
  const spheres = volumeSpheres.get(group) ?? createVolumeSpheres(group);
  volumeSpheres.set(group, spheres);
  return findItemsNearRay(spheres, ray, margin);
}
