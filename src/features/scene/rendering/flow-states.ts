import type { FlowDirection, PowerFlow } from '@/features/station/compute-power-flow';
import { getConnectionId, getNeighborTags } from '@/features/station/connections';
import { getDevice, HIGH_VOLTAGE_KV } from '@/features/station/devices';

import type { FlowStretch } from '../model/model-format';
import type { SceneRenderState } from '../scene-render-state';

type RunStretch = Extract<FlowStretch, { kind: 'run' }>;

/** Counts the connections to `neighborTags` that feed `tag`, and those that draw from it. */
function countFlows(
  flow: PowerFlow,
  tag: string,
  neighborTags: readonly string[],
): { inflowCount: number; outflowCount: number } {
  const inflows = neighborTags.map(
    (neighborTag) =>
      flow.directionByConnectionId.get(getConnectionId(neighborTag, tag)) ??
      -(flow.directionByConnectionId.get(getConnectionId(tag, neighborTag)) ?? 0),
  );
  return {
    inflowCount: inflows.filter((inflow) => inflow > 0).length,
    outflowCount: inflows.filter((inflow) => inflow < 0).length,
  };
}

function getRunDirection({ ownerTag, precedingTags, followingTags }: RunStretch, flow: PowerFlow): FlowDirection {
  if (!flow.loadCarryingTags.has(ownerTag)) return 0;
  const preceding = countFlows(flow, ownerTag, precedingTags);
  const following = countFlows(flow, ownerTag, followingTags);
  // With nothing drawing from it, the run is a feeder or the end of a partial flow, and pulses leave its supply.
  const isLoad = preceding.outflowCount + following.outflowCount === 0;
  const forwardPathCount = preceding.inflowCount * (isLoad ? 1 : following.outflowCount);
  const reversePathCount = following.inflowCount * (isLoad ? 1 : preceding.outflowCount);
  if (forwardPathCount + reversePathCount === 0) return 0;
  return forwardPathCount >= reversePathCount ? 1 : -1;
}

/** Returns the direction of the pulses along `stretch`, or null while it is de-energized. */
export function getStretchDirection(stretch: FlowStretch, flow: PowerFlow): FlowDirection | null {
  if (stretch.kind === 'jumper')
    return flow.directionByConnectionId.get(getConnectionId(stretch.fromTag, stretch.toTag)) ?? null;
  return flow.energizedTags.has(stretch.ownerTag) ? getRunDirection(stretch, flow) : null;
}

/** Returns the faulted devices that a source still feeds. */
export function getArcingTags({ faultedTags, flow }: SceneRenderState): string[] {
  return faultedTags.filter((tag) => flow?.energizedTags.has(tag));
}

/** Extends each arcing device through its closed disconnect switches, so that the glow ends at the breakers. */
function getFaultZoneTags(state: SceneRenderState): string[] {
  return getArcingTags(state).flatMap((tag) => [
    tag,
    ...getNeighborTags(tag).filter(
      (neighborTag) => getDevice(neighborTag).role === 'switch' && state.flow?.energizedTags.has(neighborTag),
    ),
  ]);
}

/** Returns four values per stretch: 1 if drawn, its direction, 1 at high voltage, and 1 within a fault's zone. */
export function getFlowStates(stretches: readonly FlowStretch[], state: SceneRenderState): Float32Array {
  const states = new Float32Array(4 * stretches.length);
  const { flow, hiddenComponentIds } = state;
  if (!flow) return states;
  const faultZoneTags = getFaultZoneTags(state);
  stretches.forEach((stretch, index) => {
    const direction = getStretchDirection(stretch, flow);
    if (direction === null || hiddenComponentIds.includes(getDevice(stretch.ownerTag).componentId)) return;
    const endTags = stretch.kind === 'jumper' ? [stretch.fromTag, stretch.toTag] : [stretch.ownerTag];
    const isFaulted = endTags.some((tag) => faultZoneTags.includes(tag));
    states.set([1, direction, Number(stretch.voltageKv === HIGH_VOLTAGE_KV), Number(isFaulted)], 4 * index);
  });
  return states;
}
