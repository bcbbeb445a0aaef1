import { Vector3 } from 'three';

import { SUN_DIRECTION } from '@/features/scene/model/model-format';

/** `draft` casts about a sixth of the rays and subdivides nothing. */
export type BakeQuality = 'draft' | 'final';

/** Irrational steps of a four-dimensional Kronecker sequence. */
const SEQUENCE_STEPS = [0.856674883855, 0.733891856627, 0.628706721038, 0.538597257224];
/** Angular radius of the sun, enlarged slightly for softer shadows. */
const SUN_RADIUS_RAD = 0.006;

/** Returns one coordinate, from 0 to 1, of a point of an evenly distributed sequence. */
export function getSequenceValue(sampleIndex: number, dimension: 0 | 1 | 2 | 3): number {
  return (0.5 + sampleIndex * SEQUENCE_STEPS[dimension]) % 1;
}

/** Returns a cosine-weighted direction around the unit vector `axis`, whose sine to it is at most `maxSine`. */
export function getConeDirection(axis: Vector3, maxSine: number, sampleIndex: number): Vector3 {
  const sine = maxSine * Math.sqrt(getSequenceValue(sampleIndex, 0));
  const angleRad = 2 * Math.PI * getSequenceValue(sampleIndex, 2);
  const tangent = (Math.abs(axis.y) > 0.9 ? new Vector3(1, 0, 0) : new Vector3(0, 1, 0)).cross(axis).normalize();
  return new Vector3()
    .crossVectors(axis, tangent)
    .multiplyScalar(sine * Math.sin(angleRad))
    .addScaledVector(tangent, sine * Math.cos(angleRad))
    .addScaledVector(axis, Math.sqrt(1 - sine * sine));
}

/** Returns a world direction toward a point of the sun's disc. */
export function getSunDirection(sampleIndex: number): Vector3 {
  return getConeDirection(new Vector3(...SUN_DIRECTION), SUN_RADIUS_RAD, sampleIndex);
}
