import { z } from 'zod';

import { RECORD_KINDS } from '../../../functions/shared/journalRecords.js';
import { timeSchema } from '../../../functions/shared/schemas/fieldSchemas.js';
import {
  collectionItemSchema,
  collectionTombstoneSchema,
  tastingSchema,
  tastingTombstoneSchema,
} from '../../../functions/shared/schemas/journalSchemas.js';
import { journalBarSchema } from '../../domain/journalBarSchema.js';
import { applyChanges, EMPTY_JOURNAL } from '../../domain/journalEntries.js';

const NAME_PREFIX = 'journal/';
const CURSOR = { kind: 'sync', id: 'cursor' };

const writeSchema = z
  .object({
    baseUpdatedAt: timeSchema.nullable(),
    isImported: z.boolean(),
    errorCode: z.string().nullable(),
  })
  .nullable();

function createStoredSchema(kind, valueSchema) {
  return z.object({ kind: z.literal(kind), id: z.string(), value: valueSchema });
}

function createEntrySchema(liveSchema, tombstoneSchema) {
  return z.object({ record: z.union([liveSchema, tombstoneSchema]), write: writeSchema });
}

/** Compiled, because every launch parses thousands of values with it. */
const storedSchema = z.compile(
  z.union([
    z.discriminatedUnion('kind', [
      createStoredSchema('tastings', createEntrySchema(tastingSchema, tastingTombstoneSchema)),
      createStoredSchema(
        'collectionItems',
        createEntrySchema(collectionItemSchema, collectionTombstoneSchema),
      ),
      createStoredSchema('bars', journalBarSchema),
    ]),
    createStoredSchema('sync', z.string().regex(/^\d+$/)).extend({ id: z.literal('cursor') }),
    createStoredSchema('sync', z.int()).extend({ id: z.literal('clockOffsetMs') }),
  ]),
);

function getName({ kind, id }) {
  return `${NAME_PREFIX}${kind}/${id}`;
}

function isRecordName(name) {
  return RECORD_KINDS.some((kind) => name.startsWith(getName({ kind, id: '' })));
}

/**
 * Resolves to the stored `journal` and `unreadableNames`, its corrupt tastings and collection
 * items. Any corruption drops the cursor, so that the next sync fetches the server's copy.
 */
export async function readJournal(storage) {
  const [names, values] = await Promise.all([
    storage.listNames(NAME_PREFIX),
    storage.readAll(NAME_PREFIX, storedSchema),
  ]);
  const readableNames = new Set(values.map(getName));
  const corruptNames = names.filter((name) => !readableNames.has(name));
  if (corruptNames.length === 0) {
    return { journal: applyChanges(EMPTY_JOURNAL, values), unreadableNames: [] };
  }
  await storage.remove([getName(CURSOR), ...corruptNames.filter((name) => !isRecordName(name))]);
  const keptValues = values.filter((value) => getName(value) !== getName(CURSOR));
  return {
    journal: applyChanges(EMPTY_JOURNAL, keptValues),
    unreadableNames: corruptNames.filter(isRecordName),
  };
}

/** Each record has its own key, so a save writes the same amount whatever the journal's size. */
export function writeJournalChanges(storage, changes) {
  return storage.write(Object.fromEntries(changes.map((change) => [getName(change), change])));
}

/** Removes those of `names` that are still corrupt; a sync may have rewritten the others. */
export async function removeUnreadableRecords(storage, names) {
  const values = await Promise.all(names.map((name) => storage.read(name, storedSchema)));
  await storage.remove(names.filter((name, index) => values[index] === null));
}

export async function removeJournal(storage) {
  await storage.remove(await storage.listNames(NAME_PREFIX));
}
