import { clamp } from './math';
import { interpolateVectors, type Vector } from './vector';

/** An axis-aligned bounding box. */
export interface Bounds {
  min: Vector;
  max: Vector;
}

export function getPointBounds(points: Iterable<Vector>): Bounds {
  const min: [number, number, number] = [Infinity, Infinity, Infinity];
  const max: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  for (const point of points) {
    for (let axis = 0; axis < 3; axis++) {
      min[axis] = Math.min(min[axis], point[axis]);
      max[axis] = Math.max(max[axis], point[axis]);
    }
  }
  return { min, max };
}

export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return getPointBounds(boundsList.flatMap(({ min, max }) => [min, max]));
}

export function getBoundsCenter({ min, max }: Bounds): Vector {
  return interpolateVectors(min, max, 0.5);
}

export function getBoundsCorners({ min, max }: Bounds): Vector[] {
  return [min, max].flatMap(([x]) => [min, max].flatMap(([, y]) => [min, max].map(([, , z]): Vector => [x, y, z])));
}

/** Whether `point` lies inside the bounds or within `margin` of them. */
export function containsPoint({ min, max }: Bounds, point: Vector, margin = 0): boolean {
  return point.every((coordinate, axis) => coordinate >= min[axis] - margin && coordinate <= max[axis] + margin);
}

/** Returns the point of the bounds that is closest to `point`. */
export function clampPoint({ min, max }: Bounds, point: Vector): Vector {
  return [clamp(point[0], min[0], max[0]), clamp(point[1], min[1], max[1]), clamp(point[2], min[2], max[2])];
}
