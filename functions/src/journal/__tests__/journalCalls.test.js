import { randomUUID } from 'node:crypto';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import { DAY_MS, MINUTE_MS } from '../../../shared/durations.js';
import { createCollectionItem, isLiveRecord } from '../../../shared/journalRecords.js';
import { CHANGE_PAGE_SIZE } from '../getJournalChanges.js';
import { moveJournalEntries } from '../moveJournalEntries.js';

const BAR_ID = FEATURED_BARS.sambirano.id;
const EARLY = '2026-01-01T10:00:00.000Z';
const MIDDLE = '2026-01-02T10:00:00.000Z';
const LATE = '2026-01-03T10:00:00.000Z';

let server;
let now;
let user;

beforeAll(async () => {
  server = await startApiServer({ getNow: () => now });
});
beforeEach(async () => {
  now = new Date();
  user = await createUser();
});
afterAll(() => server.stop());

function createUser(options) {
  return createTestUser({ apiUrl: server.apiUrl, ...options });
}

function getTimeFromNow(offsetMs) {
  return new Date(now.getTime() + offsetMs).toISOString();
}

async function saveTasting(fields) {
  return (await user.call('saveTasting', { tasting: createTasting(fields) })).tasting;
}

function readChanges(cursor) {
  return user.call('getJournalChanges', { cursor });
}

describe('saveTasting', () => {
  it('stores the tasting and adds its bar to the collection', async () => {
    const tasting = createTasting({ flavorTags: ['fruity', 'citrus'], note: 'Bright 🍫' });

    expect(await user.call('saveTasting', { tasting })).toEqual({ tasting });
    expect(await readChanges()).toMatchObject({
      tastings: [tasting],
      collectionItems: [createCollectionItem(BAR_ID, tasting.updatedAt)],
      bars: [{ id: BAR_ID, name: 'Sambirano Valley' }],
      hasMore: false,
    });
  });

  it('returns the newer version when an older save arrives', async () => {
    const newer = await saveTasting({ rating: 4.5, updatedAt: LATE });

    expect(await saveTasting({ id: newer.id, rating: 2, updatedAt: EARLY })).toEqual(newer);
  });

  it('compares times as instants, whatever their UTC offset', async () => {
    const { id } = await saveTasting({ rating: 2, updatedAt: '2026-01-01T12:00:00+05:00' });

    expect(await saveTasting({ id, rating: 5, updatedAt: EARLY })).toMatchObject({ rating: 5 });
  });

  it('keeps the latest of parallel saves', async () => {
    const id = randomUUID();
    const ratings = [1, 2, 3, 4, 5];

    await Promise.all(
      ratings.map((rating) => saveTasting({ id, rating, updatedAt: getTimeFromNow(rating) })),
    );

    expect((await readChanges()).tastings).toMatchObject([{ id, rating: 5 }]);
  });

  it('keeps addedAt when the bar is rated again', async () => {
    await saveTasting({ updatedAt: EARLY });
    await saveTasting({ updatedAt: LATE });

    expect((await readChanges()).collectionItems).toMatchObject([{ addedAt: EARLY }]);
  });

  it.each([
    ['rating', 0.5],
    ['rating', 4.25],
    ['rating', '4'],
    ['note', 'x'.repeat(2001)],
    ['flavorTags', Array(21).fill('fig')],
    ['buyAgain', 'yes'],
    ['id', '../other'],
    ['updatedAt', 'yesterday'],
    ['createdAt', '9999-12-31T23:59:59-10:00'],
  ])('rejects an invalid %s (case %#)', async (field, value) => {
    const tasting = { ...createTasting(), [field]: value };

    const { status, body } = await user.send('saveTasting', { tasting });

    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([`tasting.${field}`]);
  });

  it('rejects updatedAt over 5 minutes ahead and returns the server time', async () => {
    const tasting = createTasting({ updatedAt: getTimeFromNow(5 * MINUTE_MS + 1) });

    expect(await user.send('saveTasting', { tasting })).toMatchObject({
      status: 400,
      body: { error: { serverTime: now.toISOString() } },
    });
  });
});

