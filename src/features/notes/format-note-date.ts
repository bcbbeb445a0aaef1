import { formatTimestamp } from '@/utils/format-timestamp';

import type { Note } from './note-store';

export function formatNoteDate({ createdAt, updatedAt }: Note): string {
  const date = formatTimestamp(updatedAt);
  return updatedAt === createdAt ? date : `Edited ${date}`;
}
