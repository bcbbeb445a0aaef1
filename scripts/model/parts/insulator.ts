import { clamp, interpolateLinear } from '@/utils/math';
import { getDistance, type Vector } from '@/utils/vector';

import { createRevolvedGeometry, type Band } from '../geometry/revolve';
import type { ShapeBuilder } from '../geometry/shape-builder';
import { materials } from '../materials';
import type { Material, Tube } from '../model-types';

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
const BASE_FLARE_RATIO = 1.15;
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

function createPickTube(length: number, radius: number): Tube {
  return { points: [0, length].map((y) => [0, y, 0]), radius };
}

/** Adds the metal base under `stack`, and the cap from its top to `length`. */
function addEndFittings(axial: ShapeBuilder, stack: ShedStack, length: number): void {
  const { bottomY, topY, bottomRadius, topRadius } = stack;
  const baseRadius = bottomRadius * FITTING_RADIUS_RATIO;
  const capRadius = topRadius * FITTING_RADIUS_RATIO;
  const material = materials.steel;
  if (!axial.isDetailed) {
    axial.addStraightRibbon({ from: [0, 0, 0], to: [0, bottomY, 0], radius: baseRadius, material });
    axial.addStraightRibbon({ from: [0, topY, 0], to: [0, length, 0], radius: capRadius, material });
    return;
  }
  const bands: Band[] = [
    { start: [baseRadius * BASE_FLARE_RATIO, 0], end: [baseRadius, bottomY] },
    { start: [capRadius, topY], end: [capRadius, length] },
    { start: [capRadius, length], end: [0, length] },
  ];
  const geometry = createRevolvedGeometry(bands, getSideCount(bottomRadius, true));
  axial.addGeometry(geometry, material, createPickTube(length, bottomRadius));
}

/** Adds a post insulator, bushing or arrester housing along any axis. */
export function addInsulator(builder: ShapeBuilder, options: InsulatorOptions): void {
  const { from, to, radius, endRadius = radius, shedCount, material = materials.porcelain } = options;
  const { fittingLength = radius * 0.6 } = options;
  const length = getDistance(from, to);
  const axial = builder.withAxis(from, to);
  const topY = length - fittingLength;
  const stack: ShedStack = { bottomY: fittingLength, topY, bottomRadius: radius, topRadius: endRadius, shedCount };

  const bands = builder.isDetailed ? createDetailedBands(stack) : createCoarseBands(stack);
  const geometry = createRevolvedGeometry(bands, getSideCount(radius, builder.isDetailed));
  axial.addGeometry(geometry, material, createPickTube(length, radius));
  if (fittingLength > 0) addEndFittings(axial, stack, length);
}
