import { randomUUID } from 'node:crypto';

import { startPlayServer } from '../../../../dev/billing/startPlayServer.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { DAY_MS } from '../../../shared/durations.js';
import { createPlayVerifier } from '../../adapters/createPlayVerifier.js';
import { recheckDuePurchases } from '../recheckPurchases.js';

jest.mock('firebase-functions/logger');

const PLAY_SETTINGS = { packageName: 'test.nibnote', accessToken: 'test-access-token' };
const MONTHLY_PRODUCT_ID = 'nibnote.premium.monthly';
const LIFETIME_PRODUCT_ID = 'nibnote.premium.lifetime';

const getDay = (dayIndex) => new Date(Date.parse('2027-01-01T00:00:00Z') + dayIndex * DAY_MS);

let play;
let server;
let now;
let guest;
let token;

function createVerifier(options) {
  return createPlayVerifier({
    apiUrl: play.apiUrl,
    packageName: PLAY_SETTINGS.packageName,
    getAccessToken: async () => PLAY_SETTINGS.accessToken,
    getNow: () => now,
    ...options,
  });
}

beforeAll(async () => {
  play = await startPlayServer(PLAY_SETTINGS);
  server = await startApiServer({
    projectId: `demo-${randomUUID()}`,
    receiptVerifiers: { play: createVerifier() },
    getNow: () => now,
  });
});
beforeEach(async () => {
  now = getDay(0);
  guest = createApiCaller({ apiUrl: server.apiUrl });
  token = randomUUID();
});
afterAll(async () => {
  play.stop();
  await server.stop();
});

function buildSubscription(state, { expiryDay = 30, lineItem, ...fields } = {}) {
  const expiryTime = getDay(expiryDay).toISOString().replace('.000', '');
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: MONTHLY_PRODUCT_ID, expiryTime, ...lineItem }],
    ...fields,
  };
}

/** Makes Play answer `playResponse` for the token, and sends the token to the API. */
function sendPurchase(playResponse, { caller = guest, ...receipt } = {}) {
  const receipts = [{ store: 'play', productId: MONTHLY_PRODUCT_ID, token, ...receipt }];
  play.responsesByToken.set(receipts[0].token, playResponse);
  return caller.call('syncPurchases', { receipts });
}

/** Reads the scan limit, which checks the entitlement without asking Play. */
async function hasPremium() {
  return (await guest.call('getScanQuota', { utcOffsetMinutes: 0 })).scanLimit === 100;
}

