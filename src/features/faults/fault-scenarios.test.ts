import { devices, findDevice, getDevice } from '@/features/station/devices';

import { applyEvent, EVENT_DEFINITIONS, getStepEvents } from './fault-events';
import { imagesByScenarioId } from './fault-images';
import { faultScenarios, getFaultScenario } from './fault-scenarios';
import { faultScenarioSchema } from './fault-schema';
import { getFaultRenderState, getSwitchingState, NORMAL_SWITCHING_STATE } from './fault-state';
import { getFeederService } from './feeder-service';

const ELEMENT_ROLES = ['line', 'bus', 'transformer', 'feeder', 'shunt'];
const elementTags = devices.filter(({ role = '' }) => ELEMENT_ROLES.includes(role)).map(({ tag }) => tag);

describe.each([
  {
    id: 'line-fault',
    clearingTimeMs: 70,
    trippedTags: ['52-L1', 'REMOTE-L1'],
    deEnergizedTags: ['L1'],
    feederCount: 4,
  },
  {
    id: 'bus-fault',
    clearingTimeMs: 75,
    trippedTags: ['52-L1', '52-BT', '52-T1'],
    deEnergizedTags: ['BUS-A', 'T1', 'BUS-1', 'F1', 'F1-LOAD', 'F2', 'CAP-1'],
    feederCount: 2,
  },
  {
    id: 'transformer-fault',
    clearingTimeMs: 85,
    trippedTags: ['52-T1', '52-M1'],
    deEnergizedTags: ['T1', 'BUS-1', 'F1', 'F1-LOAD', 'F2', 'CAP-1'],
    feederCount: 2,
  },
  {
    id: 'breaker-failure',
    clearingTimeMs: 200,
    trippedTags: ['REMOTE-L2', '52-BT', '52-T2'],
    deEnergizedTags: ['L2', 'BUS-B', 'T2', 'BUS-2', 'F3', 'F4', 'RX-1'],
    feederCount: 2,
  },
  {
    id: 'feeder-fault',
    clearingTimeMs: 13_080,
    trippedTags: ['REC-1', 'REC-1', 'REC-1'],
    deEnergizedTags: ['F1-LOAD'],
    feederCount: 4,
  },
  { id: 'cable-fault', clearingTimeMs: 75, trippedTags: ['52-F4'], deEnergizedTags: ['F4'], feederCount: 3 },
  { id: 'capacitor-fault', clearingTimeMs: 550, trippedTags: ['52-C1'], deEnergizedTags: ['CAP-1'], feederCount: 4 },
])('clearing $id', ({ id, ...expected }) => {
  const scenario = getFaultScenario(id);
  const clearingIndex = scenario.steps.findLastIndex(({ trippedIds }) => trippedIds.length > 0);
  const { flow } = getFaultRenderState(scenario, clearingIndex);

  test('trips the expected breakers in the expected time', () => {
    expect(scenario.steps.flatMap(({ trippedIds }) => trippedIds)).toEqual(expected.trippedTags);
    expect(scenario.steps[clearingIndex].timeMs).toBe(expected.clearingTimeMs);
  });

  test('needs the last trip', () => {
    expect(getFaultRenderState(scenario, clearingIndex - 1).flow.energizedTags).toContain(scenario.faultedTag);
  });

  test('de-energizes exactly the expected elements', () => {
    expect(new Set(elementTags.filter((tag) => !flow.energizedTags.has(tag)))).toEqual(
      new Set(expected.deEnergizedTags),
    );
  });

  test(`leaves ${expected.feederCount} of 4 feeders in service`, () => {
    expect(getFeederService(flow)).toMatchObject({ inServiceCount: expected.feederCount, feederCount: 4 });
  });
});

describe.each(faultScenarios)('$id', (scenario) => {
  const { steps } = scenario;

  test('matches the schema', () => {
    expect(faultScenarioSchema.parse(scenario)).toEqual(scenario);
  });

  test('has a picture', () => {
    expect(imagesByScenarioId).toHaveProperty([scenario.id]);
  });

  test('starts with a fault on its faulted device', () => {
    expect(getSwitchingState(scenario, 0).faultedTags).toEqual([scenario.faultedTag]);
    expect(getDevice(scenario.faultedTag).componentId).toBe(scenario.faultedComponentId);
  });

  test('reaches the six stages in order', () => {
    const stages = [...new Set(steps.map(({ stage }) => stage))];
    expect(stages).toEqual(['inception', 'pickup', 'trip', 'breaker-open', 'isolation', 'restoration']);
  });

  test('numbers its steps consecutively', () => {
    expect(steps.map(({ order }) => order)).toEqual(steps.map((_, index) => index + 1));
  });

  test('lists its steps in order of time', () => {
    expect(steps.slice(1).filter((step, index) => step.timeMs <= steps[index].timeMs)).toEqual([]);
  });

  test('names only devices of the station', () => {
    const tags = steps.flatMap((step) => [
      ...[...getStepEvents(step), ...step.relays].map(({ tag }) => tag),
      ...step.highlightedTags,
      ...step.cameraPreset.tags,
    ]);
    expect(tags.filter((tag) => !findDevice(tag))).toEqual([]);
  });

  test('has no action that repeats the state of its device', () => {
    let state = NORMAL_SWITCHING_STATE;
    for (const event of steps.flatMap(getStepEvents)) {
      const { field, isAdded } = EVENT_DEFINITIONS[event.type];
      expect({ ...event, isListed: state[field].includes(event.tag) }).toEqual({ ...event, isListed: !isAdded });
      state = applyEvent(state, event);
    }
  });

  test('ends with all load supplied', () => {
    expect(getFeederService(getFaultRenderState(scenario, steps.length - 1).flow).outageTags).toEqual([]);
  });
});

test.each(['line-fault', 'feeder-fault', 'cable-fault', 'capacitor-fault'])('%s ends in the normal state', (id) => {
  const scenario = getFaultScenario(id);
  expect(getSwitchingState(scenario, scenario.steps.length - 1)).toEqual(NORMAL_SWITCHING_STATE);
});

test.each([
  ['bus-fault', ['86B-A']],
  ['transformer-fault', ['86T-T1']],
  ['breaker-failure', []],
])('%s ends with the lockouts %j tripped', (id, expectedTags) => {
  const scenario = getFaultScenario(id);
  expect(getSwitchingState(scenario, scenario.steps.length - 1).trippedLockoutTags).toEqual(expectedTags);
});

test('an open recloser reports its section as the outage', () => {
  const { flow } = getFaultRenderState(getFaultScenario('feeder-fault'), 3);
  expect(getFeederService(flow).outageTags).toEqual(['F1-LOAD']);
});
