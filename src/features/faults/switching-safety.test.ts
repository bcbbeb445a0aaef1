import { BLOCKED_BREAKERS_BY_LOCKOUT, findSwitchingViolations } from '@test/switching-rules';

import { getStepEvents, type EventType } from './fault-events';
import { faultScenarios, getFaultScenario } from './fault-scenarios';
import { getSwitchingState } from './fault-state';

function parseEvents(text: string) {
  return text.split(', ').map((entry) => {
    const [type, tag] = entry.split(' ');
    return { type: type as EventType, tag };
  });
}

test.each(faultScenarios)('$id breaks no switching rule', ({ steps }) => {
  expect(findSwitchingViolations(steps.flatMap(getStepEvents))).toEqual([]);
});

test.each([
  ['open 89-F2B', '89-F2B opens under load'],
  ['open 52-F2, open 89-F2B, close 52-F2, close 89-F2B', '89-F2B picks up load'],
  ['open 52-F4, open 89-F4B, apply-grounds F4, close 89-F4B', '89-F4B closes while grounds are applied'],
  ['trip-lockout 86T-T1, trip 52-T1, close 52-T1', '52-T1 closes through a tripped lockout'],
  ['start-fault F4, trip 52-F4, close 52-F4', '52-F4 closes onto a fault'],
  ['trip REC-1, block-reclosing REC-1, reclose REC-1', 'REC-1 recloses while blocked'],
  ['open 52-C1, apply-grounds CAP-1', 'CAP-1 is grounded without visible isolation'],
])('the rules reject "%s"', (text, expectedViolation) => {
  expect(findSwitchingViolations(parseEvents(text))).toEqual([expectedViolation]);
});

test.each([
  ['bus-fault', '86B-A'],
  ['transformer-fault', '86T-T1'],
  ['breaker-failure', '86BF-L2'],
])('in %s, every breaker of %s is open one step after it trips', (scenarioId, lockoutTag) => {
  const scenario = getFaultScenario(scenarioId);
  const tripIndex = scenario.steps.findIndex((step) => getStepEvents(step).some(({ tag }) => tag === lockoutTag));
  const { openTags, trippedLockoutTags } = getSwitchingState(scenario, tripIndex + 1);
  expect(trippedLockoutTags).toEqual([lockoutTag]);
  expect(openTags).toEqual(expect.arrayContaining(BLOCKED_BREAKERS_BY_LOCKOUT[lockoutTag]));
});

test.each(['feeder-fault', 'cable-fault', 'capacitor-fault'])(
  'the repair in %s is made under grounds',
  (scenarioId) => {
    const scenario = getFaultScenario(scenarioId);
    const repairIndex = scenario.steps.findIndex(({ actions }) => actions.some(({ type }) => type === 'end-fault'));
    expect(getSwitchingState(scenario, repairIndex).groundedTags).toEqual([scenario.faultedTag]);
  },
);