describe('a Play token', () => {
  it.each([
    ['ACTIVE', 30, 'granted'],
    ['IN_GRACE_PERIOD', 3, 'granted'],
    ['CANCELED', 30, 'granted'],
    ['CANCELED', -1, 'inactive'],
    ['PENDING', 30, 'pending'],
    ['ON_HOLD', 30, 'inactive'],
    ['PAUSED', 30, 'inactive'],
    ['EXPIRED', 30, 'inactive'],
    ['UNSPECIFIED', 30, 'inactive'],
  ])('of a subscription in state %s until day %d is %s', async (state, expiryDay, status) => {
    const { results, entitlement } = await sendPurchase(buildSubscription(state, { expiryDay }));

    expect(results).toEqual([{ status }]);
    expect(entitlement.isPremium).toBe(status === 'granted');
  });

  it.each([
    [{ purchaseState: 0 }, 'granted'],
    [{ purchaseState: 1 }, 'inactive'],
    [{ purchaseState: 2 }, 'pending'],
    [{ purchaseState: 0, productId: 'tip' }, 'rejected'],
    [410, 'rejected'],
    [403, 'unavailable'],
    [503, 'unavailable'],
  ])('of a lifetime purchase with the response %j is %s', async (playResponse, status) => {
    const response = await sendPurchase(playResponse, { productId: LIFETIME_PRODUCT_ID });

    expect(response.results).toEqual([{ status }]);
    expect(response.entitlement.lifetime).toBe(status === 'granted');
  });

  it('takes the plan and the trial from Play, not from the request', async () => {
    const lineItem = { productId: 'nibnote.premium.yearly', offerPhase: { freeTrial: {} } };

    const { entitlement } = await sendPurchase(buildSubscription('ACTIVE', { lineItem }));

    expect(entitlement).toMatchObject({
      premiumUntil: '2027-01-31T00:00:00.000Z',
      trialUsed: true,
      subscription: { planId: 'yearly', store: 'play', isTrial: true },
    });
  });

  it.each([
    ['of another subscription', { lineItem: { productId: 'magazine' } }, {}],
    ['sent for another product', {}, { productId: 'magazine' }],
    ['that is a relative path', {}, { token: '..' }],
  ])('%s is rejected', async (description, fields, receipt) => {
    const { results } = await sendPurchase(buildSubscription('ACTIVE', fields), receipt);

    expect(results).toEqual([{ status: 'rejected' }]);
  });

  it.each([
    ['rejected', 'for another app', { packageName: 'test.other' }],
    ['unavailable', 'without credentials', { getAccessToken: () => Promise.reject(new Error()) }],
  ])('is %s %s', async (status, description, options) => {
    play.responsesByToken.set(token, buildSubscription('ACTIVE'));

    const receipt = { productId: MONTHLY_PRODUCT_ID, token };
    await expect(createVerifier(options).verifyReceipt(receipt)).rejects.toMatchObject({ status });
  });

  it.each([
    ['ACTIVE', 'inactive'],
    ['PENDING', 'granted'],
  ])('that a token in state %s replaces is %s', async (state, status) => {
    await sendPurchase(buildSubscription('ACTIVE'));
    await sendPurchase(buildSubscription(state, { linkedPurchaseToken: token }), {
      token: randomUUID(),
      caller: createApiCaller({ apiUrl: server.apiUrl }),
    });

    expect(await hasPremium()).toBe(status === 'granted');
    expect((await sendPurchase(buildSubscription('ACTIVE'))).results).toEqual([{ status }]);
  });
});

describe('rechecking Play', () => {
  async function runMaintenanceOnDay(dayIndex, playResponse) {
    now = getDay(dayIndex);
    play.responsesByToken.set(token, playResponse);
    await recheckDuePurchases(server.services);
  }

  beforeEach(async () => {
    const { firestore } = server.services;
    await firestore.recursiveDelete(firestore.collection('purchases'));
  });

  it('finds a renewal', async () => {
    await sendPurchase(buildSubscription('ACTIVE'));

    await runMaintenanceOnDay(30, buildSubscription('ACTIVE', { expiryDay: 60 }));

    expect(await hasPremium()).toBe(true);
  });

  it('finds a renewal when a device without the receipt syncs', async () => {
    await sendPurchase(buildSubscription('ACTIVE'));
    now = getDay(30);
    play.responsesByToken.set(token, buildSubscription('ACTIVE', { expiryDay: 60 }));

    expect((await guest.call('syncPurchases')).entitlement.isPremium).toBe(true);
  });

  it('finds the refund of a lifetime purchase after a day', async () => {
    await sendPurchase({ purchaseState: 0 }, { productId: LIFETIME_PRODUCT_ID });

    await runMaintenanceOnDay(1, { purchaseState: 1 });

    expect(await hasPremium()).toBe(false);
  });

  it('keeps Premium during an outage and tries again', async () => {
    await sendPurchase(buildSubscription('ACTIVE'));

    await runMaintenanceOnDay(1, 503);
    expect(await hasPremium()).toBe(true);

    await runMaintenanceOnDay(1.1, buildSubscription('EXPIRED', { expiryDay: 1 }));
    expect(await hasPremium()).toBe(false);
  });

  it('stops for a token that Play no longer knows', async () => {
    await sendPurchase(buildSubscription('ON_HOLD'));

    await runMaintenanceOnDay(100, 410);

    const { docs } = await server.services.firestore.collection('purchases').get();
    expect(docs.map((snapshot) => snapshot.get('recheckAt'))).toEqual([null]);
  });
});
