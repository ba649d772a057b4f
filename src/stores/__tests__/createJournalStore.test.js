import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { FEATURED_BARS } from '../../../dev/sampleCatalog/featuredBars.js';
import { generateSampleJournal } from '../../../dev/sampleCatalog/generateSampleJournal.js';
import { createJournalDevice } from '../../../dev/testing/createJournalDevice.js';
import { createTasting } from '../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/shared/durations.js';
import { isLiveRecord } from '../../../functions/shared/journalRecords.js';
import { buildBar } from '../../../functions/src/catalog/buildBar.js';
import { createSyncScheduler } from '../../data/journal/createSyncScheduler.js';
import { buildCollectionRows } from '../../domain/collectionRows.js';
import { formatJournalBackup, parseJournalBackup } from '../../domain/journalBackup.js';
import { listLiveRecords } from '../../domain/journalEntries.js';

const sambirano = buildBar(FEATURED_BARS.sambirano);
const piura = buildBar(FEATURED_BARS.piura);
const getRealTimeMs = Date.now.bind(Date);

let user;
let devices;

beforeEach(async () => {
  devices = [];
  user = await createTestUser();
});
afterEach(async () => {
  await Promise.all(devices.map((device) => device.stop()));
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function startDevice(options) {
  const device = await createJournalDevice({ user, ...options });
  devices.push(device);
  return device;
}

async function rateBar(device, { bar = sambirano, tastingId = randomUUID(), ...content } = {}) {
  await device.getState().saveTasting({ bar, tastingId, content: { rating: 4, ...content } });
  return tastingId;
}

function syncOnline(device) {
  device.setOnline(true);
  return device.getState().sync();
}

function listTastings(device) {
  return listLiveRecords(device.getState().journal.tastings);
}

function listRows(device) {
  return buildCollectionRows(device.getState().journal);
}

async function fetchTastings(caller = user) {
  return (await caller.call('getJournalChanges')).tastings.filter(isLiveRecord);
}

function setClockError(errorMs) {
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + errorMs);
}

async function loseResponse(send) {
  await send();
  throw new Error('socket hang up');
}

async function findKey(device, suffix) {
  return (await device.keyValueStorage.getAllKeys()).find((key) => key.endsWith(suffix));
}

describe('the write queue', () => {
  it('syncs one tasting after two offline ratings, a restart and a reconnect', async () => {
    const device = await startDevice({ isOnline: false });
    const tastingId = await rateBar(device, { rating: 3 });
    await rateBar(device, { tastingId, rating: 4.5 });
    await device.restart();
    expect(listRows(device)).toMatchObject([{ syncState: 'pending' }]);

    device.setOnline(true);

    await waitUntil(() => expect(listRows(device)).toMatchObject([{ syncState: 'synced' }]));
    expect(await fetchTastings()).toMatchObject([{ rating: 4.5 }]);
  });

  it('keeps a rejected write as failed and syncs the next one', async () => {
    const device = await startDevice({ isOnline: false });
    const rejectedId = await rateBar(device, { note: 'Rejected' });
    await rateBar(device, { bar: piura });
    const rejection = { status: 400, data: { error: { code: 'invalid_argument', message: '' } } };
    device.intercept = (send, { input }) =>
      input.tastings?.some(({ id }) => id === rejectedId) ? rejection : send();

    await syncOnline(device);
    await device.restart();

    expect(listRows(device)).toMatchObject([
      { syncState: 'failed', latestTasting: { note: 'Rejected' } },
      { syncState: 'synced' },
    ]);
    expect(await fetchTastings()).toMatchObject([{ barId: piura.id }]);
  });

  it('sends a failed write again when the user retries', async () => {
    const device = await startDevice({ isOnline: false });
    await rateBar(device);
    device.intercept = () => ({ status: 404, data: { error: { code: 'not_found', message: '' } } });
    await syncOnline(device);
    device.intercept = (send) => send();

    await device.getState().retryFailedWrites();
    await device.getState().sync();

    expect(await fetchTastings()).toHaveLength(1);
  });

  it('keeps an edit that was made while the previous version was in flight', async () => {
    const device = await startDevice({ isOnline: false });
    const tastingId = await rateBar(device, { note: 'First' });
    device.intercept = async (send) => {
      device.intercept = (sendNext) => sendNext();
      await rateBar(device, { tastingId, note: 'Second' });
      return send();
    };

    await syncOnline(device);
    await device.getState().sync();

    expect(await fetchTastings()).toMatchObject([{ note: 'Second' }]);
  });

  it('keeps both notes when two unsynced devices rate the same bar', async () => {
    const [phone, tablet] = [await startDevice(), await startDevice({ isOnline: false })];
    await rateBar(phone, { note: 'Phone' });
    await syncOnline(phone);
    await rateBar(tablet, { note: 'Tablet' });

    await syncOnline(tablet);

    expect(listRows(tablet)).toMatchObject([{ tastings: [{ note: 'Tablet' }, { note: 'Phone' }] }]);
  });

  it('shows the collection offline on a second device after one sync', async () => {
    await user.call('saveTasting', { tasting: createTasting({ note: 'Synced' }) });
    const device = await startDevice();
    device.setOnline(false);

    await device.restart();

    expect(listRows(device)).toMatchObject([
      { bar: { name: 'Sambirano Valley' }, latestTasting: { note: 'Synced' } },
    ]);
  });

  it('moves a queued write to the surviving bar of a merge', async () => {
    const device = await startDevice({ isOnline: false });
    await rateBar(device);
    device.intercept = (send, { input }) => {
      const redirect = (records) => records?.map((record) => ({ ...record, barId: piura.id }));
      Object.assign(input, {
        tastings: redirect(input.tastings),
        collectionItems: redirect(input.collectionItems),
      });
      return send();
    };

    await syncOnline(device);

    expect(listRows(device)).toMatchObject([
      { bar: { name: 'Piura Blanco' }, latestTasting: { rating: 4 }, syncState: 'synced' },
    ]);
  });
});

describe('network faults', () => {
  it.each([
    ['a non-JSON 502', () => ({ status: 502, data: '<h1>Bad Gateway</h1>' }), 'bad_response'],
    ['a non-JSON 404', () => ({ status: 404, data: 'No such function' }), 'bad_response'],
    ['a captive portal', () => ({ status: 200, data: '<h1>Log in</h1>' }), 'bad_response'],
    ['a lost response', loseResponse, 'unreachable'],
  ])('keeps the write pending after %s and syncs it once', async (fault, intercept, code) => {
    const device = await startDevice();
    device.intercept = intercept;
    await rateBar(device);
    await device.getState().sync();
    expect(device.getState().syncError.code).toBe(code);
    expect(listRows(device)).toMatchObject([{ syncState: 'pending' }]);

    device.intercept = (send) => send();
    await device.getState().sync();

    expect(device.getState().syncError).toBeNull();
    expect(await fetchTastings()).toHaveLength(1);
  });

  it('resumes where it was when the backend stops in the middle of a sync', async () => {
    const device = await startDevice({ isOnline: false });
    const tastings = Array.from({ length: 150 }, () => createTasting());
    await device.getState().importBackup({ tastings, collectionItems: [], bars: [] });
    device.intercept = (send) =>
      device.exchanges.length === 0 ? send() : Promise.reject(new Error('ECONNREFUSED'));
    await syncOnline(device);
    expect(device.getState().syncError.code).toBe('unreachable');

    device.intercept = (send) => send();
    await device.restart();

    const sentTastings = device.exchanges.flatMap(({ input }) => input.tastings ?? []);
    expect(sentTastings).toEqual(tastings);
    expect(await fetchTastings()).toEqual(tastings);
  });

  it('allows a slow connection more time after a timeout', async () => {
    const device = await startDevice();
    const emptyPage = device.exchanges.at(-1).output;
    const responseDelayMs = 20_000;
    jest.useFakeTimers();
    device.intercept = () =>
      new Promise((resolve) =>
        setTimeout(resolve, responseDelayMs, { status: 200, data: emptyPage }),
      );

    device.getState().sync();
    await jest.advanceTimersByTimeAsync(responseDelayMs);
    expect(device.getState().syncError.code).toBe('timeout');
    await jest.advanceTimersByTimeAsync(responseDelayMs);

    expect(device.getState().syncError).toBeNull();
  });

  it('retries with a growing delay, and never gives up', async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const startMs = Date.now();
    const attemptSeconds = [];
    async function sync() {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      throw new Error('unreachable');
    }

    createSyncScheduler({ sync, onSettled: jest.fn() }).requestSync();
    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  });
});

