import fc from 'fast-check';

import { components, getComponent } from '@/features/catalog/components';
import type { CameraPose } from '@/features/scene/camera/camera-pose';
import { getFramingPose, OVERVIEW_FRAMING } from '@/features/scene/camera/framing';
import { getUncoveredRect, type ScreenRect } from '@/features/scene/camera/viewport';
import { createLabelCandidates, getVisibleCandidates } from '@/features/scene/labels/label-candidates';
import { positionLabels } from '@/features/scene/labels/position-labels';
import { selectLabels } from '@/features/scene/labels/select-labels';
import { getVisibleGroups } from '@/features/scene/picking/pick-groups';
import type { SceneManifest } from '@/features/scene/scene-manifest';
import { NORMAL_RENDER_STATE } from '@/features/scene/scene-render-state';
import { readStationModel } from '@test/station-model';

import { getExploreLabels } from './explore-labels';

const VIEWPORT = { width: 390, height: 844, insets: { top: 110, right: 0, bottom: 170, left: 0 } };
const AREA = getUncoveredRect(VIEWPORT);
const TRANSFORMER_POSE: CameraPose = { target: [23.5, 4, 12], azimuthDeg: 50, elevationDeg: 25, distance: 45 };
const anyPose = fc.record({
  target: fc.tuple(fc.integer({ min: -60, max: 60 }), fc.constant(3), fc.integer({ min: -30, max: 30 })),
  azimuthDeg: fc.integer({ min: 0, max: 359 }),
  elevationDeg: fc.integer({ min: 3, max: 86 }),
  distance: fc.integer({ min: 10, max: 250 }),
});

let manifest: SceneManifest;
beforeAll(async () => ({ manifest } = await readStationModel()));

function getLabelPositions(pose: CameraPose, hiddenComponentIds: string[] = []) {
  const view = { pose, viewport: VIEWPORT };
  const groups = getVisibleGroups(manifest, { ...NORMAL_RENDER_STATE, hiddenComponentIds });
  const candidates = getVisibleCandidates(
    createLabelCandidates(getExploreLabels(hiddenComponentIds), manifest, 1),
    groups,
  );
  return positionLabels(selectLabels(candidates, view, AREA, groups), view, AREA);
}

function getIntersectionArea(a: ScreenRect, b: ScreenRect) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

test('the overview names the areas', () => {
  const positions = getLabelPositions(getFramingPose(manifest, OVERVIEW_FRAMING, VIEWPORT));
  expect(positions.map(({ id }) => id).sort()).toEqual([
    '230 kV bus',
    'Control building',
    'Feeders',
    'Line 1',
    'Line 2',
    'Transformers',
  ]);
});

test('a closer view names the devices', () => {
  expect(getLabelPositions(TRANSFORMER_POSE).map(({ id }) => id)).toContain('T1');
});

test('a hidden component has no label', () => {
  expect(getLabelPositions(TRANSFORMER_POSE, ['power-transformer']).map(({ id }) => id)).not.toContain('T1');
});

test('the overview points at an isolated system', () => {
  const { categoryId } = getComponent('distance-relay');
  const hiddenIds = components.filter((component) => component.categoryId !== categoryId).map(({ id }) => id);
  const positions = getLabelPositions(getFramingPose(manifest, OVERVIEW_FRAMING, VIEWPORT), hiddenIds);
  expect(positions.map(({ id }) => id)).toContain('distance-relay');
});

test('labels never overlap each other', () => {
  const property = fc.property(anyPose, (pose) => {
    const positions = getLabelPositions(pose);
    expect(positions.filter((a) => positions.some((b) => a !== b && getIntersectionArea(a, b) > 0))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('labels stay inside the area that the controls leave free', () => {
  const property = fc.property(anyPose, (pose) => {
    const positions = getLabelPositions(pose);
    expect(positions.filter((rect) => getIntersectionArea(rect, AREA) < rect.width * rect.height)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
