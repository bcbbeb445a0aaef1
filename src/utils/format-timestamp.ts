import { format } from 'date-fns/format';

/** Formats an ISO 8601 time in the device's time zone, as in "Mar 4, 2026, 2:05 PM". */
export function formatTimestamp(timestamp: string): string {
  return format(new Date(timestamp), 'PPp');
}