describe.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('a clock that is a day %s', (direction, errorMs) => {
  it('syncs a new tasting with the correct date', async () => {
    setClockError(errorMs);
    const device = await startDevice({ isOnline: false });
    await rateBar(device);

    await syncOnline(device);

    const [tasting] = await fetchTastings();
    expect(Math.abs(Date.parse(tasting.createdAt) - getRealTimeMs())).toBeLessThan(MINUTE_MS);
    expect(listTastings(device)).toEqual([tasting]);
  });

  it('lets the latest edit win over an earlier one from a correct clock', async () => {
    const updatedAt = new Date(getRealTimeMs() - 10 * MINUTE_MS).toISOString();
    const tasting = createTasting({ updatedAt });
    await user.call('saveTasting', { tasting });
    const device = await startDevice();
    device.setOnline(false);
    const earlierTime = new Date(getRealTimeMs() - MINUTE_MS).toISOString();
    await user.call('saveTasting', { tasting: { ...tasting, updatedAt: earlierTime } });
    setClockError(errorMs);
    await rateBar(device, { tastingId: tasting.id, note: 'Latest' });

    await syncOnline(device);

    expect(await fetchTastings()).toMatchObject([{ note: 'Latest', createdAt: updatedAt }]);
  });

  it('keeps the order of the tastings of a bar', async () => {
    setClockError(errorMs);
    const device = await startDevice({ isOnline: false });
    for (const tastingId of [randomUUID(), randomUUID()].sort())
      await rateBar(device, { tastingId });
    const latestId = listRows(device)[0].latestTasting.id;

    await syncOnline(device);

    expect(listRows(device)).toMatchObject([{ latestTasting: { id: latestId } }]);
  });

  it('remembers the correction across a restart', async () => {
    setClockError(errorMs);
    const device = await startDevice();
    device.setOnline(false);
    await device.restart();

    await rateBar(device);

    const [{ updatedAt }] = listTastings(device);
    expect(Math.abs(Date.parse(updatedAt) - getRealTimeMs())).toBeLessThan(MINUTE_MS);
  });
});

