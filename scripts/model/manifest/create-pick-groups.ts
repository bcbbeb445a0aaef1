import { Box3, Matrix4, type BufferAttribute } from 'three';

import type { PickGroup } from '@/features/scene/scene-manifest';
import { getBoundsCenter, getPointBounds, mergeBounds, type Bounds } from '@/utils/bounds';
import { groupBy } from '@/utils/group-by';
import { addVectors, getDistance, normalizeVector, subtractVectors, type Vector } from '@/utils/vector';

import { transformPoint } from '../geometry/shape-builder';
import { getConsecutivePairs } from '../geometry/spacing';
import type { Ribbon, Solid, Tube } from '../model-types';
import { buildShapes, getPlacementMatrix, type Placement, type StationSection } from '../placement';
import { getWires, type Wire } from '../wires';

/** Splits a large device into groups of about this size in meters, so that a ray skips most of its volumes. */
const CELL_SIZE = 8;

type Volumes = Pick<PickGroup, 'bounds' | 'boxes' | 'cylinders'>;

function getCylinderBounds(start: Vector, end: Vector, radius: number): Bounds {
  const axis = normalizeVector(subtractVectors(end, start));
  const [x, y, z] = axis.map((cosine) => radius * Math.sqrt(Math.max(0, 1 - cosine ** 2)));
  return getPointBounds([start, end].flatMap((cap) => [addVectors(cap, [x, y, z]), subtractVectors(cap, [x, y, z])]));
}

function createTubeVolumes({ points, radius }: Tube, matrix: Matrix4): Volumes[] {
  const worldPoints = points.map((point) => transformPoint(point, matrix));
  return getConsecutivePairs(worldPoints).flatMap(([start, end]) => {
    if (getDistance(start, end) === 0) return [];
    return { bounds: getCylinderBounds(start, end, radius), boxes: [], cylinders: [...start, ...end, radius] };
  });
}

function createShapeVolumes(shape: Solid | Ribbon, matrix: Matrix4): Volumes[] {
  if ('points' in shape) return createTubeVolumes(shape, matrix);
  if (shape.pickTube) return createTubeVolumes(shape.pickTube, matrix);
  const positions = shape.geometry.getAttribute('position') as BufferAttribute;
  const { min, max } = new Box3().setFromBufferAttribute(positions).applyMatrix4(matrix);
  return [{ bounds: { min: min.toArray(), max: max.toArray() }, boxes: [...min, ...max], cylinders: [] }];
}

/** Returns one group for each volume of the placement's coarse level. */
function createPlacementGroups(placement: Placement): PickGroup[] {
  const { solids, ribbons } = buildShapes(placement.prototype, 'coarse');
  const matrix = getPlacementMatrix(placement);
  return [...solids, ...ribbons]
    .filter(({ part }) => part.layer !== 'terrain')
    .flatMap((shape) =>
      createShapeVolumes(shape, matrix).map((volumes) => ({
        tag: placement.tags[shape.part.slot] ?? null,
        layer: shape.part.layer,
        isOpenMesh: shape.material.finish === 'chain-link',
        ...volumes,
      })),
    );
}

function createWireGroups({ ownerTag, layer, radius, paths }: Wire): PickGroup[] {
  return paths
    .flatMap((points) => createTubeVolumes({ points, radius }, new Matrix4()))
    .map((volumes) => ({ tag: ownerTag, layer, isOpenMesh: false, ...volumes }));
}

function getGroupKey({ tag, layer, isOpenMesh, bounds }: PickGroup): string {
  const cellIndices = getBoundsCenter(bounds).map((coordinate) => Math.floor(coordinate / CELL_SIZE));
  return [tag, layer, isOpenMesh, ...cellIndices].join();
}

/** Joins the groups that share a device, a layer and a cell. */
export function mergePickGroups(groups: readonly PickGroup[]): PickGroup[] {
  return [...groupBy(groups, getGroupKey).values()].map((members) => ({
    ...members[0],
    bounds: mergeBounds(members.map((member) => member.bounds)),
    boxes: members.flatMap((member) => Array.from(member.boxes)),
    cylinders: members.flatMap((member) => Array.from(member.cylinders)),
  }));
}

/** Returns one group for each volume of the devices themselves, without their jumpers. */
export function createBodyGroups({ placements, runs }: StationSection): PickGroup[] {
  return [...placements.flatMap(createPlacementGroups), ...getWires(runs).flatMap(createWireGroups)];
}

export function createJumperGroups({ jumpers }: StationSection): PickGroup[] {
  return getWires(jumpers).flatMap(createWireGroups);
}
