import { BufferGeometry, DoubleSide, Ray, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';

import { MAX_SHADOW_RECEIVER_HEIGHT, MIN_UPWARD_NORMAL_Y } from '@/features/scene/model/model-format';

import { getConeDirection, getSunDirection } from '../sampling';
import type { Lighting } from '../surface-word';
import type { Corners } from '../triangles';

/** Surfaces farther than this, in meters, do not block the sky. */
const OCCLUSION_RANGE = 3;
/** The shader's hemisphere light already darkens faces that look down. */
const GROUND_OCCLUSION_WEIGHT = 0.55;
const SURFACE_OFFSET = 0.0008;
/** A smooth normal lights a facet slightly past its terminator, down to this cosine to the sun. */
const MIN_LIT_COSINE = -0.35;
/** The sun ray of a facet near or past its terminator is raised to this cosine, so that it leaves the surface. */
const GRAZING_COSINE = 0.05;
const UP = new Vector3(0, 1, 0);
const QUARTER_TURNS = [0, 1, 2, 3];

/** How a prototype is placed. */
export interface BakeEnvironment {
  /** Height of grade in prototype coordinates. */
  gradeY: number;
  /** The rotations for which to trace the sun. */
  quarterTurns: readonly number[];
}

/** Casts one sky ray, and one sun ray per rotation. Returns null for a point inside a solid. */
export type LightTracer = (point: Vector3, normal: Vector3) => Lighting | null;

export function createLightTracer(occluders: readonly Corners[], environment: BakeEnvironment): LightTracer {
  const points = occluders.flatMap((corners) => corners.map((corner) => corner.position));
  const bvh = points.length > 0 ? new MeshBVH(new BufferGeometry().setFromPoints(points)) : null;
  let sampleIndex = 0;

  function traceSun(origin: Vector3, normal: Vector3, quarterTurnCount: number): number {
    const direction = getSunDirection(sampleIndex).applyAxisAngle(UP, (-quarterTurnCount * Math.PI) / 2);
    const cosine = direction.dot(normal);
    if (cosine < MIN_LIT_COSINE) return 0;
    if (cosine < GRAZING_COSINE) direction.addScaledVector(normal, GRAZING_COSINE - cosine).normalize();
    const heightToMaskCasters = MAX_SHADOW_RECEIVER_HEIGHT + environment.gradeY - origin.y;
    const isMaskReceiver = normal.y > MIN_UPWARD_NORMAL_Y && heightToMaskCasters > 0;
    const range = isMaskReceiver ? heightToMaskCasters / direction.y : Infinity;
    return bvh?.raycastFirst(new Ray(origin, direction), DoubleSide, 0, range) ? 0 : 1;
  }

  return (point, normal) => {
    sampleIndex++;
    const origin = point.clone().addScaledVector(normal, SURFACE_OFFSET);
    const direction = getConeDirection(normal, 1, sampleIndex);
    const hit = bvh?.raycastFirst(new Ray(origin, direction), DoubleSide, 0, OCCLUSION_RANGE);
    if (hit?.face && hit.face.normal.dot(direction) > 0) return null;
    const height = origin.y - environment.gradeY;
    const groundDistance = direction.y < 0 && height > 0 ? height / -direction.y : Infinity;
    const occlusion = hit
      ? 1 - (hit.distance / OCCLUSION_RANGE) ** 2
      : GROUND_OCCLUSION_WEIGHT * Math.max(1 - groundDistance / OCCLUSION_RANGE, 0);
    return {
      skyVisibility: 1 - occlusion,
      sunVisibilities: QUARTER_TURNS.map((count) =>
        environment.quarterTurns.includes(count) ? traceSun(origin, normal, count) : 0,
      ),
    };
  };
}
