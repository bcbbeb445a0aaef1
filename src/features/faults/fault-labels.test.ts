import { getPositionedLabelIds, PHONE_SIZE_NAMES } from '@test/lesson-labels';
import { readStationModel } from '@test/station-model';

import { getEventKey, getStepEvents } from './fault-events';
import { getFaultLabels } from './fault-labels';
import { faultScenarios, getFaultScenario } from './fault-scenarios';
import { getFaultView } from './fault-view';

function getLabelTexts(scenarioId: string, stepOrder: number) {
  return getFaultLabels(getFaultScenario(scenarioId), stepOrder - 1).map(({ tagText = '', text }) =>
    `${tagText} ${text}`.trim(),
  );
}

test('breakers are labeled closed at the trip and open one step later', () => {
  expect(getLabelTexts('bus-fault', 3)).toEqual([
    '86B-A tripped',
    '52-L1 closed',
    '52-BT closed',
    '52-T1 closed',
    'BUS-A fault',
  ]);
  expect(getLabelTexts('bus-fault', 4)).toEqual([
    '52-L1 open',
    '52-BT open',
    '52-T1 open',
    '86B-A tripped',
    'BUS-A fault',
  ]);
});

test('grounds stay labeled until they are removed', () => {
  const groundedOrders = [5, 6, 7, 8, 9, 10].filter((order) =>
    getLabelTexts('cable-fault', order).includes('F4 grounded'),
  );
  expect(groundedOrders).toEqual([6, 7, 8]);
});

test('a device that an earlier step returned to normal has no label', () => {
  expect(getLabelTexts('feeder-fault', 14)).toEqual(['REC-1 reclosing on']);
});

test('an earlier trip keeps its label in a crowded step only on a tablet', () => {
  const tripLabel = expect.objectContaining({ tag: '52-T1', text: 'open' });
  const scenario = getFaultScenario('bus-fault');

  expect(getFaultLabels(scenario, 5, true)).toContainEqual(tripLabel);
  expect(getFaultLabels(scenario, 5, false)).not.toContainEqual(tripLabel);
});

test('the label of an off-site breaker points at its line', () => {
  expect(getFaultLabels(getFaultScenario('line-fault'), 3)).toContainEqual(
    expect.objectContaining({ tag: 'L1', tagText: 'REMOTE-L1', text: 'open (far end)' }),
  );
});

test.each(PHONE_SIZE_NAMES)('the label of every event is in view at its step at size %s', async (sizeName) => {
  const { manifest } = await readStationModel();
  const missingLabels = faultScenarios.flatMap((scenario) =>
    scenario.steps.flatMap((step, stepIndex) => {
      const { scene } = getFaultView(scenario, stepIndex, false);
      const labelIds = getPositionedLabelIds(manifest, scene, { sizeName, hasControls: true });
      const missingIds = getStepEvents(step)
        .map(getEventKey)
        .filter((id) => !labelIds.includes(id));
      return missingIds.map((id) => `${scenario.id} step ${step.order}: ${id}`);
    }),
  );
  expect(missingLabels).toEqual([]);
});
