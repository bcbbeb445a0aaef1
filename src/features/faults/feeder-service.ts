import { computePowerFlow, type PowerFlow } from '@/features/station/compute-power-flow';
import { devices, getComponentDevices } from '@/features/station/devices';

const sectionTags = devices.filter(({ role }) => role === 'feeder').map(({ tag }) => tag);
const flowUpToReclosers = computePowerFlow(getComponentDevices('recloser').map(({ tag }) => tag));
/** The sections that leave the station. One beyond a recloser is part of a feeder, and is not counted as another. */
const feederTags = sectionTags.filter((tag) => flowUpToReclosers.energizedTags.has(tag));

export interface FeederService {
  feederCount: number;
  inServiceCount: number;
  /** The de-energized feeders or, when all are energized, the de-energized sections beyond their reclosers. */
  outageTags: string[];
}

export function getFeederService({ energizedTags }: PowerFlow): FeederService {
  const deEnergizedSectionTags = sectionTags.filter((tag) => !energizedTags.has(tag));
  const deEnergizedFeederTags = deEnergizedSectionTags.filter((tag) => feederTags.includes(tag));
  return {
    feederCount: feederTags.length,
    inServiceCount: feederTags.length - deEnergizedFeederTags.length,
    outageTags: deEnergizedFeederTags.length > 0 ? deEnergizedFeederTags : deEnergizedSectionTags,
  };
}
