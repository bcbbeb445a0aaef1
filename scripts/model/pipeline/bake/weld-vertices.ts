import { BATCHES } from '@/features/scene/model/model-format';
import type { Vector } from '@/utils/vector';

import { encodeSurfaceWord, type Surface } from '../surface-word';
import { getAreaVector } from '../triangles';
import { ValueIndex } from '../value-index';
import type { LitTriangle } from './light-triangles';
import { LightingAverage } from './lighting-average';
import { smoothLighting, type VertexLink } from './smooth-lighting';
import { getPositionKey } from './split-edges';

/** Normals count as equal when their components round to the same one of this many steps per unit. */
const NORMAL_STEP_COUNT = 50;

export interface BakedSolids {
  vertices: { position: Vector; normal: Vector; surfaceWord: number }[];
  /** Vertex indices for each of `BATCHES`. */
  batchIndices: number[][];
}

interface WeldedVertex {
  key: string;
  position: Vector;
  normal: Vector;
  surface: Surface;
}

/** Merges corners that share a position, normal and surface, and averages their lighting. */
export function weldVertices(triangles: readonly LitTriangle[]): BakedSolids {
  const vertexIndex = new ValueIndex<WeldedVertex>(({ key }) => key);
  const averages: LightingAverage[] = [];
  const links: VertexLink[] = [];
  const batchIndices = BATCHES.map((): number[] => []);
  for (const { corners, cornerAverages, surface, batch, isSubdivided } of triangles) {
    const indices = corners.map((corner) => {
      const normal = (corner.normal.lengthSq() > 0 ? corner.normal : getAreaVector(corners).normalize()).toArray();
      const normalKey = normal.map((value) => Math.round(value * NORMAL_STEP_COUNT));
      const key = [getPositionKey(corner), normalKey, surface.materialIndex, surface.partIndex].join();
      return vertexIndex.getIndex({ key, position: corner.position.toArray(), normal, surface });
    });
    batchIndices[BATCHES.indexOf(batch)].push(...indices);
    indices.forEach((index, cornerIndex) => {
      (averages[index] ??= new LightingAverage()).addAverage(cornerAverages[cornerIndex]);
      if (!isSubdivided) return;
      const nextCornerIndex = (cornerIndex + 1) % 3;
      const length = corners[cornerIndex].position.distanceTo(corners[nextCornerIndex].position);
      links.push({ vertexIndices: [index, indices[nextCornerIndex]], length });
    });
  }
  const means = averages.map((average) => average.getMean());
  const lightings = smoothLighting(smoothLighting(means, links), links);
  const vertices = vertexIndex.values.map(({ position, normal, surface }, index) => ({
    position,
    normal,
    surfaceWord: encodeSurfaceWord(surface, lightings[index]),
  }));
  return { vertices, batchIndices };
}
