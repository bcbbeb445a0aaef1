import { addVectors, getDistance, interpolateVectors, type Vector } from '@/utils/vector';

import { getConsecutivePairs, getSpacedValues } from './spacing';

const DEFAULT_SEGMENT_COUNT = 8;
/** Positions of an arch's two control points along its chord. */
const ARCH_CONTROL_FRACTIONS = [0.12, 0.88];
/** Under half of a segment, so that the bends at its two ends cannot overlap. */
const MAX_BEND_FRACTION = 0.45;

function evaluateBezier(controlPoints: readonly Vector[], fraction: number): Vector {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = getConsecutivePairs(controlPoints).map(([from, to]) => interpolateVectors(from, to, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** Samples a Bézier curve of any degree, from its first control point to its last. */
export function createBezierPath(controlPoints: readonly Vector[], segmentCount = DEFAULT_SEGMENT_COUNT): Vector[] {
  return getSpacedValues(0, 1, segmentCount + 1).map((fraction) => evaluateBezier(controlPoints, fraction));
}

/** Returns a cubic Bézier curve. Each handle is the offset of a control point from its end of the curve. */
export function createCubicPath(options: {
  from: Vector;
  fromHandle: Vector;
  to: Vector;
  toHandle: Vector;
  segmentCount?: number;
}): Vector[] {
  const { from, fromHandle, to, toHandle, segmentCount } = options;
  return createBezierPath([from, addVectors(from, fromHandle), addVectors(to, toHandle), to], segmentCount);
}

/** Returns a slack span: a parabola whose midpoint is `sag` below the chord. */
export function createSagPath(from: Vector, to: Vector, sag: number, segmentCount?: number): Vector[] {
  const controlPoint = addVectors(interpolateVectors(from, to, 0.5), [0, -2 * sag, 0]);
  return createBezierPath([from, controlPoint, to], segmentCount);
}

/** Returns a stiff jumper that leaves both terminals upward, and whose midpoint is `rise` above the chord. */
export function createArchPath(from: Vector, to: Vector, rise: number, segmentCount?: number): Vector[] {
  // A cubic curve reaches three quarters of the height of its control points.
  const controlPoints = ARCH_CONTROL_FRACTIONS.map((fraction) =>
    addVectors(interpolateVectors(from, to, fraction), [0, (rise * 4) / 3, 0]),
  );
  return createBezierPath([from, ...controlPoints, to], segmentCount);
}

/** Rounds each corner of a polyline, starting `bendLength` before it, as in bent tubing. */
export function createBentPath(points: readonly Vector[], bendLength: number): Vector[] {
  return points.flatMap((corner, index) => {
    if (index === 0 || index === points.length - 1) return [corner];
    const [bendStart, bendEnd] = [points[index - 1], points[index + 1]].map((neighbor) =>
      interpolateVectors(corner, neighbor, Math.min(bendLength / getDistance(corner, neighbor), MAX_BEND_FRACTION)),
    );
    return createBezierPath([bendStart, corner, bendEnd], 3);
  });
}

/** Returns a closed horizontal circle: its last point repeats its first. */
export function createCirclePath(center: Vector, radius: number, segmentCount: number): Vector[] {
  return getSpacedValues(0, 2 * Math.PI, segmentCount + 1).map((angleRad) =>
    addVectors(center, [radius * Math.cos(angleRad), 0, radius * Math.sin(angleRad)]),
  );
}

/** Returns `count` points evenly spaced around a horizontal circle. */
export function getCirclePoints(center: Vector, radius: number, count: number): Vector[] {
  return createCirclePath(center, radius, count).slice(1);
}

/** Concatenates paths that each start where the previous one ends. */
export function joinPaths(paths: readonly (readonly Vector[])[]): Vector[] {
  return paths.flatMap((path, index) => (index === 0 ? path : path.slice(1)));
}