describe('storage faults', () => {
  it('rejects a save on a full disk and changes nothing', async () => {
    const device = await startDevice({ isOnline: false });
    const tastingId = await rateBar(device, { note: 'Kept' });
    device.keyValueStorage.isFull = true;

    await expect(rateBar(device, { tastingId, note: 'Unsaved' })).rejects.toThrow(/disk is full/);

    expect(listTastings(device)).toMatchObject([{ note: 'Kept' }]);
  });

  it('evicts the response cache to make room for a save', async () => {
    const device = await startDevice({ isOnline: false });
    await device.responseCache.write('cachedBar', {});
    jest.spyOn(device.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await rateBar(device);

    expect(listTastings(device)).toHaveLength(1);
    expect(await findKey(device, 'cachedBar')).toBeUndefined();
  });

  it('fetches again the changes that a full disk could not store', async () => {
    const device = await startDevice();
    await user.call('saveTasting', { tasting: createTasting() });
    device.keyValueStorage.isFull = true;
    await device.getState().sync();
    expect(device.getState().syncError.name).toBe('StorageWriteError');

    device.keyValueStorage.isFull = false;
    await device.getState().sync();

    expect(listTastings(device)).toHaveLength(1);
  });

  it.each(['{"kind":"tast', 'null', '{"kind":"tastings","id":"x","value":{"record":{}}}'])(
    'reports the corrupt record %s and restores it from the server',
    async (corruptText) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const device = await startDevice();
      const tastingId = await rateBar(device, { note: 'Restored' });
      await device.getState().sync();
      device.setOnline(false);
      await rateBar(device, { bar: piura, note: 'Queued' });
      await device.keyValueStorage.multiSet([[await findKey(device, tastingId), corruptText]]);

      await device.restart();
      expect(device.getState()).toMatchObject({ status: 'ready', unreadableCount: 1 });
      await syncOnline(device);
      await device.getState().dismissUnreadable();
      await device.restart();

      expect(
        listTastings(device)
          .map(({ note }) => note)
          .sort(),
      ).toEqual(['Queued', 'Restored']);
      expect(device.getState().unreadableCount).toBe(0);
    },
  );

  it('lists a bar whose summary is corrupt, and restores the summary', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await user.call('saveTasting', { tasting: createTasting() });
    const device = await startDevice();
    await device.keyValueStorage.multiSet([[await findKey(device, `bars/${sambirano.id}`), '{']]);
    device.setOnline(false);
    await device.restart();
    expect(listRows(device)).toMatchObject([{ bar: { name: 'Unknown bar' } }]);

    await syncOnline(device);

    expect(listRows(device)).toMatchObject([{ bar: { name: 'Sambirano Valley' } }]);
  });

  it('refuses writes while storage is unreadable, and loads on reload', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = await startDevice({ isOnline: false });
    await rateBar(device);
    jest.spyOn(device.keyValueStorage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await device.restart();
    expect(device.getState().status).toBe('failed');
    await expect(rateBar(device)).rejects.toThrow('not loaded');

    device.getState().reload();

    await waitUntil(() => expect(listTastings(device)).toHaveLength(1));
  });

  it('loads 1,200 tastings with full notes, with values capped at 2 MB', async () => {
    const device = await startDevice({ isOnline: false });
    const backup = generateSampleJournal(Array(1200).fill(sambirano), { noteLength: 2000 });
    await device.getState().importBackup(backup);

    await device.restart();

    expect(listTastings(device)).toEqual(backup.tastings);
  });
});

