import { getBoundsCenter, getBoundsCorners, getPointBounds, type Bounds } from '@/utils/bounds';
import { getDotProduct, subtractVectors, type Vector } from '@/utils/vector';

import { getSceneDevices, type SceneManifest, type ViewDirection } from '../scene-manifest';
import { clampPose, type CameraPose } from './camera-pose';
import { createProjection } from './projection';
import { getUncoveredRect, type Viewport } from './viewport';

/** What the camera should show. The pose follows from the size of the view. */
export interface Framing {
  /** Devices to fit in the view. With no on-site device, the whole station is framed. */
  tags: readonly string[];
  /** Defaults to the located view direction of the first device. */
  direction?: ViewDirection;
  /** Where the user tapped the first device. The camera then keeps as much of the user's view as it can. */
  tappedPoint?: Vector;
}

export const OVERVIEW_FRAMING: Framing = { tags: [] };

/** Fraction of the uncovered view that framed devices fill. */
const DEVICE_FILL_RATIO = 0.9;
/** Keeps some surroundings in view around a small device, in meters from its center to the nearest edge. */
const MIN_FRAMED_RADIUS = 0.42;

const TOWER_TOPS: Vector[] = [
  [-65, 30, 22],
  [-65, 30, -22],
];

/** A tall view looks along the power flow and crops the sides of the slab; a wide view shows the slab whole. */
const TALL_OVERVIEW = {
  target: [6, 3, 0] as Vector,
  direction: { azimuthDeg: 12, elevationDeg: 43 },
  points: [...TOWER_TOPS, [24, 0, 31], [44, 0, -20], [60, 0, 14]] as Vector[],
};
const WIDE_OVERVIEW = {
  target: [6, 0, 2] as Vector,
  direction: { azimuthDeg: 46, elevationDeg: 28 },
  points: [...TOWER_TOPS, [-70, 0, 33], [68, 0, -33], [56, 0, 32]] as Vector[],
};

/** Returns the closest pose around `target` from which all `points` lie within `fillRatio` of the uncovered view. */
function fitPoints(
  { target, direction, points }: { target: Vector; direction: ViewDirection; points: readonly Vector[] },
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

export function getFramingPose(manifest: SceneManifest, framing: Framing, viewport: Viewport): CameraPose {
  const sceneDevices = getSceneDevices(manifest, framing.tags);
  if (sceneDevices.length === 0) {
    const { width, height } = getUncoveredRect(viewport);
    return fitPoints(height > width ? TALL_OVERVIEW : WIDE_OVERVIEW, viewport, 1);
  }
  const boundsList = sceneDevices.map((device) => device.focusBounds);
  return fitBounds(boundsList, framing.direction ?? sceneDevices[0].viewDirection, viewport);
}
