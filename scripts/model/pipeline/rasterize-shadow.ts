import { Box2, Vector2, Vector3 } from 'three';

import { clamp } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import { getSequenceValue } from './sampling';

/** A triangle, or a ribbon segment with its radius, in world coordinates. */
export interface ShadowCaster {
  points: readonly Vector[];
  radius?: number;
}

export interface ShadowLight {
  /** Unit vectors toward the light, one per sample. */
  directions: readonly Vector3[];
  /** Casters farther than this from the ground along a direction, in meters, cast no shadow. */
  range: number;
  texelsPerMeter: number;
}

export interface ShadowImage {
  /** World X and Z of the first texel's corner. */
  origin: Vector2;
  width: number;
  height: number;
  /** The number of blocked directions at each texel. */
  blockedCounts: Uint8Array;
}

/** Returns the convex outline, as world X and Z, of the shadow that `caster` throws on the ground. */
function projectCaster({ points, radius }: ShadowCaster, direction: Vector3, range: number): Vector2[] {
  const maxHeight = range * direction.y;
  if (points.every(([, y]) => y > maxHeight)) return [];
  const projectOffset = (x: number, y: number, z: number): Vector2 =>
    new Vector2(x - (direction.x * y) / direction.y, z - (direction.z * y) / direction.y);
  const outline = points.map(([x, y, z]) => projectOffset(x, clamp(y, 0, maxHeight), z));
  if (radius === undefined) return outline;
  const side = new Vector3(...points[1])
    .sub(new Vector3(...points[0]))
    .cross(direction)
    .setLength(radius);
  const offset = projectOffset(side.x, side.y, side.z);
  const [start, end] = outline;
  return [start.clone().add(offset), end.clone().add(offset), end.sub(offset), start.sub(offset)];
}

/** Sets the texels whose integer coordinates lie within a convex `outline`. */
function fillOutline(texels: Uint8Array, width: number, outline: readonly Vector2[]): void {
  const rows = outline.map(({ y }) => y);
  const maxRow = Math.max(...rows);
  for (let row = Math.ceil(Math.min(...rows)); row < maxRow; row++) {
    let minX = Infinity;
    let maxX = -Infinity;
    outline.forEach((start, index) => {
      const end = outline[(index + 1) % outline.length];
      const crossesRow = Math.min(start.y, end.y) <= row && Math.max(start.y, end.y) > row;
      if (!crossesRow) return;
      const x = start.x + ((row - start.y) / (end.y - start.y)) * (end.x - start.x);
      minX = Math.min(minX, x);
      maxX = Math.max(maxX, x);
    });
    texels.fill(1, row * width + Math.ceil(minX), row * width + Math.ceil(maxX));
  }
}

/** The texel grid starts at the shadow's own corner, so that equal devices give equal images wherever they stand. */
export function rasterizeShadow(casters: readonly ShadowCaster[], light: ShadowLight): ShadowImage {
  const { directions, range, texelsPerMeter } = light;
  const outlinesByDirection = directions.map((direction) =>
    casters.map((caster) => projectCaster(caster, direction, range)),
  );
  const bounds = new Box2();
  for (const outlines of outlinesByDirection) {
    for (const outline of outlines) outline.forEach((point) => bounds.expandByPoint(point));
  }
  const { x: width, y: height } = bounds.getSize(new Vector2()).multiplyScalar(texelsPerMeter).addScalar(1).ceil();
  const blockedCounts = new Uint8Array(width * height);
  outlinesByDirection.forEach((outlines, sampleIndex) => {
    const jitter = new Vector2(getSequenceValue(sampleIndex, 1), getSequenceValue(sampleIndex, 3));
    const texels = new Uint8Array(blockedCounts.length);
    for (const outline of outlines) {
      fillOutline(
        texels,
        width,
        outline.map((point) => point.sub(bounds.min).multiplyScalar(texelsPerMeter).sub(jitter)),
      );
    }
    for (let index = 0; index < texels.length; index++) blockedCounts[index] += texels[index];
  });
  return { origin: bounds.min, width, height, blockedCounts };
}
