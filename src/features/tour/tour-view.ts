import type { StepView } from '@/features/lesson/lesson-scene';
import { OVERVIEW_FRAMING } from '@/features/scene/camera/framing';
import type { SceneLabel } from '@/features/scene/labels/scene-label';
import { NORMAL_RENDER_STATE } from '@/features/scene/scene-render-state';
import { computePowerFlow, NORMAL_FLOW, type PowerFlow } from '@/features/station/compute-power-flow';
import { normallyOpenTags } from '@/features/station/devices';

import type { TourStage } from './tour-schema';

export const ENDING_VIEW: StepView = {
  scene: { renderState: { ...NORMAL_RENDER_STATE, flow: NORMAL_FLOW }, framing: OVERVIEW_FRAMING, labels: [] },
  diagram: {},
};

/** Returns the normal flow as far as `endTags`. Unlike opening those devices, this keeps the pulses moving to them. */
export function getPartialFlow(endTags: readonly string[]): PowerFlow {
  const { energizedTags, directionByConnectionId } = computePowerFlow([...normallyOpenTags, ...endTags]);
  return {
    energizedTags,
    loadCarryingTags: new Set([...NORMAL_FLOW.loadCarryingTags].filter((tag) => energizedTags.has(tag))),
    directionByConnectionId: new Map(
      [...NORMAL_FLOW.directionByConnectionId].filter(([connectionId]) => directionByConnectionId.has(connectionId)),
    ),
  };
}

export function getStageView({ highlights, flowEndTags, cameraPreset }: TourStage): StepView {
  const highlightedTags = highlights.map(({ tag }) => tag);
  const labels = highlights.flatMap(({ tag, label }): SceneLabel[] =>
    label === undefined ? [] : [{ id: tag, tag, text: label, kind: 'pinned' }],
  );
  return {
    scene: {
      renderState: { ...NORMAL_RENDER_STATE, highlightedTags, flow: getPartialFlow(flowEndTags) },
      framing: cameraPreset,
      labels,
    },
    diagram: { highlightedTags, framedTags: highlightedTags },
  };
}
