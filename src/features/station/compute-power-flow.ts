import { connections, getConnectionId, getNeighborTags } from './connections';
import { devices, getDevice, normallyOpenTags, type DeviceRole } from './devices';

/** 1 runs from a connection's `fromTag` to its `toTag`, -1 runs the other way, and 0 is energized without load. */
export type FlowDirection = 1 | -1 | 0;

export interface PowerFlow {
  /** Closed devices and conductors with a path to a source. An open device is never listed. */
  energizedTags: ReadonlySet<string>;
  /** Energized devices on a path from a source to a load. */
  loadCarryingTags: ReadonlySet<string>;
  /** Has an entry for every energized connection, including one that ends at an open device. */
  directionByConnectionId: ReadonlyMap<string, FlowDirection>;
}

const LOAD_ROLES: readonly (DeviceRole | undefined)[] = ['feeder', 'shunt', 'service'];

const sourceTags = devices.filter((device) => device.role === 'source').map((device) => device.tag);

/**
 * Traces every path from a source through closed devices. `openDeviceTags` is the complete set of open devices,
 * including the normally open ones.
 *
 * This is a connectivity result, not a load-flow study. Where paths cross a connection in both directions, as at the
 * 230 kV tie with both lines in service, the direction that reaches more loads wins, and then the forward one.
 */
export function computePowerFlow(openDeviceTags: Iterable<string>): PowerFlow {
  const openTags = new Set(openDeviceTags);
  const energizedTags = new Set<string>();
  const loadCarryingTags = new Set<string>();
  const loadCountByEdge = new Map<string, number>();
  const pathTags = new Set<string>();

  function getEdgeLoadCount(fromTag: string, toTag: string): number {
    return loadCountByEdge.get(getConnectionId(fromTag, toTag)) ?? 0;
  }

  /** Returns the number of loads reached through `tag`. */
  function visitDevice(tag: string): number {
    if (openTags.has(tag) || pathTags.has(tag)) return 0;
    energizedTags.add(tag);
    pathTags.add(tag);
    let loadCount = LOAD_ROLES.includes(getDevice(tag).role) ? 1 : 0;
    for (const neighborTag of getNeighborTags(tag)) {
      const branchLoadCount = visitDevice(neighborTag);
      loadCountByEdge.set(getConnectionId(tag, neighborTag), getEdgeLoadCount(tag, neighborTag) + branchLoadCount);
      loadCount += branchLoadCount;
    }
    pathTags.delete(tag);
    if (loadCount > 0) loadCarryingTags.add(tag);
    return loadCount;
  }

  function getDirection(fromTag: string, toTag: string): FlowDirection {
    const forwardLoadCount = getEdgeLoadCount(fromTag, toTag);
    const reverseLoadCount = getEdgeLoadCount(toTag, fromTag);
    if (forwardLoadCount + reverseLoadCount === 0) return 0;
    return forwardLoadCount >= reverseLoadCount ? 1 : -1;
  }

  sourceTags.forEach(visitDevice);

  const directionByConnectionId = new Map(
    connections
      .filter(({ fromTag, toTag }) => energizedTags.has(fromTag) || energizedTags.has(toTag))
      .map(({ id, fromTag, toTag }) => [id, getDirection(fromTag, toTag)]),
  );
  return { energizedTags, loadCarryingTags, directionByConnectionId };
}

export const NORMAL_FLOW = computePowerFlow(normallyOpenTags);
