export type Vector = readonly [x: number, y: number, z: number];

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getDistance(a: Vector, b: Vector): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolateVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addVectors(from, scaleVector(subtractVectors(to, from), fraction));
}
