import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createQueuedEntry } from '../../../domain/journalEntries.js';
import { getSyncedTastingsVersion } from '../getSyncedTastingsVersion.js';

const TASTING = createTasting({ updatedAt: '2026-02-01T00:00:00.000Z' });
const EDITED_TASTING = { ...TASTING, updatedAt: '2026-03-01T00:00:00.000Z' };
const OLDER_TASTING = createTasting({ updatedAt: '2026-01-01T00:00:00.000Z' });

const createSyncedEntry = (record) => ({ record, write: null });
const SYNCED_ENTRY = createSyncedEntry(TASTING);

function getVersion(entries) {
  return getSyncedTastingsVersion(new Map(entries.map((entry) => [entry.record.id, entry])));
}

describe('getSyncedTastingsVersion', () => {
  it.each([
    ['a queued tasting', [SYNCED_ENTRY, createQueuedEntry(OLDER_TASTING)]],
    ['a queued edit', [createQueuedEntry(EDITED_TASTING, SYNCED_ENTRY)]],
  ])('ignores %s', (description, entries) => {
    expect(getVersion(entries)).toBe(getVersion([SYNCED_ENTRY]));
  });

  it.each([
    ['a synced edit', [createSyncedEntry(EDITED_TASTING)]],
    ['a synced older tasting', [SYNCED_ENTRY, createSyncedEntry(OLDER_TASTING)]],
  ])('changes with %s', (description, entries) => {
    expect(getVersion(entries)).not.toBe(getVersion([SYNCED_ENTRY]));
  });
});
