import type { StepView } from '@/features/lesson/lesson-scene';

import { getStepEvents } from './fault-events';
import { getFaultLabels } from './fault-labels';
import type { FaultScenario } from './fault-schema';
import { getFaultRenderState, getSwitchingState } from './fault-state';

/** On a tablet, the diagram stays fitted instead of zooming to the devices of the step. */
export function getFaultView(scenario: FaultScenario, stepIndex: number, isTablet: boolean): StepView {
  const step = scenario.steps[stepIndex];
  const renderState = getFaultRenderState(scenario, stepIndex);
  const changedTags = getStepEvents(step).map(({ tag }) => tag);
  const operatingRelayTags = step.relays.filter(({ status }) => status === 'operates').map(({ tag }) => tag);
  return {
    scene: { renderState, framing: step.cameraPreset, labels: getFaultLabels(scenario, stepIndex, isTablet) },
    diagram: {
      openTags: renderState.openTags,
      faultedTags: renderState.faultedTags,
      failedBreakerTags: getSwitchingState(scenario, stepIndex).failedBreakerTags,
      highlightedTags: [...step.highlightedTags, ...changedTags, ...operatingRelayTags],
      framedTags: isTablet ? undefined : [...step.cameraPreset.tags, ...changedTags, ...operatingRelayTags],
    },
  };
}
