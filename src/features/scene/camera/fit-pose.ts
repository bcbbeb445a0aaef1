import { getBoundsCenter, getBoundsCorners, getPointBounds, type Bounds } from '@/utils/bounds';
import { getDotProduct, subtractVectors, type Vector } from '@/utils/vector';

import type { ViewDirection } from '../scene-manifest';
import { clampPose, type CameraPose } from './camera-pose';
import { createProjection } from './projection';
import { getUncoveredRect, type Viewport } from './viewport';

/** Fraction of the uncovered view that framed devices fill. */
const DEVICE_FILL_RATIO = 0.9;
/** Keeps some surroundings in view around a small device, in meters from its center to the nearest edge. */
export const MIN_FRAMED_RADIUS = 0.3;

/** A view direction, and the points that must be visible around `target`. */
export interface Composition {
  target: Vector;
  direction: ViewDirection;
  points: readonly Vector[];
}

/** Returns the closest pose around `target` from which all `points` lie within `fillRatio` of the uncovered view. */
export function fitPoints(
  { target, direction, points }: Composition,
  viewport: Viewport,
  fillRatio: number,
): CameraPose {
  const { right, up, forward, focalLength } = createProjection({ target, ...direction, distance: 1 }, viewport);
  const rect = getUncoveredRect(viewport);
  const horizontalSlope = (rect.width * fillRatio) / 2 / focalLength;
  const verticalSlope = (rect.height * fillRatio) / 2 / focalLength;
  const distances = points.map((point) => {
    const offset = subtractVectors(point, target);
    const requiredDepth = Math.max(
      Math.abs(getDotProduct(offset, right)) / horizontalSlope,
      Math.abs(getDotProduct(offset, up)) / verticalSlope,
    );
    return requiredDepth - getDotProduct(offset, forward);
  });
  const minDistance = MIN_FRAMED_RADIUS / Math.min(horizontalSlope, verticalSlope);
  return clampPose({ target, ...direction, distance: Math.max(minDistance, ...distances) });
}

export function fitBounds(boundsList: readonly Bounds[], direction: ViewDirection, viewport: Viewport): CameraPose {
  const points = boundsList.flatMap(getBoundsCorners);
  return fitPoints({ target: getBoundsCenter(getPointBounds(points)), direction, points }, viewport, DEVICE_FILL_RATIO);
}
