import { z } from 'zod/v3';

const FORMAT_VERSION = 1;

export interface StoredRecord {
  id: string;
}

export interface CollectionDefinition<Item extends StoredRecord> {
  storageKey: string;
  /** What the user calls the records, in lower case, as in "quiz attempts". */
  pluralName: string;
  /** Only validates: a record is kept as it was stored, so that fields unknown to this release survive a rewrite. */
  recordSchema: z.ZodType<Item>;
  /** Returns the ISO 8601 UTC time by which records are ordered. */
  getTimestamp: (record: Item) => string;
  /** Saving a record replaces the one with the same unique key. Defaults to the record's `id`. */
  getUniqueKey?: (record: Item) => string;
}

export interface CollectionContents<Item> {
  /** The valid records, newest first. */
  records: readonly Item[];
  /** Stored entries that fail `recordSchema` or repeat an id. They are never shown, and are written back unchanged. */
  invalidRecords: readonly unknown[];
  /** Set from the read of a corrupt value until the user dismisses the notice of it, also across launches. */
  hasCorruptionNotice?: true;
}

export type ParsedCollection<Item> = CollectionContents<Item> &
  ({ status: 'ready' | 'newerVersion' } | { status: 'corrupt'; corruptText: string });

export const EMPTY_CONTENTS: CollectionContents<never> = { records: [], invalidRecords: [] };

const envelopeSchema = z.union([
  z.object({
    version: z.literal(FORMAT_VERSION),
    records: z.array(z.unknown()),
    hasCorruptionNotice: z.literal(true).optional().catch(undefined),
  }),
  z.object({ version: z.number().gt(FORMAT_VERSION), records: z.array(z.unknown()).catch([]) }),
]);

/** Parses a stored value without throwing. `text` is null for a key that has no value. */
export function parseCollection<Item extends StoredRecord>(
  text: string | null,
  definition: CollectionDefinition<Item>,
): ParsedCollection<Item> {
  if (text === null) return { status: 'ready', ...EMPTY_CONTENTS };
  const envelope = parseEnvelope(text);
  if (!envelope) return { status: 'corrupt', corruptText: text, hasCorruptionNotice: true, ...EMPTY_CONTENTS };
  const { version, records, ...flags } = envelope;
  return {
    status: version > FORMAT_VERSION ? 'newerVersion' : 'ready',
    ...partitionRecords(records, definition),
    ...flags,
  };
}

export function serializeCollection({
  records,
  invalidRecords,
  hasCorruptionNotice,
}: CollectionContents<unknown>): string {
  return JSON.stringify({ version: FORMAT_VERSION, records: [...records, ...invalidRecords], hasCorruptionNotice });
}

/** Logs the paths of invalid fields, never their content. */
export function isValidRecord<Item extends StoredRecord>(
  value: unknown,
  { recordSchema, storageKey }: CollectionDefinition<Item>,
): value is Item {
  const { error } = recordSchema.safeParse(value);
  if (!error) return true;
  const fieldPaths = error.issues.map(({ path }) => path.join('.'));
  console.warn(`Invalid record in "${storageKey}", field paths: ${JSON.stringify(fieldPaths)}`);
  return false;
}

/**
 * Returns a comparator that puts the newest record first. The order depends only on the records, so a deleted record
 * returns to its former index whatever happened to the others meanwhile.
 */
export function createRecordComparator<Item extends StoredRecord>({
  getTimestamp,
}: CollectionDefinition<Item>): (a: Item, b: Item) => number {
  return (a, b) => compareCodeUnits(getTimestamp(b), getTimestamp(a)) || compareCodeUnits(b.id, a.id);
}

function compareCodeUnits(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function partitionRecords<Item extends StoredRecord>(
  values: readonly unknown[],
  definition: CollectionDefinition<Item>,
): CollectionContents<Item> {
  const recordsById = new Map<string, Item>();
  const invalidRecords: unknown[] = [];
  for (const value of values) {
    if (isValidRecord(value, definition) && !recordsById.has(value.id)) recordsById.set(value.id, value);
    else invalidRecords.push(value);
  }
  return { records: [...recordsById.values()].sort(createRecordComparator(definition)), invalidRecords };
}
