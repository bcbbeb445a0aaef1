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
export const MIN_FRAMED_RADIUS = 0.3;

/** A view direction, and the points that must be visible around `target`. */
interface Composition {
  target: Vector;
  direction: ViewDirection;
  points: readonly Vector[];
}

const NEAR_TOWER_TOP: Vector = [-65, 28, 27];
const FAR_TOWER_TOP: Vector = [-65, 31, -24];

/** The overview for each shape of the uncovered view, by its width over its height. The station fills its long side. */
const OVERVIEWS: readonly (Composition & { minAspectRatio: number })[] = [
  {
    minAspectRatio: 0,
    target: [8, 3, -1],
    direction: { azimuthDeg: 10, elevationDeg: 42 },
    points: [NEAR_TOWER_TOP, FAR_TOWER_TOP, [24, 0, 31], [44, 0, -23], [60, 0, 14]],
  },
  {
    minAspectRatio: 0.95,
    target: [2, 1, 2],
    direction: { azimuthDeg: 42, elevationDeg: 30 },
    points: [[-65, 28, 19], FAR_TOWER_TOP, [52, 0, -28], [56, 0, 32]],
  },
  {
    minAspectRatio: 1.75,
    target: [-5, 4, 4],
    direction: { azimuthDeg: 68, elevationDeg: 24 },
    points: [NEAR_TOWER_TOP, FAR_TOWER_TOP, [70, 0, -30], [56, 0, 32]],
  },
];

/** Returns the closest pose around `target` from which all `points` lie within `fillRatio` of the uncovered view. */
function fitPoints({ target, direction, points }: Composition, viewport: Viewport, fillRatio: number): CameraPose {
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
    const overviewIndex = OVERVIEWS.findLastIndex(({ minAspectRatio }) => width / height >= minAspectRatio);
    return fitPoints(OVERVIEWS[overviewIndex], viewport, 1);
  }
  const boundsList = sceneDevices.map((device) => device.focusBounds);
  return fitBounds(boundsList, framing.direction ?? sceneDevices[0].viewDirection, viewport);
}
