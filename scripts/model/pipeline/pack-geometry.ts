import { BATCHES, MAX_RIBBON_RADIUS, type SolidRange } from '@/features/scene/model/model-format';
import { getPointBounds, type Bounds } from '@/utils/bounds';
import { subtractVectors, type Vector } from '@/utils/vector';

import type { BakedLevel, BakedSegment } from './bake/bake-prototype';
import { remapSurfaceWord } from './surface-word';

const MAX_UINT16 = 0xffff;
const MAX_INT8 = 127;
/** Indices have 16 bits, and WebGL 2 reserves the largest. */
const MAX_MESH_VERTEX_COUNT = MAX_UINT16;

/** A position is `origin` + `scale` × its normalized 16-bit coordinates. */
export interface QuantizationFrame {
  origin: Vector;
  scale: number;
}

/** Baked geometry together with what its surface words and vertices refer to. */
export interface GeometrySource {
  level: BakedLevel;
  /** Material table index by the material index in a surface word. */
  materialIndices: readonly number[];
  /** Absent for instanced geometry, which receives it per instance. */
  placementIndex?: number;
}

/** The flat attribute values of one glTF primitive. */
export interface PackedMesh {
  positions: number[];
  normals: number[];
  surfaceWords: number[];
  placementIndices: number[];
  indices: number[];
}

export function getLevelBounds({ vertices, segments }: BakedLevel): Bounds {
  return getPointBounds([
    ...vertices.map(({ position }) => position),
    ...segments.flatMap(({ start, end }) => [start, end]),
  ]);
}

export function createQuantizationFrame({ min, max }: Bounds): QuantizationFrame {
  return { origin: min, scale: Math.max(...subtractVectors(max, min)) };
}

function quantizePosition(position: Vector, { origin, scale }: QuantizationFrame): number[] {
  return subtractVectors(position, origin).map((value) => Math.round((value / scale) * MAX_UINT16));
}

export function packSegment(
  segment: BakedSegment,
  { materialIndices, placementIndex = 0 }: GeometrySource,
  frame: QuantizationFrame,
): number[] {
  const { start, end, radius, surfaceWord } = segment;
  if (radius > MAX_RIBBON_RADIUS) throw new Error(`Ribbon radius ${radius} exceeds ${MAX_RIBBON_RADIUS}`);
  return [
    ...quantizePosition(start, frame),
    Math.round((radius / MAX_RIBBON_RADIUS) * MAX_UINT16),
    ...quantizePosition(end, frame),
    placementIndex,
    ...remapSurfaceWord(surfaceWord, materialIndices),
    0,
    0,
  ];
}

/** Divides `sources`, in order, into the groups that each fill one mesh. */
export function partitionByMesh<Source extends GeometrySource>(sources: readonly Source[]): Source[][] {
  const groups: Source[][] = [];
  let vertexCount = Infinity;
  for (const source of sources) {
    const sourceVertexCount = source.level.vertices.length;
    if (sourceVertexCount > MAX_MESH_VERTEX_COUNT) {
      throw new Error(`A prototype has ${sourceVertexCount} vertices; the maximum is ${MAX_MESH_VERTEX_COUNT}`);
    }
    if (vertexCount + sourceVertexCount > MAX_MESH_VERTEX_COUNT) {
      groups.push([]);
      vertexCount = 0;
    }
    groups[groups.length - 1].push(source);
    vertexCount += sourceVertexCount;
  }
  return groups;
}

/** Adds an empty mesh to `meshes`, which later calls of `appendSolids` fill. */
export function startMesh(meshes: PackedMesh[]): void {
  meshes.push({ positions: [], normals: [], surfaceWords: [], placementIndices: [], indices: [] });
}

/** Appends the solids of `sources` to the last of `meshes`, ordered by batch. */
export function appendSolids(
  meshes: PackedMesh[],
  sources: readonly GeometrySource[],
  frame: QuantizationFrame,
): SolidRange {
  const meshIndex = meshes.length - 1;
  const mesh = meshes[meshIndex];
  const firstVertexIndices = sources.map(({ level, materialIndices, placementIndex }) => {
    const firstVertexIndex = mesh.positions.length / 3;
    for (const { position, normal, surfaceWord } of level.vertices) {
      mesh.positions.push(...quantizePosition(position, frame));
      mesh.normals.push(...normal.map((value) => Math.round(value * MAX_INT8)));
      mesh.surfaceWords.push(...remapSurfaceWord(surfaceWord, materialIndices));
      if (placementIndex !== undefined) mesh.placementIndices.push(placementIndex);
    }
    return firstVertexIndex;
  });
  const batchOffsets = [mesh.indices.length];
  BATCHES.forEach((_, batchIndex) => {
    sources.forEach(({ level }, sourceIndex) => {
      for (const index of level.batchIndices[batchIndex]) mesh.indices.push(firstVertexIndices[sourceIndex] + index);
    });
    batchOffsets.push(mesh.indices.length);
  });
  return { meshIndex, batchOffsets };
}
