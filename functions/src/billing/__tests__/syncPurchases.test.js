import { randomUUID } from 'node:crypto';

import { createFakeReceipt } from '../../../../dev/billing/fakeReceipts.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../../dev/testing/grantPremium.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { DAY_MS, HOUR_MS } from '../../../shared/durations.js';
import { MAX_DEVICE_COUNT } from '../linkPurchase.js';
import { SYNC_RATE_LIMIT } from '../syncPurchases.js';

jest.mock('firebase-functions/logger');

let server;
let now;

beforeAll(async () => {
  server = await startApiServer({ getNow: () => now });
});
beforeEach(() => {
  now = new Date();
});
afterAll(() => server.stop());

const createGuest = (device) =>
  createApiCaller({ apiUrl: server.apiUrl, deviceId: device?.deviceId });
const createUser = (device) =>
  createTestUser({ apiUrl: server.apiUrl, deviceId: device?.deviceId });
const signInOnNewDevice = ({ idToken }) => createApiCaller({ apiUrl: server.apiUrl, idToken });

async function sendReceipt(caller, receipt, options) {
  const { results } = await caller.call('syncPurchases', { receipts: [receipt], ...options });
  return results[0].status;
}

/** Reads the scan limit, which checks the entitlement without attaching a purchase. */
async function hasPremium(caller) {
  const { scanLimit } = await caller.call('getScanQuota', { utcOffsetMinutes: 0 });
  return scanLimit === 100;
}

async function scanBar(caller) {
  const scan = { scanId: randomUUID(), barcode: SAMPLE_BARCODES.sambirano, utcOffsetMinutes: 0 };
  return (await caller.call('lookupBarcode', scan)).bar;
}

async function readUser({ userId }) {
  return (await server.services.firestore.collection('users').doc(userId).get()).data();
}

