import { clampPoint, type Bounds } from '@/utils/bounds';
import { clamp } from '@/utils/math';
import type { Vector } from '@/utils/vector';

import type { ViewDirection } from '../scene-manifest';

/** An orbit camera, in world meters with Y up. */
export interface CameraPose extends ViewDirection {
  target: Vector;
  distance: number;
}

export const MIN_DISTANCE = 1.2;
export const MAX_DISTANCE = 520;
const MIN_ELEVATION_DEG = 3;
const MAX_ELEVATION_DEG = 86;
const TARGET_BOUNDS: Bounds = { min: [-72, 0, -35], max: [70, 30, 35] };

/** Keeps the camera above the ground and its target over the station. */
export function clampPose({ target, azimuthDeg, elevationDeg, distance }: CameraPose): CameraPose {
  return {
    target: clampPoint(TARGET_BOUNDS, target),
    azimuthDeg,
    elevationDeg: clamp(elevationDeg, MIN_ELEVATION_DEG, MAX_ELEVATION_DEG),
    distance: clamp(distance, MIN_DISTANCE, MAX_DISTANCE),
  };
}
