import { clamp, interpolateLinear } from '@/utils/math';
import { getDistance, type Vector } from '@/utils/vector';

import { createRevolvedGeometry, type Band } from '../geometry/revolve';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material } from '../model-types';

export interface InsulatorOptions {
  /** Outer face of the base fitting. The sheds slope down toward this end. */
  from: Vector;
  /** Outer face of the cap. */
  to: Vector;
  /** Shed radius at `from`. */
  radius: number;
  /** Shed radius at `to`. Defaults to `radius`. */
  endRadius?: number;
  /** At the detailed level, where a shed costs 24 to 42 triangles. A coarse shed costs 5 or 6. */
  shedCount: number;
  /** Defaults to porcelain. */
  material?: Material;
  /** Length of each metal end fitting; 0 omits both. Defaults to 60% of `radius`. */
  fittingLength?: number;
}

interface ShedStack {
  bottomY: number;
  topY: number;
  bottomRadius: number;
  topRadius: number;
  shedCount: number;
}

const CORE_RADIUS_RATIO = 0.52;
const FITTING_RADIUS_RATIO = 0.7;
/** About three pixels at the overview: finer ribs would alias. */
const COARSE_SHED_PITCH = 0.24;

// Bending the normal from horizontal at the lip to vertical at the core gives every shed a glaze highlight.
const SHED_NORMALS = { startNormal: [1, -0.22], endNormal: [0.1, 1] } as const;

function getSheds(stack: ShedStack): { y: number; radius: number; pitch: number }[] {
  const pitch = (stack.topY - stack.bottomY) / stack.shedCount;
  return Array.from({ length: stack.shedCount }, (_, index) => ({
    y: stack.bottomY + index * pitch,
    radius: interpolateLinear(stack.bottomRadius, stack.topRadius, index / stack.shedCount),
    pitch,
  }));
}

function createDetailedBands(stack: ShedStack): Band[] {
  return getSheds(stack).flatMap(({ y, radius, pitch }): Band[] => [
    { start: [0, y - pitch * 0.35], end: [radius, y + pitch * 0.1], endNormal: [1, -0.6] },
    { start: [radius, y + pitch * 0.1], end: [radius * CORE_RADIUS_RATIO, y + pitch], ...SHED_NORMALS },
  ]);
}

/** Nests full cones, each with its apex hidden in the sheds above, at half the triangles of truncated ones. */
function createCoarseBands(stack: ShedStack): Band[] {
  const shedCount = clamp(Math.round((stack.topY - stack.bottomY) / COARSE_SHED_PITCH), 2, stack.shedCount);
  return getSheds({ ...stack, shedCount }).map(({ y, radius, pitch }, index) => ({
    start: [radius, y],
    end:
      index === shedCount - 1 ? [radius * CORE_RADIUS_RATIO, stack.topY] : [0, Math.min(y + 2.6 * pitch, stack.topY)],
    ...SHED_NORMALS,
  }));
}

function getSideCount(radius: number, isDetailed: boolean): number {
  if (!isDetailed) return radius < 0.2 ? 5 : 6;
  if (radius < 0.13) return 8;
  return radius < 0.22 ? 10 : 14;
}

/** Adds a post insulator, bushing or arrester housing along any axis. */
export function addInsulator(builder: ShapeBuilder, options: InsulatorOptions): void {
  const { from, to, radius, endRadius = radius, shedCount, material = materials.porcelain } = options;
  const { fittingLength = radius * 0.6 } = options;
  const length = getDistance(from, to);
  const axial = builder.withAxis(from, to);
  const sideCount = getSideCount(radius, builder.isDetailed);
  const topY = length - fittingLength;
  const stack: ShedStack = { bottomY: fittingLength, topY, bottomRadius: radius, topRadius: endRadius, shedCount };

  const bands = builder.isDetailed ? createDetailedBands(stack) : createCoarseBands(stack);
  const ends = [0, length].map((y): Vector => [0, y, 0]);
  axial.addGeometry(createRevolvedGeometry(bands, sideCount), material, { points: ends, radius });
  if (fittingLength === 0) return;

  const baseRadius = radius * FITTING_RADIUS_RATIO;
  const capRadius = endRadius * FITTING_RADIUS_RATIO;
  if (builder.isDetailed) {
    const fittingBands: Band[] = [
      { start: [baseRadius * 1.15, 0], end: [baseRadius, fittingLength] },
      { start: [capRadius, topY], end: [capRadius, length] },
      { start: [capRadius, length], end: [0, length] },
    ];
    axial.addGeometry(createRevolvedGeometry(fittingBands, sideCount), materials.steel, { points: ends, radius });
  } else {
    axial.addRibbon({ points: [ends[0], [0, fittingLength, 0]], radius: baseRadius, material: materials.steel });
    axial.addRibbon({ points: [[0, topY, 0], ends[1]], radius: capRadius, material: materials.steel });
  }
}
