import { createLookup } from '@/utils/create-lookup';
import { groupBy } from '@/utils/group-by';

import deviceRecords from './content/devices.json';

export const STATION_NAME = 'Cedar Ridge';
export const SYSTEM_FREQUENCY_HZ = 60;
export const HIGH_VOLTAGE_KV = 230;
export const MEDIUM_VOLTAGE_KV = 34.5;

export type VoltageKv = typeof HIGH_VOLTAGE_KV | typeof MEDIUM_VOLTAGE_KV;

/**
 * A device's function in the primary circuit. `shunt` is a capacitor bank or reactor, `service` is a station service
 * transformer, and `tap` is attached to a conductor without drawing load (arrester, voltage transformer, line trap).
 */
export type DeviceRole =
  | 'source'
  | 'line'
  | 'bus'
  | 'transformer'
  | 'feeder'
  | 'shunt'
  | 'service'
  | 'tap'
  | 'breaker'
  | 'switch'
  | 'grounding-switch';

/** One physical unit of a component. A three-phase set is one device, and `quantity` counts its pieces. */
export interface Device {
  tag: string;
  componentId: string;
  name: string;
  rating: string;
  quantity: number;
  /** Absent outside the primary circuit. */
  role?: DeviceRole;
  /** Nominal voltage, or a transformer's primary voltage. Absent outside the primary circuit. */
  voltageKv?: VoltageKv;
  isNormallyOpen?: boolean;
  /** Part of the topology, but absent from the 3D model and the schedule. */
  isOffSite?: boolean;
}

export const devices = deviceRecords as readonly Device[];

export const onSiteDevices: readonly Device[] = devices.filter((device) => !device.isOffSite);

export const normallyOpenTags: readonly string[] = devices
  .filter((device) => device.isNormallyOpen)
  .map((device) => device.tag);

export const { find: findDevice, get: getDevice } = createLookup(devices, (device) => device.tag, 'device tag');

const devicesByComponentId = groupBy(onSiteDevices, (device) => device.componentId);

/** Returns the on-site devices of a component. */
export function getComponentDevices(componentId: string): readonly Device[] {
  return devicesByComponentId.get(componentId) ?? [];
}
