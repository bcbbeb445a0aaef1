import { act, renderHook } from '@testing-library/react-native';

import { readStationModel } from '@test/station-model';

import { CameraController } from '../camera/camera-controller';
import { getFramingPose, OVERVIEW_FRAMING } from '../camera/framing';
import { getUncoveredRect, NO_INSETS } from '../camera/viewport';
import { getVisibleGroups, type VisibleGroups } from '../picking/pick-groups';
import { NORMAL_RENDER_STATE } from '../scene-render-state';
import type { SceneLabel } from './scene-label';
import { useLabels } from './use-labels';

const VIEWPORT = { width: 390, height: 844, insets: NO_INSETS };
const model = readStationModel();

async function renderTransformerLabel(kind: SceneLabel['kind']) {
  const { manifest } = await model;
  const labels = [{ id: 'transformer', tag: 'T1', text: 'Transformer', kind }];
  const camera = new CameraController({
    pose: getFramingPose(manifest, OVERVIEW_FRAMING, VIEWPORT),
    viewport: VIEWPORT,
  });
  const { result, rerender } = renderHook(
    (groups: VisibleGroups) => useLabels(labels, manifest, groups, camera, getUncoveredRect(VIEWPORT)),
    { initialProps: getVisibleGroups(manifest, NORMAL_RENDER_STATE) },
  );
  return {
    result,
    drawFrame(hiddenComponentIds: string[] = []) {
      rerender(getVisibleGroups(manifest, { ...NORMAL_RENDER_STATE, hiddenComponentIds }));
      act(() => result.current.updateLabels(false));
    },
  };
}

test('a pinned label mounts without waiting for a frame', async () => {
  const { result } = await renderTransformerLabel('pinned');
  expect(result.current.mountedLabels).toHaveLength(1);
});

test('a label mounts when its component is first shown', async () => {
  const { result, drawFrame } = await renderTransformerLabel('area');
  drawFrame(['power-transformer']);
  expect(result.current.mountedLabels).toHaveLength(0);
  drawFrame();
  expect(result.current.mountedLabels).toHaveLength(1);
});

test('the label of a hidden component loses its position but stays mounted', async () => {
  const { result, drawFrame } = await renderTransformerLabel('area');
  drawFrame();
  drawFrame(['power-transformer']);
  expect(result.current.labelPositions.get()).toEqual([]);
  expect(result.current.mountedLabels).toHaveLength(1);
});
