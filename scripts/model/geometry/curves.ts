import { addVectors, interpolateVectors, type Vector } from '@/utils/vector';

import { getConsecutivePairs, getSpacedValues } from './spacing';

const DEFAULT_SEGMENT_COUNT = 8;

function evaluateBezier(controlPoints: readonly Vector[], fraction: number): Vector {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = getConsecutivePairs(controlPoints).map(([from, to]) => interpolateVectors(from, to, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** Samples a Bézier curve of any degree, from its first control point to its last. */
export function createBezierPath(controlPoints: readonly Vector[], segmentCount = DEFAULT_SEGMENT_COUNT): Vector[] {
  return getSpacedValues(0, 1, segmentCount + 1).map((fraction) => evaluateBezier(controlPoints, fraction));
}

/** Returns a slack span: a parabola whose midpoint is `sag` below the chord. */
export function createSagPath(from: Vector, to: Vector, sag: number, segmentCount?: number): Vector[] {
  const controlPoint = addVectors(interpolateVectors(from, to, 0.5), [0, -2 * sag, 0]);
  return createBezierPath([from, controlPoint, to], segmentCount);
}

/** Returns a stiff jumper that leaves both terminals upward, and whose midpoint is `rise` above the chord. */
export function createArchPath(from: Vector, to: Vector, rise: number, segmentCount?: number): Vector[] {
  const controlPoints = [0.12, 0.88].map((fraction) =>
    addVectors(interpolateVectors(from, to, fraction), [0, (rise * 4) / 3, 0]),
  );
  return createBezierPath([from, ...controlPoints, to], segmentCount);
}

/** Returns a closed horizontal circle: its last point repeats its first. */
export function createCirclePath(center: Vector, radius: number, segmentCount: number): Vector[] {
  return getSpacedValues(0, 2 * Math.PI, segmentCount + 1).map((angle) =>
    addVectors(center, [radius * Math.cos(angle), 0, radius * Math.sin(angle)]),
  );
}

/** Returns `count` points evenly spaced around a horizontal circle. */
export function getCirclePoints(center: Vector, radius: number, count: number): Vector[] {
  return createCirclePath(center, radius, count).slice(1);
}
