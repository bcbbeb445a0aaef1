import { NORMAL_FLOW } from '@/features/station/compute-power-flow';
import { findDevice, getDevice } from '@/features/station/devices';
import { getPositionedLabelIds, PHONE_SIZE_NAMES } from '@test/lesson-labels';
import { readStationModel } from '@test/station-model';

import { tourStageSchema } from './tour-schema';
import { tourStages } from './tour-stages';
import { getPartialFlow, getStageView } from './tour-view';

describe.each(tourStages)('$id', (stage) => {
  test('matches the schema', () => {
    expect(tourStageSchema.parse(stage)).toEqual(stage);
  });

  test('names only devices of the station', () => {
    expect([...stage.flowEndTags, ...stage.cameraPreset.tags].filter((tag) => !findDevice(tag))).toEqual([]);
  });

  test('links to the card of each highlighted device', () => {
    const highlightedIds = stage.highlights.map(({ tag }) => getDevice(tag).componentId);
    expect(new Set(stage.componentIds)).toEqual(new Set(highlightedIds));
  });

  test('gives a voltage and a current in its caption', () => {
    expect(stage.caption).toMatch(/\d k?V\b/);
    expect(stage.caption).toMatch(/\d k?A\b/);
  });
});

test('stages are numbered in order', () => {
  expect(tourStages.map(({ order }) => order)).toEqual(tourStages.map((_, index) => index + 1));
});

test.each([
  ['incoming-lines', 48, 230],
  ['transformer', 24, 230],
  ['transformer', 24, 34.5],
  ['voltage-support', 10.8, 34.5],
  ['voltage-support', 10, 34.5],
  ['feeders', 12, 34.5],
])('%s gives the current of %d MVA at %d kV', (stageId, powerMva, voltageKv) => {
  const expectedCurrentA = Math.round((1000 * powerMva) / (Math.sqrt(3) * voltageKv));
  expect(tourStages.find(({ id }) => id === stageId)?.caption).toContain(` ${expectedCurrentA} A`);
});

test('the flow reaches farther at each stage until the feeders complete it', () => {
  const feederIndex = tourStages.findIndex(({ id }) => id === 'feeders');
  const flows = tourStages.slice(0, feederIndex + 1).map(({ flowEndTags }) => getPartialFlow(flowEndTags));
  for (const [index, { energizedTags }] of flows.slice(1).entries()) {
    expect([...energizedTags]).toEqual(expect.arrayContaining([...flows[index].energizedTags]));
    expect(energizedTags.size).toBeGreaterThan(flows[index].energizedTags.size);
  }
  expect(flows[feederIndex]).toEqual(NORMAL_FLOW);
});

test('a partial flow keeps moving up to its end, and stops there', () => {
  const { directionByConnectionId } = getPartialFlow(['T1', 'T2']);
  expect(directionByConnectionId.get('52-T1>T1')).toBe(1);
  expect(directionByConnectionId.has('T1>89-M1A')).toBe(false);
});

test.each(PHONE_SIZE_NAMES)('every label of every stage is in view at size %s', async (sizeName) => {
  const { manifest } = await readStationModel();
  const missingLabels = tourStages.flatMap((stage) => {
    const { scene } = getStageView(stage);
    const labelIds = getPositionedLabelIds(manifest, scene, { sizeName, hasControls: false });
    return scene.labels.filter(({ id }) => !labelIds.includes(id)).map(({ id }) => `${stage.id}: ${id}`);
  });
  expect(missingLabels).toEqual([]);
});
