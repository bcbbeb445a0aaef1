import type { SceneLabel } from '@/features/scene/labels/scene-label';
import { getNeighborTags } from '@/features/station/connections';
import { getDevice } from '@/features/station/devices';

import { EVENT_DEFINITIONS, getEventKey, getStepEvents, type FaultEvent } from './fault-events';
import type { FaultScenario } from './fault-schema';
import { getStandingEvents, getSwitchingState } from './fault-state';

const MAX_PHONE_LABEL_COUNT = 4;

function createEventLabel(event: FaultEvent): SceneLabel {
  const { tag, type } = event;
  const { text, tone } = EVENT_DEFINITIONS[type];
  const label: SceneLabel = { id: getEventKey(event), tag, tagText: tag, text, tone, kind: 'pinned' };
  if (!getDevice(tag).isOffSite) return label;
  // An off-site device has no mesh, so its label points at the line or cable that leads to it.
  const [conductorTag] = getNeighborTags(tag).filter((neighborTag) => !getDevice(neighborTag).isOffSite);
  return { ...label, tag: conductorTag, text: `${text} (far end)` };
}

function createNameLabel(tag: string, openTags: readonly string[]): SceneLabel {
  const label: SceneLabel = { id: tag, tag, text: tag, kind: 'pinned' };
  if (getDevice(tag).role !== 'breaker') return label;
  return { ...label, tagText: tag, text: openTags.includes(tag) ? 'open' : 'closed' };
}

/** Earlier switching is labeled only on framed devices, because a label for each would cover a phone's view. */
function isStandingEventLabeled({ type, tag }: FaultEvent, framedTags: readonly string[]): boolean {
  if (type === 'open' || type === 'close') return framedTags.includes(tag);
  return type !== 'block-reclosing';
}

/**
 * Labels, in order of priority: what the step changes, what it highlights, and what earlier steps left abnormal. Where
 * they would crowd a phone, a breaker that tripped earlier shows its state by color alone.
 */
export function getFaultLabels(scenario: FaultScenario, stepIndex: number, isTablet = false): SceneLabel[] {
  const step = scenario.steps[stepIndex];
  const { openTags } = getSwitchingState(scenario, stepIndex);
  const stepEvents = getStepEvents(step);
  const standingEvents = getStandingEvents(scenario, stepIndex).filter((event) =>
    isStandingEventLabeled(event, step.cameraPreset.tags),
  );
  const eventTags = [...stepEvents, ...standingEvents].map(({ tag }) => tag);
  const stepLabels = [
    ...stepEvents.map(createEventLabel),
    ...step.highlightedTags.filter((tag) => !eventTags.includes(tag)).map((tag) => createNameLabel(tag, openTags)),
  ];
  const isCrowded = !isTablet && stepLabels.length + standingEvents.length > MAX_PHONE_LABEL_COUNT;
  const labeledEvents = standingEvents.filter(({ type }) => !isCrowded || type !== 'trip');
  return [...stepLabels, ...labeledEvents.map(createEventLabel)];
}
