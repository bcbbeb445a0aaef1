import { components } from '@/features/catalog/components';
import { getComponentDevices } from '@/features/station/devices';
import { readStationModel } from '@test/station-model';

import { getFramingPose, OVERVIEW_FRAMING } from '../camera/framing';
import { createProjection, projectPoint } from '../camera/projection';
import { getUncoveredRect, NO_INSETS } from '../camera/viewport';
import { NORMAL_RENDER_STATE } from '../scene-render-state';
import { pickDevice } from './pick-device';
import { getVisibleGroups } from './pick-groups';

const PHONE_WITH_CARD = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 440, left: 0 } };
const TAP_FRACTIONS = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
const model = readStationModel();

/** Returns the tags that a grid of taps picks in the located view of `tag`. */
async function pickTagsInLocatedView(tag: string) {
  const { manifest } = await model;
  const pose = getFramingPose(manifest, { tags: [tag] }, PHONE_WITH_CARD);
  const groups = getVisibleGroups(manifest, { ...NORMAL_RENDER_STATE, highlightedTags: [tag] });
  const { x, y, width, height } = getUncoveredRect(PHONE_WITH_CARD);
  const tapPoints = TAP_FRACTIONS.flatMap((row) =>
    TAP_FRACTIONS.map((column) => ({ x: x + width * column, y: y + height * row })),
  );
  return new Set(
    tapPoints.map((point) => pickDevice(manifest, groups, { pose, viewport: PHONE_WITH_CARD }, point)?.tag),
  );
}

describe.each(components)('$name', ({ id }) => {
  test.each(getComponentDevices(id))('$tag can be picked from its located view', async ({ tag }) => {
    expect(await pickTagsInLocatedView(tag)).toContain(tag);
  });
});

test.each(['T1', 'BSH-T1', 'LTC-T1'])('at the overview, a tap on %s picks the transformer', async (tag) => {
  const { manifest } = await model;
  const viewport = { ...PHONE_WITH_CARD, insets: NO_INSETS };
  const pose = getFramingPose(manifest, OVERVIEW_FRAMING, viewport);
  const tapPoint = projectPoint(createProjection(pose, viewport), manifest.devicesByTag[tag].anchor);
  const groups = getVisibleGroups(manifest, NORMAL_RENDER_STATE);
  expect(pickDevice(manifest, groups, { pose, viewport }, tapPoint)?.tag).toBe('T1');
});
