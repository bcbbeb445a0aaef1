import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { illustrations } from '@/features/gallery/illustrations';
import { findDevice } from '@/features/station/devices';

import { createStation } from '../model/create-station';
import { projectCallouts } from './annotated-render';
import { FIGURE_SIZE } from './figure';
import { drawingsById, rendersById } from './figures';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/gallery');
/** Matches T1, BUS-A and 52-L1, but not a bare device number such as 87B. */
const DEVICE_TAG_PATTERN = /^([A-Z]\d|[A-Z\d]+-[A-Z\d]+)$/;

const { placements } = createStation();

function getFigure(id) {
  return drawingsById[id] ?? { artwork: '', callouts: projectCallouts(rendersById[id], placements) };
}

function getPrintedTexts(artwork) {
  return [...artwork.matchAll(/<text .*?<\/text>/g)].map(([element]) => element.replace(/(<.*?>)+/g, ' ').trim());
}

describe.each(illustrations)('$id', ({ id, parts }) => {
  const { artwork, callouts } = getFigure(id);

  test('labels the parts that its caption panel lists, and no others', () => {
    const partLabels = parts.map(({ label }) => label);
    const calloutLabels = callouts.map(({ label }) => label.replaceAll('\n', ' '));
    const artworkLabels = getPrintedTexts(artwork).filter((text) => partLabels.includes(text));

    expect(new Set([...calloutLabels, ...artworkLabels])).toEqual(new Set(partLabels));
  });
});

test('every leader line ends inside its picture', () => {
  const outsideCallouts = illustrations
    .flatMap(({ id }) => getFigure(id).callouts)
    .filter(({ target }) => target.some((coordinate) => coordinate < 0 || coordinate > FIGURE_SIZE));

  expect(outsideCallouts).toEqual([]);
});

test('a leader line follows its device when the device moves', () => {
  const raisedPlacements = placements.map(({ position: [x, y, z], ...rest }) => ({ ...rest, position: [x, y + 1, z] }));

  const [{ target }] = projectCallouts(rendersById.breaker, placements);
  const [{ target: raisedTarget }] = projectCallouts(rendersById.breaker, raisedPlacements);

  expect(raisedTarget[1]).toBeLessThan(target[1]);
});

test('the protection zones name only devices of the station', () => {
  const tags = getPrintedTexts(drawingsById['protection-zones'].artwork).filter((text) =>
    DEVICE_TAG_PATTERN.test(text),
  );

  expect(tags).toContain('52-BT');
  expect(tags.filter((tag) => !findDevice(tag))).toEqual([]);
});

test('the built pictures total less than 2.5 MB', () => {
  const fileSizes = readdirSync(ASSET_DIRECTORY).map((name) => statSync(path.join(ASSET_DIRECTORY, name)).size);

  expect(fileSizes.reduce((sum, size) => sum + size)).toBeLessThan(2_500_000);
});
