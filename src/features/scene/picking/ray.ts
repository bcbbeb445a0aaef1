import { clampPoint } from '@/utils/bounds';
import { clamp } from '@/utils/math';
import {
  addVectors,
  getDistance,
  getDotProduct,
  interpolateVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/utils/vector';

export interface Ray {
  origin: Vector;
  /** Unit length. */
  direction: Vector;
}

/** Returns the ray from `eye` through `point`, starting `nearDistance` meters from `eye`. */
export function createRay(eye: Vector, point: Vector, nearDistance: number): Ray {
  const direction = normalizeVector(subtractVectors(point, eye));
  return { origin: addVectors(eye, scaleVector(direction, nearDistance)), direction };
}

export function getRayPoint({ origin, direction }: Ray, distance: number): Vector {
  return addVectors(origin, scaleVector(direction, distance));
}

/** Returns the distance along `ray` at which it passes closest to `point`. Negative behind the origin. */
export function getRayDistance({ origin, direction }: Ray, point: Vector): number {
  return getDotProduct(subtractVectors(point, origin), direction);
}

/** Returns the distance at which `ray` enters the box, 0 from inside it, or Infinity for a miss. */
export function intersectBox({ origin, direction }: Ray, min: Vector, max: Vector, margin = 0): number {
  let entryDistance = 0;
  let exitDistance = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const minDistance = (min[axis] - margin - origin[axis]) / direction[axis];
    const maxDistance = (max[axis] + margin - origin[axis]) / direction[axis];
    const nearDistance = minDistance < maxDistance ? minDistance : maxDistance;
    const farDistance = minDistance < maxDistance ? maxDistance : minDistance;
    if (nearDistance > entryDistance) entryDistance = nearDistance;
    if (farDistance < exitDistance) exitDistance = farDistance;
    if (entryDistance > exitDistance) return Infinity;
  }
  return entryDistance;
}

/** Returns the point between `start` and `end` that lies closest to the line of `ray`. */
export function getClosestSegmentPoint(ray: Ray, start: Vector, end: Vector): Vector {
  const axis = subtractVectors(end, start);
  const lateralAxis = subtractVectors(axis, scaleVector(ray.direction, getDotProduct(axis, ray.direction)));
  const squaredLength = getDotProduct(lateralAxis, lateralAxis);
  if (squaredLength === 0) return start;
  const fraction = getDotProduct(subtractVectors(ray.origin, start), lateralAxis) / squaredLength;
  return interpolateVectors(start, end, clamp(fraction, 0, 1));
}

const BOX_PROJECTION_COUNT = 4;

/** Approximates the point of the box closest to `ray`, by projecting onto each in turn. */
export function getClosestBoxPoint(ray: Ray, min: Vector, max: Vector): Vector {
  let point = interpolateVectors(min, max, 0.5);
  for (let iteration = 0; iteration < BOX_PROJECTION_COUNT; iteration++) {
    point = clampPoint({ min, max }, getRayPoint(ray, getRayDistance(ray, point)));
  }
  return point;
}

/** Returns the distance at which `ray` enters a flat-ended cylinder, 0 from inside it, or Infinity for a miss. */
export function intersectCylinder(ray: Ray, start: Vector, end: Vector, radius: number): number {
  const length = getDistance(start, end);
  const axis = scaleVector(subtractVectors(end, start), 1 / length);
  const offset = subtractVectors(ray.origin, start);
  const axialOffset = getDotProduct(offset, axis);
  const axialDirection = getDotProduct(ray.direction, axis);

  // The squared distance from the axis is a quadratic in the ray distance. The floor covers a ray along the axis.
  const quadratic = Math.max(1 - axialDirection ** 2, Number.EPSILON);
  const halfLinear = getDotProduct(offset, ray.direction) - axialOffset * axialDirection;
  const constant = getDotProduct(offset, offset) - axialOffset ** 2 - radius ** 2;
  const discriminant = halfLinear ** 2 - quadratic * constant;
  if (discriminant < 0) return Infinity;

  const capDistances = [-axialOffset / axialDirection, (length - axialOffset) / axialDirection];
  const entryDistance = Math.max(0, (-halfLinear - Math.sqrt(discriminant)) / quadratic, Math.min(...capDistances));
  const exitDistance = Math.min((-halfLinear + Math.sqrt(discriminant)) / quadratic, Math.max(...capDistances));
  return entryDistance <= exitDistance ? entryDistance : Infinity;
}
