import { MathUtils } from 'three';

import { PATTERN_TEXTURE_SIZE, SUN_DIRECTION } from '@/features/scene/model/model-format';
import { clamp, interpolateLinear } from '@/utils/math';

// Each pattern maps texture coordinates (u, v) to a value from 0 to 1, and repeats seamlessly. 0.5 is neutral.

const STONE_COUNT = 32;
const DIAMOND_COUNT = 8;
/** Brightness of each soil layer, and the fraction of the texture's height at which it ends, from the top. */
const STRATA = [
  { endDepth: 0.2, brightness: 0.07 },
  { endDepth: 0.42, brightness: 0.24 },
  { endDepth: 0.6, brightness: 0.48 },
  { endDepth: 0.68, brightness: 0.2 },
  { endDepth: 0.84, brightness: 0.3 },
  { endDepth: Infinity, brightness: 0.12 },
];

function hashCell(column: number, row: number, period: number, seed: number): number {
  const cellIndex = MathUtils.euclideanModulo(row, period) * period + MathUtils.euclideanModulo(column, period);
  // The factors are arbitrary primes, which keep the seeds of neighboring cells far apart.
  return MathUtils.seededRandom(cellIndex * 7919 + seed * 104729 + period);
}

function getValueNoise(u: number, v: number, period: number): number {
  const column = Math.floor(u * period);
  const row = Math.floor(v * period);
  const [bottom, top] = [row, row + 1].map((cellRow) =>
    interpolateLinear(
      hashCell(column, cellRow, period, 0),
      hashCell(column + 1, cellRow, period, 0),
      MathUtils.smoothstep(u * period - column, 0, 1),
    ),
  );
  return interpolateLinear(bottom, top, MathUtils.smoothstep(v * period - row, 0, 1)) - 0.5;
}

/** Voronoi cells, each with its own brightness, a side that faces the sun and a dark gap around it. */
function getStoneValue(u: number, v: number): number {
  const [x, y] = [u * STONE_COUNT, v * STONE_COUNT];
  const [nearest, secondNearest] = Array.from({ length: 9 }, (_, index) => {
    const column = Math.floor(x) + (index % 3) - 1;
    const row = Math.floor(y) + Math.floor(index / 3) - 1;
    const offsetX = x - column - hashCell(column, row, STONE_COUNT, 1);
    const offsetY = y - row - hashCell(column, row, STONE_COUNT, 2);
    return { column, row, offsetX, offsetY, distance: Math.sqrt(offsetX ** 2 + offsetY ** 2) };
  }).sort((a, b) => a.distance - b.distance);
  const brightness = 0.36 + 0.42 * hashCell(nearest.column, nearest.row, STONE_COUNT, 3);
  const relief = 0.28 * (nearest.offsetX * SUN_DIRECTION[0] + nearest.offsetY * SUN_DIRECTION[2]);
  const gap = MathUtils.smoothstep(secondNearest.distance - nearest.distance, 0, 0.22);
  return (brightness + relief) * interpolateLinear(0.5, 1, gap);
}

function getMottleValue(u: number, v: number): number {
  return [7, 13, 29, 61, 127].reduce((sum, period) => sum + 0.3 * getValueNoise(u, v, period), 0.5);
}

function getStrataValue(u: number, v: number): number {
  const depth = 1 - v + 0.11 * getValueNoise(u, v, 5) + 0.035 * getValueNoise(u, v, 19);
  const [{ brightness }] = STRATA.filter(({ endDepth }) => depth < endDepth);
  return brightness;
}

/** Returns the coverage of the wires. */
function getChainLinkValue(u: number, v: number): number {
  const distances = [u + v, u - v].map((value) => Math.abs(MathUtils.euclideanModulo(value * DIAMOND_COUNT, 1) - 0.5));
  return 1 - MathUtils.smoothstep(Math.min(...distances), 0.02, 0.07);
}

export function createPatternTexels(): Uint8Array {
  const channels = [getStoneValue, getMottleValue, getStrataValue, getChainLinkValue];
  return Uint8Array.from({ length: PATTERN_TEXTURE_SIZE ** 2 * channels.length }, (_, byteIndex) => {
    const texelIndex = Math.floor(byteIndex / channels.length);
    const u = ((texelIndex % PATTERN_TEXTURE_SIZE) + 0.5) / PATTERN_TEXTURE_SIZE;
    const v = (Math.floor(texelIndex / PATTERN_TEXTURE_SIZE) + 0.5) / PATTERN_TEXTURE_SIZE;
    return Math.round(255 * clamp(channels[byteIndex % channels.length](u, v), 0, 1));
  });
}
