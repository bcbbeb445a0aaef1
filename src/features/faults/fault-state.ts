import { NORMAL_RENDER_STATE, type SceneRenderState } from '@/features/scene/scene-render-state';
import { computePowerFlow, type PowerFlow } from '@/features/station/compute-power-flow';
import { normallyOpenTags } from '@/features/station/devices';

import {
  applyEvent,
  EVENT_DEFINITIONS,
  getEventKey,
  getStepEvents,
  type FaultEvent,
  type SwitchingState,
} from './fault-events';
import type { FaultScenario } from './fault-schema';

export const NORMAL_SWITCHING_STATE: SwitchingState = {
  openTags: normallyOpenTags,
  faultedTags: [],
  failedBreakerTags: [],
  trippedLockoutTags: [],
  groundedTags: [],
  blockedRecloserTags: [],
};

/** Returns the events from inception to the end of the step at `stepIndex`. */
function getElapsedEvents({ steps }: FaultScenario, stepIndex: number): FaultEvent[] {
  return steps.slice(0, stepIndex + 1).flatMap(getStepEvents);
}

export function getSwitchingState(scenario: FaultScenario, stepIndex: number): SwitchingState {
  return getElapsedEvents(scenario, stepIndex).reduce(applyEvent, NORMAL_SWITCHING_STATE);
}

/** Returns the events of earlier steps that still hold a device out of its normal state, latest first. */
export function getStandingEvents(scenario: FaultScenario, stepIndex: number): FaultEvent[] {
  const state = getSwitchingState(scenario, stepIndex);
  const eventsByKey = new Map<string, FaultEvent>();
  for (const event of getElapsedEvents(scenario, stepIndex - 1)) eventsByKey.set(getEventKey(event), event);
  for (const event of getStepEvents(scenario.steps[stepIndex])) eventsByKey.delete(getEventKey(event));
  return [...eventsByKey.values()].reverse().filter(({ type, tag }) => {
    const { field } = EVENT_DEFINITIONS[type];
    return state[field].includes(tag) !== NORMAL_SWITCHING_STATE[field].includes(tag);
  });
}

export function getFaultRenderState(
  scenario: FaultScenario,
  stepIndex: number,
): SceneRenderState & { flow: PowerFlow } {
  const { openTags, faultedTags, failedBreakerTags } = getSwitchingState(scenario, stepIndex);
  return {
    ...NORMAL_RENDER_STATE,
    highlightedTags: scenario.steps[stepIndex].highlightedTags,
    // The scene draws the arc on the first of these.
    faultedTags: [...faultedTags, ...failedBreakerTags],
    openTags,
    flow: computePowerFlow(openTags),
  };
}