describe('accounts', () => {
  it("adds a guest's rating after a restart and sign-in, keeping the existing note", async () => {
    await user.call('saveTasting', { tasting: createTasting({ note: 'Existing' }) });
    const device = await startDevice({ user: null });
    await rateBar(device, { note: 'As a guest' });
    await device.restart();

    device.setUser(user);
    await device.getState().sync();
    device.setUser(null);
    await device.getState().sync();

    expect(await fetchTastings()).toMatchObject([{ note: 'Existing' }, { note: 'As a guest' }]);
    expect(listTastings(device)).toEqual([]);
  });

  it('keeps the date of a tasting whose edit was saved after the session ended', async () => {
    const tasting = createTasting({ updatedAt: '2026-03-02T12:00:00.000Z' });
    await user.call('saveTasting', { tasting });
    const device = await startDevice();
    device.setUser(null);
    await rateBar(device, { tastingId: tasting.id, note: 'Edited' });

    device.setUser(user);
    await device.getState().sync();

    expect(await fetchTastings()).toMatchObject([{ note: 'Edited', createdAt: tasting.createdAt }]);
  });

  it('applies a deletion that was confirmed after the session ended', async () => {
    const device = await startDevice();
    const tastingId = await rateBar(device);
    setClockError(MINUTE_MS);
    device.setUser(null);
    await device.getState().deleteTasting({ tastingId });

    device.setUser(user);
    await device.getState().sync();

    expect(listTastings(device)).toEqual([]);
  });

  it('keeps unsynced changes for their account and hides them from the next', async () => {
    const otherUser = await createTestUser();
    const device = await startDevice({ isOnline: false });
    await rateBar(device, { note: 'Private' });
    expect(device.getState().unsyncedCount).toBe(1);

    device.setOnline(true);
    device.setUser(otherUser);
    expect(listTastings(device)).toEqual([]);
    await device.getState().sync();
    expect([...listTastings(device), ...(await fetchTastings(otherUser))]).toEqual([]);

    device.setUser(user);
    await device.getState().sync();
    expect(await fetchTastings()).toMatchObject([{ note: 'Private' }]);
  });

  it('discards a response that arrives after the account has changed', async () => {
    const device = await startDevice();
    await user.call('saveTasting', { tasting: createTasting({ note: 'Private' }) });
    device.intercept = (send) => send().finally(() => device.setUser(null));

    await device.getState().sync();
    await device.getState().sync();

    expect(device.getState()).toMatchObject({ status: 'ready', syncError: null });
    expect(listTastings(device)).toEqual([]);
  });
});

