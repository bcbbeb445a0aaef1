import { colors, hues } from '@/components/theme';
import { getDevice, HIGH_VOLTAGE_KV, type VoltageKv } from '@/features/station/devices';

import type { DeviceStatus } from '../diagram-state';

export const STATUS_COLORS = {
  faulted: colors.fault,
  failed: colors.fault,
  open: colors.deviceOpen,
  'de-energized': colors.textTertiary,
  secondary: hues.violet,
} as const;

export function getVoltageColor(voltageKv: VoltageKv | undefined): string {
  return voltageKv === HIGH_VOLTAGE_KV ? colors.highVoltage : colors.mediumVoltage;
}

export function getDeviceColor(tag: string, status: DeviceStatus): string {
  return status === 'energized' ? getVoltageColor(getDevice(tag).voltageKv) : STATUS_COLORS[status];
}
