export type SaveFailureReason = 'error' | 'full' | 'newerVersion';

export interface SaveFailure {
  ok: false;
  reason: SaveFailureReason;
  /** The text to show to the user. */
  message: string;
}

export type SaveResult = { ok: true } | SaveFailure;

/** `pluralName` is what the user calls the records, as in "notes". */
export function createSaveFailure(reason: SaveFailureReason, pluralName: string): SaveFailure {
  const messages: Record<SaveFailureReason, string> = {
    error: "Couldn't save, try again",
    full: `Storage for ${pluralName} is full. Delete some ${pluralName} in Saved to make room.`,
    newerVersion: `Your ${pluralName} were saved by a newer version of the app. Update the app to change them.`,
  };
  return { ok: false, reason, message: messages[reason] };
}
