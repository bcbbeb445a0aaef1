import type { DevicePoint } from '@/features/scene/picking/cast-ray';
import { getVisibleGroups } from '@/features/scene/picking/pick-groups';
import type { PickGroup, SceneDevice, SceneManifest, ViewDirection } from '@/features/scene/scene-manifest';
import { NORMAL_RENDER_STATE } from '@/features/scene/scene-render-state';
import { containsPoint, getBoundsCenter, mergeBounds, type Bounds } from '@/utils/bounds';
import { groupBy } from '@/utils/group-by';
import { getDistance, type Vector } from '@/utils/vector';

import type { ViewHint } from '../model-types';
import type { StationSection } from '../placement';
import { createBodyGroups, createJumperGroups, mergePickGroups } from './create-pick-groups';
import { findViewDirection } from './find-view-direction';
import { getViewHint } from './get-view-hint';

const DEFAULT_VIEW_DIRECTION: ViewDirection = { azimuthDeg: 50, elevationDeg: 18 };
const MAX_SAMPLE_COUNT = 24;

/** Returns the centers of the volumes within `focusBounds`, or its own center if it holds none. */
function getFocusPoints(volumes: readonly PickGroup[], focusBounds: Bounds): Vector[] {
  const centers = volumes
    .map((volume) => getBoundsCenter(volume.bounds))
    .filter((center) => containsPoint(focusBounds, center));
  return centers.length > 0 ? centers : [getBoundsCenter(focusBounds)];
}

function createSceneDevice(volumes: readonly PickGroup[], hint: ViewHint): SceneDevice {
  const focusBounds = hint.focusBounds ?? mergeBounds(volumes.map((volume) => volume.bounds));
  const [centerX, , centerZ] = getBoundsCenter(focusBounds);
  const topCenter: Vector = [centerX, focusBounds.max[1], centerZ];
  return {
    layers: [...new Set(volumes.map((volume) => volume.layer))],
    focusBounds,
    viewDirection: hint.direction ?? DEFAULT_VIEW_DIRECTION,
    anchor:
      hint.anchor ??
      getFocusPoints(volumes, focusBounds).reduce((closest, point) =>
        getDistance(point, topCenter) < getDistance(closest, topCenter) ? point : closest,
      ),
  };
}

function findParentTag({ placements }: StationSection, tag: string): string | undefined {
  const mainTags = placements.filter(({ tags }) => Object.values(tags).includes(tag)).map(({ tags }) => tags.main);
  return mainTags.includes(tag) ? undefined : mainTags[0];
}

function selectSamples(tag: string, points: readonly Vector[]): DevicePoint[] {
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  return points.filter((_, index) => index % stride === 0).map((point) => ({ tag, point }));
}

function roundToMillimeters(manifest: SceneManifest): SceneManifest {
  return JSON.parse(JSON.stringify(manifest, (_, value) => (typeof value === 'number' ? +value.toFixed(3) : value)));
}

export function createSceneManifest(station: StationSection): SceneManifest {
  const bodyGroups = createBodyGroups(station);
  const pickGroups = mergePickGroups([...bodyGroups, ...createJumperGroups(station)]);
  const manifest: SceneManifest = { devicesByTag: {}, pickGroups };
  for (const [tag, volumes] of groupBy(bodyGroups, (group) => group.tag)) {
    if (tag === null) continue;
    const device = { ...createSceneDevice(volumes, getViewHint(station, tag)), parentTag: findParentTag(station, tag) };
    manifest.devicesByTag[tag] = device;
    const { opaqueGroups } = getVisibleGroups(manifest, { ...NORMAL_RENDER_STATE, highlightedTags: [tag] });
    const samples = selectSamples(tag, getFocusPoints(volumes, device.focusBounds));
    device.viewDirection = findViewDirection(device, samples, opaqueGroups);
  }
  return roundToMillimeters(manifest);
}
