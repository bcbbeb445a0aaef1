import type { CameraPose } from '../camera/camera-pose';
import { NO_INSETS } from '../camera/viewport';
import type { Layer, PickGroup } from '../scene-manifest';
import { NORMAL_RENDER_STATE, type SceneRenderState } from '../scene-render-state';
import { pickDevice } from './pick-device';
import { getVisibleGroups } from './pick-groups';

// The camera looks along -X at the origin.
const POSE: CameraPose = { target: [0, 0, 0], azimuthDeg: 0, elevationDeg: 0, distance: 40 };
const VIEWPORT = { width: 400, height: 400, insets: NO_INSETS };

function createBox(tag: string | null, x: number, layer: Layer = 'equipment'): PickGroup {
  const bounds = { min: [x - 1, -3, -3], max: [x + 1, 3, 3] } as const;
  return { tag, layer, isOpenMesh: false, bounds, boxes: [...bounds.min, ...bounds.max], cylinders: [] };
}

const HORIZONTAL_WIRE: PickGroup = {
  ...createBox('L1', 0),
  bounds: { min: [-0.02, -0.02, -9], max: [0.02, 0.02, 9] },
  boxes: [],
  cylinders: [0, 0, -9, 0, 0, 9, 0.02],
};

function pickTag(pickGroups: PickGroup[], state: Partial<SceneRenderState> = {}, offsetY = 0) {
  const manifest = { devicesByTag: {}, pickGroups };
  const groups = getVisibleGroups(manifest, { ...NORMAL_RENDER_STATE, ...state });
  return pickDevice(manifest, groups, { pose: POSE, viewport: VIEWPORT }, { x: 200, y: 200 + offsetY })?.tag;
}

test('picks the nearer of two devices', () => {
  expect(pickTag([createBox('T1', 0), createBox('52-M1', 5)])).toBe('52-M1');
});

test('ignores a hidden component', () => {
  const state = { hiddenComponentIds: ['mv-circuit-breaker'] };
  expect(pickTag([createBox('T1', 0), createBox('52-M1', 5)], state)).toBe('T1');
});

test('picks a wire that the tap misses by 20 points', () => {
  expect(pickTag([HORIZONTAL_WIRE], {}, 20)).toBe('L1');
});

test('ignores a wire that the tap misses by 25 points', () => {
  expect(pickTag([HORIZONTAL_WIRE], {}, 25)).toBeUndefined();
});

test('a near miss does not reach behind an obstruction', () => {
  expect(pickTag([HORIZONTAL_WIRE, createBox(null, 5)], {}, 10)).toBeUndefined();
});

test('a tap passes through chain link', () => {
  expect(pickTag([createBox('T1', 0), { ...createBox('FENCE-1', 5, 'structure'), isOpenMesh: true }])).toBe('T1');
});

describe('a relay behind a wall', () => {
  const wall = createBox('BLDG-1', 5, 'building');
  const groups = [createBox('21-L1', 0, 'interior'), wall];

  test('is covered by the building', () => {
    expect(pickTag(groups)).toBe('BLDG-1');
  });

  test('is picked in X-Ray', () => {
    expect(pickTag(groups, { isXray: true })).toBe('21-L1');
  });

  test('is picked while the building is hidden', () => {
    expect(pickTag(groups, { hiddenComponentIds: ['control-building'] })).toBe('21-L1');
  });

  test('leaves the translucent wall to be picked once it is hidden', () => {
    expect(pickTag(groups, { isXray: true, hiddenComponentIds: ['distance-relay'] })).toBe('BLDG-1');
  });
});
