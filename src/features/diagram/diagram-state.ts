import { computePowerFlow, type PowerFlow } from '@/features/station/compute-power-flow';
import { getDevice, normallyOpenTags } from '@/features/station/devices';

export interface DiagramTags {
  /** The complete set of open devices. Defaults to the normally open ones. */
  openTags?: readonly string[];
  faultedTags?: readonly string[];
  /** The breakers among `faultedTags` that failed to open. */
  failedBreakerTags?: readonly string[];
  /** Outlined, and labeled at every zoom scale that leaves room. */
  highlightedTags?: readonly string[];
}

export interface DiagramState extends Required<DiagramTags> {
  flow: PowerFlow;
}

/** `secondary` is a device outside the primary circuit: a CT or a relay. */
export type DeviceStatus = 'failed' | 'faulted' | 'open' | 'energized' | 'de-energized' | 'secondary';

export function createDiagramState({
  openTags = normallyOpenTags,
  faultedTags = [],
  failedBreakerTags = [],
  highlightedTags = [],
}: DiagramTags = {}): DiagramState {
  return { openTags, faultedTags, failedBreakerTags, highlightedTags, flow: computePowerFlow(openTags) };
}

export function getDeviceStatus(
  tag: string,
  { openTags, faultedTags, failedBreakerTags, flow }: DiagramState,
): DeviceStatus {
  if (faultedTags.includes(tag)) return failedBreakerTags.includes(tag) ? 'failed' : 'faulted';
  if (openTags.includes(tag)) return 'open';
  if (flow.energizedTags.has(tag)) return 'energized';
  return getDevice(tag).role ? 'de-energized' : 'secondary';
}

export function isOutlined(tag: string, { faultedTags, highlightedTags }: DiagramState): boolean {
  return faultedTags.includes(tag) || highlightedTags.includes(tag);
}

/** Returns the accessible name of a device, as in "52-MT, 34.5 kV tie breaker, open". */
export function describeDevice(tag: string, state: DiagramState): string {
  const status = getDeviceStatus(tag, state);
  return [tag, getDevice(tag).name, ...(status === 'secondary' ? [] : [status])].join(', ');
}
