import { BufferGeometry, Float32BufferAttribute } from 'three';

import { normalizeVector } from '@/utils/vector';

export type ProfilePoint = readonly [radius: number, y: number];

/** One conical surface of revolution. It faces away from the Y axis when `end` is above `start`. */
export interface Band {
  start: ProfilePoint;
  end: ProfilePoint;
  /** Shading normals in the profile plane. Each defaults to the geometric normal. */
  startNormal?: ProfilePoint;
  endNormal?: ProfilePoint;
}

/** Revolves `bands` about the Y axis. A band costs two triangles per side, or one where it touches the axis. */
export function createRevolvedGeometry(bands: readonly Band[], sideCount: number): BufferGeometry {
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];

  /** Returns the vertex index of each side. */
  function addRing([radius, y]: ProfilePoint, [radialNormal, yNormal]: ProfilePoint): number[] {
    const firstIndex = positions.length / 3;
    const vertexCount = radius === 0 ? 1 : sideCount;
    const radialScale = radius === 0 ? 0 : radialNormal;
    for (let side = 0; side < vertexCount; side++) {
      const angleRad = (side / sideCount) * 2 * Math.PI;
      positions.push(radius * Math.sin(angleRad), y, radius * Math.cos(angleRad));
      normals.push(...normalizeVector([radialScale * Math.sin(angleRad), yNormal, radialScale * Math.cos(angleRad)]));
    }
    return Array.from({ length: sideCount }, (_, side) => firstIndex + (side % vertexCount));
  }

  for (const { start, end, startNormal, endNormal } of bands) {
    const geometricNormal: ProfilePoint = [end[1] - start[1], start[0] - end[0]];
    const startRing = addRing(start, startNormal ?? geometricNormal);
    const endRing = addRing(end, endNormal ?? geometricNormal);
    for (let side = 0; side < sideCount; side++) {
      const nextSide = (side + 1) % sideCount;
      if (start[0] > 0) indices.push(startRing[side], startRing[nextSide], endRing[side]);
      if (end[0] > 0) indices.push(startRing[nextSide], endRing[nextSide], endRing[side]);
    }
  }

  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setIndex(indices);
}
