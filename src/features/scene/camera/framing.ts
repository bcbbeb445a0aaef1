import type { Vector } from '@/utils/vector';

import { getSceneDevices, type SceneManifest, type ViewDirection } from '../scene-manifest';
import type { CameraPose } from './camera-pose';
import { fitBounds, fitPoints, type Composition } from './fit-pose';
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
