import { computePowerFlow, NORMAL_FLOW } from '@/features/station/compute-power-flow';
import { normallyOpenTags } from '@/features/station/devices';
import { readStationModel } from '@test/station-model';

import { NORMAL_RENDER_STATE } from '../scene-render-state';
import { getArcingTags, getFlowStates, getStretchDirection } from './flow-states';

/** T2 supplies BUS-1 through the 34.5 kV tie. */
const transferredFlow = computePowerFlow(['57-L1', '57-L2', '52-M1']);

function createRun(ownerTag, precedingTags, followingTags) {
  return { kind: 'run', voltageKv: 34.5, ownerTag, precedingTags, followingTags };
}

function createJumper(fromTag, toTag) {
  return { kind: 'jumper', voltageKv: 230, ownerTag: toTag, fromTag, toTag };
}

function getStretchState(stretch, state) {
  const [isDrawn, direction, isHighVoltage, isFaulted] = getFlowStates([stretch], {
    ...NORMAL_RENDER_STATE,
    flow: NORMAL_FLOW,
    ...state,
  });
  return { isDrawn, direction, isHighVoltage, isFaulted };
}

test('a bus carries pulses away from its supply in both directions', () => {
  expect(getStretchDirection(createRun('BUS-1', ['89-F1A'], ['89-M1B', '89-F2A']), NORMAL_FLOW)).toBe(-1);
  expect(getStretchDirection(createRun('BUS-1', ['89-F1A', '89-M1B'], ['89-F2A']), NORMAL_FLOW)).toBe(1);
});

test('the end of a bus that leads only to the open tie has no pulses', () => {
  expect(getStretchDirection(createRun('BUS-1', ['89-M1B', '89-F1A'], ['89-MTA']), NORMAL_FLOW)).toBe(0);
});

test('a stretch reverses when the tie supplies its bus', () => {
  const stretch = createRun('BUS-1', ['89-M1B', '89-F1A'], ['89-F2A', '89-MTA']);
  expect(getStretchDirection(stretch, NORMAL_FLOW)).toBe(1);
  expect(getStretchDirection(stretch, transferredFlow)).toBe(-1);
});

test('the last device of a partial flow still carries pulses', () => {
  const tags = new Set(['L1']);
  const flow = { energizedTags: tags, loadCarryingTags: tags, directionByConnectionId: new Map([['REMOTE-L1>L1', 1]]) };
  expect(getStretchDirection(createRun('L1', ['REMOTE-L1'], ['89-L1A']), flow)).toBe(1);
  expect(getStretchDirection(createJumper('L1', '89-L1A'), flow)).toBeNull();
});

test('a hidden conductor has no flow, while its neighbor keeps it', () => {
  const state = { hiddenComponentIds: ['hv-circuit-breaker'] };
  expect(getStretchState(createJumper('89-L1A', '52-L1'), state).isDrawn).toBe(0);
  expect(getStretchState(createJumper('52-L1', '89-L1B'), state)).toEqual({
    isDrawn: 1,
    direction: 1,
    isHighVoltage: 1,
    isFaulted: 0,
  });
});

test('a fault colors the conductors up to the surrounding breakers', () => {
  const state = { faultedTags: ['BUS-A'] };
  expect(getStretchState(createJumper('52-L1', '89-L1B'), state).isFaulted).toBe(1);
  expect(getStretchState(createJumper('89-L1A', '52-L1'), state).isFaulted).toBe(0);
});

test('the arc ends when the fault is cleared', () => {
  const state = { ...NORMAL_RENDER_STATE, faultedTags: ['F4'] };
  expect(getArcingTags({ ...state, flow: NORMAL_FLOW })).toEqual(['F4']);
  expect(getArcingTags({ ...state, flow: computePowerFlow([...normallyOpenTags, '52-F4']) })).toEqual([]);
});

describe('in the committed model', () => {
  let runStretches;

  beforeAll(async () => {
    runStretches = (await readStationModel()).layout.flowStretches.filter(({ kind }) => kind === 'run');
  });

  function getDirections(tag, flow) {
    return runStretches.filter(({ ownerTag }) => ownerTag === tag).map((stretch) => getStretchDirection(stretch, flow));
  }

  test('every run that carries load has pulses', () => {
    const loadedTags = runStretches
      .map(({ ownerTag }) => ownerTag)
      .filter((tag) => NORMAL_FLOW.loadCarryingTags.has(tag));
    expect(loadedTags).toEqual(expect.arrayContaining(['L1', 'BUS-A', '89-T1A', 'BUS-2', 'F1-LOAD', 'F4']));
    expect(loadedTags.filter((tag) => !getDirections(tag, NORMAL_FLOW).some(Boolean))).toEqual([]);
  });

  test('nothing flows through the open 52-MT', () => {
    expect(new Set(getDirections('52-MT', NORMAL_FLOW))).toEqual(new Set([null]));
  });

  test('flow runs backward through 52-MT after a transfer', () => {
    expect(getDirections('52-MT', transferredFlow)).toContain(-1);
  });
});
