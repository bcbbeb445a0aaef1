import { millisecondsInMinute, millisecondsInSecond, minutesInHour } from 'date-fns/constants';

import { SYSTEM_FREQUENCY_HZ } from '@/features/station/devices';
import { formatNumber } from '@/utils/format-number';

/** Formats a time since inception in the unit that suits it: "25 ms", "2.08 s", "40 min", "1 h 15 min". */
export function formatEventTime(timeMs: number): string {
  if (timeMs < millisecondsInSecond) return `${timeMs} ms`;
  if (timeMs < millisecondsInMinute) return `${formatNumber(timeMs / millisecondsInSecond, 3)} s`;
  const totalMinutes = Math.round(timeMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a time under one second in power-frequency cycles, as in "1.5 cycles". Longer times give undefined. */
export function formatCycles(timeMs: number): string | undefined {
  if (timeMs >= millisecondsInSecond) return undefined;
  const cycleCount = formatNumber((timeMs * SYSTEM_FREQUENCY_HZ) / millisecondsInSecond, 2);
  return `${cycleCount} ${cycleCount === '1' ? 'cycle' : 'cycles'}`;
}