describe('deleteTasting', () => {
  it('leaves a tombstone without content', async () => {
    const { id } = await saveTasting({ note: 'Private', updatedAt: EARLY });

    await user.call('deleteTasting', { tastingId: id, updatedAt: LATE });

    expect((await readChanges()).tastings).toEqual([{ id, updatedAt: LATE, deletedAt: LATE }]);
  });

  it.each([EARLY, MIDDLE])('stays deleted when a save from %s arrives', async (updatedAt) => {
    const id = randomUUID();
    await user.call('deleteTasting', { tastingId: id, updatedAt: MIDDLE });

    expect(await saveTasting({ id, updatedAt })).toMatchObject({ deletedAt: MIDDLE });
    expect((await readChanges()).collectionItems).toEqual([]);
  });
});

describe('collection calls', () => {
  it('keeps the tasting when its bar is removed', async () => {
    const tasting = await saveTasting({ updatedAt: EARLY });

    await user.call('removeFromCollection', { barId: BAR_ID, updatedAt: LATE });

    const { tastings, collectionItems } = await readChanges();
    expect(tastings).toEqual([tasting]);
    expect(collectionItems).toEqual([{ barId: BAR_ID, updatedAt: LATE, deletedAt: LATE }]);
  });

  it('does not restore a removed bar for an older addition', async () => {
    await user.call('removeFromCollection', { barId: BAR_ID, updatedAt: LATE });

    const response = await user.call('addToCollection', { barId: BAR_ID, updatedAt: EARLY });

    expect(response.collectionItem.deletedAt).toBe(LATE);
  });
});

describe('saveJournalChanges', () => {
  it('returns the winning version of each record in request order', async () => {
    const newer = await saveTasting({ updatedAt: LATE });
    const added = createTasting();
    const tombstone = { id: newer.id, updatedAt: EARLY, deletedAt: EARLY };

    const { tastings } = await user.call('saveJournalChanges', { tastings: [tombstone, added] });

    expect(tastings).toEqual([newer, added]);
  });

  it.each([
    [{ rating: 9 }, 400, /tastings\.1\.rating .* received 9/],
    [{ barId: randomUUID() }, 404, /No bar has barId/],
  ])('stores nothing when one record is invalid (case %#)', async (fields, status, message) => {
    const tastings = [createTasting(), createTasting(fields)];

    const response = await user.send('saveJournalChanges', { tastings });

    expect(response.status).toBe(status);
    expect(response.body.error.message).toMatch(message);
    expect((await readChanges()).tastings).toEqual([]);
  });

  it.each([DAY_MS, -DAY_MS])('rejects sentAt that is wrong by %d ms', async (offsetMs) => {
    const input = { tastings: [createTasting()], sentAt: getTimeFromNow(offsetMs) };

    const { body } = await user.send('saveJournalChanges', input);

    expect(body.error.serverTime).toBe(now.toISOString());
  });

  it('rejects more than 100 tastings', async () => {
    const tastings = Array.from({ length: 101 }, () => createTasting());

    const { body } = await user.send('saveJournalChanges', { tastings });

    expect(body.error.message).toBe('tastings must have at most 100 items, received 101 items');
  });
});

describe('getJournalChanges', () => {
  it('returns only the changes after the cursor', async () => {
    await saveTasting();
    const first = await readChanges();
    const tasting = await saveTasting({ barId: FEATURED_BARS.piura.id });

    const second = await readChanges(first.cursor);

    expect(second).toMatchObject({ tastings: [tasting], bars: [{ name: 'Piura Blanco' }] });
    expect(await readChanges(second.cursor)).toMatchObject({ tastings: [], bars: [] });
  });

  it('returns a change that was written after the server clock moved backward', async () => {
    await saveTasting({ updatedAt: EARLY });
    const { cursor } = await readChanges();
    now = new Date(now.getTime() - MINUTE_MS);

    const tasting = await saveTasting({ updatedAt: EARLY });

    expect((await readChanges(cursor)).tastings).toEqual([tasting]);
  });

  it('skips no change of the same millisecond, nor one made between two pages', async () => {
    const tastings = Array.from({ length: CHANGE_PAGE_SIZE + 50 }, () =>
      createTasting({ updatedAt: EARLY }),
    );
    for (let index = 0; index < tastings.length; index += 100) {
      await user.call('saveJournalChanges', { tastings: tastings.slice(index, index + 100) });
    }

    const first = await readChanges();
    const edited = await saveTasting({ ...tastings[0], rating: 1, updatedAt: LATE });
    const second = await readChanges(first.cursor);

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.tastings, ...second.tastings]).toEqual([...tastings, edited]);
  });

  it('starts again for a cursor past the latest change', async () => {
    const tasting = await saveTasting();

    expect((await readChanges('999999999999999')).tastings).toEqual([tasting]);
  });

  it('rejects a malformed cursor', async () => {
    expect((await user.send('getJournalChanges', { cursor: 'abc' })).status).toBe(400);
  });
});

