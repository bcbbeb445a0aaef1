import { groupBy } from '@/utils/group-by';

import connectionRecords from './content/connections.json';
import { getDevice, type VoltageKv } from './devices';

/** A three-phase conductor between two devices. Its orientation is only the reference for a flow direction. */
export interface Connection {
  id: string;
  fromTag: string;
  toTag: string;
  voltageKv: VoltageKv;
}

export function getConnectionId(fromTag: string, toTag: string): string {
  return `${fromTag}>${toTag}`;
}

function getVoltageKv(tag: string): VoltageKv {
  const { voltageKv } = getDevice(tag);
  if (voltageKv === undefined) throw new Error(`Connected device "${tag}" has no voltageKv`);
  return voltageKv;
}

export const connections: readonly Connection[] = connectionRecords.map(([fromTag, toTag]) => ({
  id: getConnectionId(fromTag, toTag),
  fromTag,
  toTag,
  // A transformer records its primary voltage, so the lower end identifies the winding.
  voltageKv: Math.min(getVoltageKv(fromTag), getVoltageKv(toTag)) as VoltageKv,
}));

const neighborsByTag = groupBy(
  connections.flatMap(({ fromTag, toTag }) => [
    { tag: fromTag, neighborTag: toTag },
    { tag: toTag, neighborTag: fromTag },
  ]),
  ({ tag }) => tag,
);

export function getNeighborTags(tag: string): string[] {
  return (neighborsByTag.get(tag) ?? []).map(({ neighborTag }) => neighborTag);
}