describe('importBackup', () => {
  it('keeps the ratings that are newer than the export', async () => {
    const device = await startDevice();
    const tastingId = await rateBar(device, { rating: 2 });
    const text = formatJournalBackup(device.getState().journal, new Date().toISOString());
    await rateBar(device, { tastingId, rating: 5 });
    await rateBar(device, { bar: piura, rating: 3 });

    await device.getState().importBackup(parseJournalBackup(new TextEncoder().encode(text)));
    await device.getState().sync();

    expect((await fetchTastings()).map(({ rating }) => rating).sort()).toEqual([3, 5]);
  });

  it('sends a full batch of tastings and their collection items in one request', async () => {
    const device = await startDevice({ isOnline: false });
    await device.getState().importBackup(generateSampleJournal(Array(100).fill(sambirano)));

    await syncOnline(device);

    const requests = device.exchanges.filter(({ callName }) => callName === 'saveJournalChanges');
    expect(requests).toHaveLength(1);
  });

  it('does not let an old backup win because the clock is behind', async () => {
    const tasting = createTasting({ note: 'Newer' });
    await user.call('saveTasting', { tasting });
    setClockError(-DAY_MS);
    const device = await startDevice({ isOnline: false });
    const updatedAt = new Date(getRealTimeMs() - MINUTE_MS).toISOString();
    const tastings = [{ ...tasting, note: 'Older', updatedAt }];
    await device.getState().importBackup({ tastings, collectionItems: [], bars: [] });

    await syncOnline(device);

    expect(listTastings(device)).toEqual([tasting]);
  });
});

describe('two devices', () => {
  const BARS = [sambirano, piura];
  const FAULTS = { none: (send) => send(), loseResponse };
  const stepArbitrary = fc.record({
    action: fc.constantFrom('save', 'save', 'delete', 'remove', 'restart', 'sync', 'disconnect'),
    deviceIndex: fc.nat(1),
    barIndex: fc.nat(1),
    fault: fc.constantFrom('none', 'loseResponse'),
  });

  /** Applies `step` to `device`, and records in `expected` what the latest write leaves. */
  async function runStep(device, { action, barIndex, fault }, { tastingIds, expected, note }) {
    const [bar, tastingId] = [BARS[barIndex], tastingIds[barIndex]];
    device.intercept = FAULTS[fault];
    if (action === 'save') {
      await rateBar(device, { bar, tastingId, note });
      expected.notesById.set(tastingId, note);
      expected.barIds.add(bar.id);
    } else if (action === 'delete') {
      await device.getState().deleteTasting({ tastingId });
      expected.notesById.delete(tastingId);
    } else if (action === 'remove') {
      await device.getState().removeFromCollection({ barId: bar.id });
      expected.barIds.delete(bar.id);
    } else if (action === 'restart') await device.restart();
    else if (action === 'sync') await syncOnline(device);
    else device.setOnline(false);
  }

  function summarizeRecords(tastings, collectionItems) {
    return {
      notesById: new Map(tastings.filter(isLiveRecord).map(({ id, note }) => [id, note])),
      barIds: new Set(collectionItems.filter(isLiveRecord).map(({ barId }) => barId)),
    };
  }

  async function expectConvergence(steps) {
    user = await createTestUser();
    const pair = [await startDevice({ isOnline: false }), await startDevice({ isOnline: false })];
    const expected = { notesById: new Map(), barIds: new Set() };
    const tastingIds = BARS.map(() => randomUUID());
    for (const [index, step] of steps.entries()) {
      // Two writes in one millisecond would have no latest one.
      setClockError(index);
      await runStep(pair[step.deviceIndex], step, { tastingIds, expected, note: `Step ${index}` });
    }
    for (const device of [...pair, ...pair]) {
      device.intercept = FAULTS.none;
      await syncOnline(device);
    }

    const { tastings, collectionItems } = await user.call('getJournalChanges');
    expect(summarizeRecords(tastings, collectionItems)).toEqual(expected);
    for (const { journal, unsyncedCount } of pair.map((device) => device.getState())) {
      const records = [journal.tastings, journal.collectionItems].map(listLiveRecords);
      expect(summarizeRecords(...records)).toEqual(expected);
      expect(unsyncedCount).toBe(0);
    }
  }

  it('converge with the server on the latest write', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });
    const numRuns = Number(process.env.PROPERTY_RUN_COUNT ?? 12);

    await fc.assert(fc.asyncProperty(stepsArbitrary, expectConvergence), { numRuns });
  });
});
