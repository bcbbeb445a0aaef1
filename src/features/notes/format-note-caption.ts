import { formatTimestamp } from '@/utils/format-timestamp';

import type { Note } from './note-store';

/** Returns the device and time of a note, as in "52-T1 · Edited Mar 2, 2026, 9:30 AM". */
export function formatNoteCaption({ deviceTag, createdAt, updatedAt }: Note): string {
  const date = `${updatedAt === createdAt ? '' : 'Edited '}${formatTimestamp(updatedAt)}`;
  return deviceTag ? `${deviceTag} · ${date}` : date;
}