describe('a purchase', () => {
  it('unlocks Premium detail for a guest through the deployed function', async () => {
    const guest = createApiCaller();
    expect(await scanBar(guest)).not.toHaveProperty('premiumDetail');

    await grantPremium(guest);

    expect(await scanBar(guest)).toHaveProperty('premiumDetail');
  });

  it('relocks Premium detail when the subscription expires', async () => {
    const guest = createGuest();
    await grantPremium(guest, { planId: 'monthly' });
    const { id: barId } = await scanBar(guest);

    now = new Date(now.getTime() + 31 * DAY_MS);

    expect((await guest.call('getBar', { barId })).bar).not.toHaveProperty('premiumDetail');
    expect((await guest.call('syncPurchases')).entitlement).toMatchObject({
      isPremium: false,
      subscription: null,
    });
  });

  it('keeps premiumUntil, lifetime and trialUsed of the User in step', async () => {
    const user = await createUser();
    const expiresAt = new Date(now.getTime() + 7 * DAY_MS).toISOString();

    await grantPremium(user, { planId: 'yearly', isTrial: true, expiresAt });
    expect(await readUser(user)).toMatchObject({
      premiumUntil: expiresAt,
      lifetime: false,
      trialUsed: true,
    });

    await grantPremium(user, { planId: 'lifetime' });
    expect(await readUser(user)).toMatchObject({ premiumUntil: expiresAt, lifetime: true });
  });

  it('ignores Premium fields in the request body', async () => {
    const user = await createUser();

    const forged = { isPremium: true, lifetime: true, premiumUntil: '2999-01-01T00:00:00.000Z' };
    await user.call('syncPurchases', { ...forged, entitlement: forged });

    expect(await hasPremium(user)).toBe(false);
  });

  it('grants a valid receipt that arrives with an invalid one', async () => {
    const valid = createFakeReceipt({ purchaseKey: randomUUID() });

    const response = await createGuest().call('syncPurchases', {
      receipts: [{ ...valid, token: 'not a receipt' }, valid],
    });

    expect(response.results).toEqual([{ status: 'rejected' }, { status: 'granted' }]);
    expect(response.entitlement.isPremium).toBe(true);
  });

  const receipt = { store: 'play', productId: 'nibnote.premium.monthly', token: 'token' };
  it.each([
    ['receipts.0.store', { receipts: [{ ...receipt, store: 'constructor' }] }],
    ['receipts.0.token', { receipts: [{ ...receipt, token: '' }] }],
    ['receipts.0.token', { receipts: [{ ...receipt, token: 'x'.repeat(16_001) }] }],
    ['receipts', { receipts: Array(11).fill(receipt) }],
    ['isRestore', { isRestore: 'yes' }],
  ])('names an invalid %s', async (field, input) => {
    const { status, body } = await createGuest().send('syncPurchases', input);

    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('a free caller', () => {
  it('receives premiumDetail from no call that returns a bar', async () => {
    const user = await createUser();
    const { id: barId, name, type, barcode } = await scanBar(user);
    await user.call('saveTasting', { tasting: createTasting({ barId }) });

    const responses = await Promise.all([
      user.call('getBar', { barId }),
      user.call('getHomeShelves'),
      user.call('searchBars', { query: name }),
      user.call('getJournalChanges'),
      user.call('submitBar', { submissionId: randomUUID(), name, type, barcode }),
    ]);

    for (const responseText of responses.map((response) => JSON.stringify(response))) {
      expect(responseText).toContain(barId);
      expect(responseText).not.toMatch(/premiumDetail|flavorWheel|ingredientNotes/);
    }
  });
});

describe('accounts', () => {
  it('attaches a guest purchase at sign-in, without the receipt', async () => {
    const guest = createGuest();
    await grantPremium(guest);
    const user = await createUser(guest);
    expect(await hasPremium(user)).toBe(true);

    await user.call('syncPurchases');

    expect(await hasPremium(signInOnNewDevice(user))).toBe(true);
  });

  it('keeps Premium after sign-out only on a device that holds the purchase', async () => {
    const user = await createUser();
    await grantPremium(user);
    const borrowedDevice = signInOnNewDevice(user);
    await borrowedDevice.call('syncPurchases');

    expect(await hasPremium(createGuest(user))).toBe(true);
    expect(await hasPremium(createGuest(borrowedDevice))).toBe(false);
  });

  it('does not serve a second account on the same device', async () => {
    const owner = await createUser();
    const receipt = await grantPremium(owner);
    const secondUser = await createUser(owner);

    expect(await sendReceipt(secondUser, receipt)).toBe('otherAccount');
    expect(await hasPremium(secondUser)).toBe(false);
    expect(await hasPremium(owner)).toBe(true);
  });

  it('moves to another account by Restore', async () => {
    const owner = await createUser();
    const receipt = await grantPremium(owner, { planId: 'yearly', isTrial: true });
    const secondUser = await createUser();

    expect(await sendReceipt(secondUser, receipt, { isRestore: true })).toBe('granted');

    expect(await hasPremium(secondUser)).toBe(true);
    expect(await hasPremium(owner)).toBe(false);
    expect(await readUser(owner)).toMatchObject({ premiumUntil: null, trialUsed: true });
  });

  it('stays with its account when a guest restores it after reinstalling', async () => {
    const owner = await createUser();
    const receipt = await grantPremium(owner);

    expect(await sendReceipt(createGuest(), receipt, { isRestore: true })).toBe('granted');
    expect(await hasPremium(signInOnNewDevice(owner))).toBe(true);
  });

  it('goes to exactly one of the accounts that send it in parallel', async () => {
    const receipt = createFakeReceipt({ purchaseKey: randomUUID() });
    const users = await Promise.all([createUser(), createUser(), createUser()]);

    const statuses = await Promise.all(users.map((user) => sendReceipt(user, receipt)));

    expect(statuses.sort()).toEqual(['granted', 'otherAccount', 'otherAccount']);
    expect((await Promise.all(users.map(hasPremium))).sort()).toEqual([false, false, true]);
  });

  it('outlives a deleted account and serves the next one', async () => {
    const owner = await createUser();
    await grantPremium(owner);

    await owner.call('deleteAccount');

    const device = await server.services.firestore.collection('devices').doc(owner.deviceId).get();
    expect(JSON.stringify(device.data())).not.toContain(owner.userId);
    expect(await readUser(owner)).toBeUndefined();
    expect(await hasPremium(createGuest(owner))).toBe(true);
    expect(await hasPremium(await createUser(owner))).toBe(true);
  });
});

describe('devices', () => {
  async function fillDeviceLimit() {
    const receipt = createFakeReceipt({ purchaseKey: randomUUID() });
    const guests = Array.from({ length: MAX_DEVICE_COUNT }, () => createGuest());
    for (const guest of guests) await sendReceipt(guest, receipt);
    return { receipt, guests };
  }

  it('refuses a device past the limit', async () => {
    const { receipt } = await fillDeviceLimit();
    const extraGuest = createGuest();

    expect(await sendReceipt(extraGuest, receipt)).toBe('deviceLimit');
    expect(await hasPremium(extraGuest)).toBe(false);
  });

  it('replaces the oldest device on Restore', async () => {
    const { receipt, guests } = await fillDeviceLimit();

    expect(await sendReceipt(createGuest(), receipt, { isRestore: true })).toBe('granted');
    expect(await Promise.all(guests.map(hasPremium))).toEqual([false, true, true, true, true]);
  });
});

describe('a caller at the limit of receipt verifications', () => {
  const createReceipt = () => createFakeReceipt({ purchaseKey: randomUUID() });
  let guest;

  beforeEach(async () => {
    jest.replaceProperty(SYNC_RATE_LIMIT, 'maxCount', 1);
    guest = createGuest();
    await sendReceipt(guest, createReceipt());
  });
  afterEach(() => jest.restoreAllMocks());

  it('receives 429 for another receipt', async () => {
    const { status, body } = await guest.send('syncPurchases', { receipts: [createReceipt()] });

    expect([status, body.error.code]).toEqual([429, 'rate_limited']);
  });

  it('still reads its entitlement', async () => {
    expect((await guest.call('syncPurchases')).entitlement.isPremium).toBe(true);
  });

  it('can send a receipt in the next hour', async () => {
    now = new Date(now.getTime() + HOUR_MS);

    expect(await sendReceipt(guest, createReceipt())).toBe('granted');
  });
});