describe('ownership', () => {
  it.each([
    'saveTasting',
    'deleteTasting',
    'addToCollection',
    'removeFromCollection',
    'saveJournalChanges',
    'getJournalChanges',
  ])('rejects %s from a guest', async (callName) => {
    expect((await createApiCaller({ apiUrl: server.apiUrl }).send(callName)).status).toBe(401);
  });

  it('does not let another user read, overwrite or delete a record', async () => {
    const tasting = await saveTasting({ note: 'Private', updatedAt: EARLY });
    const expectedChanges = await readChanges();
    const other = await createUser({ isCurator: true });
    const write = { userId: user.userId, updatedAt: LATE };

    const responses = [
      await other.call('getJournalChanges', write),
      await other.call('saveTasting', { ...write, tasting: { ...tasting, ...write, note: '' } }),
      await other.call('deleteTasting', { ...write, tastingId: tasting.id }),
      await other.call('removeFromCollection', { ...write, barId: BAR_ID }),
    ];

    expect(JSON.stringify(responses)).not.toContain('Private');
    expect(await readChanges()).toEqual(expectedChanges);
  });

  it('lets only its author rate a pending bar', async () => {
    const facts = { status: 'pending', authorId: user.userId };
    const { id: barId } = await storeTestBar(server.services.firestore, facts);
    const curator = await createUser({ isCurator: true });
    const tasting = createTasting({ barId });

    expect((await curator.send('saveTasting', { tasting })).status).toBe(404);
    expect((await user.send('saveTasting', { tasting })).status).toBe(200);
  });
});

describe('merged bars', () => {
  let duplicate;

  beforeEach(async () => {
    duplicate = await storeTestBar(server.services.firestore, {
      status: 'pending',
      authorId: user.userId,
    });
  });

  function markMerged() {
    return storeTestBar(server.services.firestore, { ...duplicate, mergedIntoBarId: BAR_ID });
  }

  async function mergeDuplicate() {
    await markMerged();
    await moveJournalEntries(server.services, { fromBarId: duplicate.id, toBarId: BAR_ID });
  }

  function expectMoved({ tastings, collectionItems, bars }, tasting) {
    expect(tastings).toEqual([{ ...tasting, barId: BAR_ID }]);
    expect(collectionItems.filter(isLiveRecord)).toMatchObject([{ barId: BAR_ID }]);
    expect(bars).toMatchObject([{ id: BAR_ID }]);
  }

  it('reports the move to a device that has synced, and only once', async () => {
    const tasting = await saveTasting({ barId: duplicate.id, note: 'Kept' });
    const { cursor } = await readChanges();

    await mergeDuplicate();
    const changes = await readChanges(cursor);
    await mergeDuplicate();

    expectMoved(changes, tasting);
    expect((await readChanges(changes.cursor)).cursor).toBe(changes.cursor);
  });

  it('redirects a write to the surviving bar', async () => {
    await mergeDuplicate();

    expect(await saveTasting({ barId: duplicate.id })).toMatchObject({ barId: BAR_ID });
  });

  it('moves a write that committed too late for moveJournalEntries', async () => {
    const tasting = await saveTasting({ barId: duplicate.id });

    await markMerged();

    expectMoved(await readChanges(), tasting);
  });

  it('keeps the bar in the collection when only the other duplicate was removed', async () => {
    const tasting = await saveTasting({ barId: duplicate.id, updatedAt: EARLY });
    await user.call('removeFromCollection', { barId: BAR_ID, updatedAt: LATE });

    await mergeDuplicate();

    expectMoved(await readChanges(), tasting);
  });
});
