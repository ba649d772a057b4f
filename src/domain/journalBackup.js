import { z } from 'zod';

import {
  collectionItemSchema,
  tastingSchema,
} from '../../functions/shared/schemas/journalSchemas.js';
import { journalBarSchema } from './journalBarSchema.js';
import { listLiveRecords } from './journalEntries.js';

const BACKUP_FORMAT = 'nibnote-journal';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 30 * 1024 * 1024;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

function createListSchema(itemSchema) {
  return z.array(itemSchema, { error: 'must be an array' });
}

const contentSchema = z.object({
  tastings: createListSchema(tastingSchema),
  collectionItems: createListSchema(collectionItemSchema),
  bars: createListSchema(journalBarSchema),
});

/** `code` is too_large, not_json, not_backup, newer_version or invalid_content (with `issue`). */
export class BackupError extends Error {
  constructor(code, message, issue = null) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    this.issue = issue;
  }
}

export function formatJournalBackup(journal, exportedAt) {
  const tastings = listLiveRecords(journal.tastings);
  const collectionItems = listLiveRecords(journal.collectionItems);
  const barIds = new Set([...tastings, ...collectionItems].map(({ barId }) => barId));
  const bars = [...journal.bars.values()].filter(({ id }) => barIds.has(id));
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt };
  return JSON.stringify({ ...header, tastings, collectionItems, bars }, null, 2);
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new BackupError('not_json', `The backup must be JSON in UTF-8: ${error.message}`);
  }
}

/** Returns the `tastings`, `collectionItems` and `bars` of a backup, or throws a BackupError. */
export function parseJournalBackup(bytes) {
  const json = parseJson(bytes);
  if (!headerSchema.safeParse(json).success) {
    throw new BackupError('not_backup', `format must be "${BACKUP_FORMAT}", with a version`);
  }
  if (json.version > BACKUP_VERSION) {
    const message = `version must be at most ${BACKUP_VERSION}, received ${json.version}`;
    throw new BackupError('newer_version', message);
  }
  const { data, error } = contentSchema.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  throw new BackupError('invalid_content', `${issue.path.join('.')} ${issue.message}`, issue);
}
