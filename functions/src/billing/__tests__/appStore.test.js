import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createAppStoreSigner } from '../../../../dev/billing/createAppStoreSigner.js';
import { createFakeReceipt } from '../../../../dev/billing/fakeReceipts.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { DAY_MS } from '../../../shared/durations.js';
import { createAppStoreVerifier } from '../../adapters/createAppStoreVerifier.js';
import { createBillingAdapters } from '../../adapters/createBillingAdapters.js';

jest.mock('firebase-functions/logger');

const BUNDLE_ID = 'test.nibnote';
const APP_ID = 1234;
const START_MS = Date.parse('2027-01-01T00:00:00Z');
const LIFETIME = { productId: 'nibnote.premium.lifetime', expiresDate: undefined };

const getDayMs = (dayIndex) => START_MS + dayIndex * DAY_MS;

let signer;
let server;
let nowMs;
let guest;
let originalTransactionId;

beforeAll(async () => {
  signer = await createAppStoreSigner();
  const appStore = createAppStoreVerifier({
    rootCertificates: [signer.rootCertificate],
    bundleId: BUNDLE_ID,
    appId: APP_ID,
    enableOnlineChecks: false,
  });
  server = await startApiServer({ receiptVerifiers: { appStore }, getNow: () => new Date(nowMs) });
});
beforeEach(() => {
  nowMs = getDayMs(1);
  guest = createApiCaller({ apiUrl: server.apiUrl });
  originalTransactionId = randomUUID();
});
afterAll(() => server.stop());

function signTransaction(fields, { signPayload } = signer) {
  return signPayload({
    originalTransactionId,
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: 'nibnote.premium.monthly',
    purchaseDate: getDayMs(0),
    expiresDate: getDayMs(30),
    signedDate: getDayMs(0),
    ...fields,
  });
}

function sendToken(token) {
  const receipts = [{ store: 'appStore', productId: 'nibnote.premium.monthly', token }];
  return guest.call('syncPurchases', { receipts });
}

/** Posts a notification that is signed at the current test time. */
function sendNotification(notificationType, { transaction, renewal, data } = {}) {
  const shared = { environment: data?.environment ?? 'Production', signedDate: nowMs };
  const signedPayload = signer.signPayload({
    notificationType,
    signedDate: nowMs,
    data: {
      appAppleId: APP_ID,
      bundleId: BUNDLE_ID,
      environment: shared.environment,
      signedTransactionInfo: signTransaction({ ...shared, ...transaction }),
      signedRenewalInfo: renewal && signer.signPayload({ ...shared, ...renewal }),
      ...data,
    },
  });
  return guest.send('appStoreNotifications', { signedPayload });
}

async function readEntitlement() {
  return (await guest.call('syncPurchases')).entitlement;
}

function alterPayload(token, fields) {
  const [header, payload, signature] = token.split('.');
  const altered = { ...JSON.parse(Buffer.from(payload, 'base64url')), ...fields };
  return [header, Buffer.from(JSON.stringify(altered)).toString('base64url'), signature].join('.');
}

describe('an App Store transaction', () => {
  it.each([
    ['a subscription', {}, { premiumUntil: '2027-01-31T00:00:00.000Z', lifetime: false }],
    ['a trial', { offerDiscountType: 'FREE_TRIAL' }, { trialUsed: true }],
    ['a lifetime purchase', LIFETIME, { premiumUntil: null, lifetime: true }],
    ['a Sandbox purchase', { environment: 'Sandbox' }, { trialUsed: false }],
  ])('grants %s', async (description, fields, expected) => {
    const { results, entitlement } = await sendToken(signTransaction(fields));

    expect(results).toEqual([{ status: 'granted' }]);
    expect(entitlement).toMatchObject({ isPremium: true, ...expected });
  });

  it.each([
    ['altered', 'rejected', () => alterPayload(signTransaction(), LIFETIME)],
    ['of another root', 'rejected', async () => signTransaction({}, await createAppStoreSigner())],
    ['of another app', 'rejected', () => signTransaction({ bundleId: 'test.other' })],
    ['of another product', 'rejected', () => signTransaction({ productId: 'tip' })],
    ['from Xcode', 'rejected', () => signTransaction({ environment: 'Xcode' })],
    ['not a JWS', 'rejected', () => 'a.b.c'],
    ['expired', 'inactive', () => signTransaction({ expiresDate: getDayMs(1) })],
    ['without an expiry', 'inactive', () => signTransaction({ expiresDate: undefined })],
    ['refunded', 'inactive', () => signTransaction({ ...LIFETIME, revocationDate: getDayMs(1) })],
  ])('grants nothing when it is %s', async (description, status, createToken) => {
    const { results, entitlement } = await sendToken(await createToken());

    expect(results).toEqual([{ status }]);
    expect(entitlement.isPremium).toBe(false);
  });
});

describe('an App Store notification', () => {
  const SECOND_PERIOD = { purchaseDate: getDayMs(30), expiresDate: getDayMs(60) };
  const REFUND = { transaction: { revocationDate: getDayMs(1) } };

  it('extends a renewed subscription', async () => {
    await sendToken(signTransaction());
    nowMs = getDayMs(31);

    await sendNotification('DID_RENEW', {
      transaction: SECOND_PERIOD,
      renewal: { autoRenewStatus: 1 },
    });

    expect(await readEntitlement()).toMatchObject({
      premiumUntil: '2027-03-02T00:00:00.000Z',
      subscription: { planId: 'monthly', willRenew: true },
    });
  });

  it('keeps Premium for the grace period, whatever the app sends meanwhile', async () => {
    await sendToken(signTransaction());
    nowMs = getDayMs(31);
    await sendNotification('DID_FAIL_TO_RENEW', {
      renewal: { gracePeriodExpiresDate: getDayMs(46), isInBillingRetryPeriod: true },
    });

    nowMs = getDayMs(45);
    const { entitlement } = await sendToken(signTransaction({ signedDate: nowMs }));
    expect(entitlement).toMatchObject({ isPremium: true, subscription: { hasBillingIssue: true } });

    nowMs = getDayMs(46);
    expect((await readEntitlement()).isPremium).toBe(false);
  });

  it('revokes a refunded purchase', async () => {
    await sendToken(signTransaction());

    await sendNotification('REFUND', REFUND);

    expect((await readEntitlement()).isPremium).toBe(false);
  });

  it('invalidates a transaction that was signed before the refund', async () => {
    await sendNotification('REFUND', REFUND);

    expect((await sendToken(signTransaction())).results).toEqual([{ status: 'inactive' }]);
  });

  it('reinstates a reversed refund, even when the refund is delivered again', async () => {
    await sendToken(signTransaction());
    nowMs = getDayMs(2);
    await sendNotification('REFUND_REVERSED');

    await sendNotification('REFUND', {
      transaction: { ...REFUND.transaction, signedDate: getDayMs(1) },
    });

    expect((await readEntitlement()).isPremium).toBe(true);
  });

  it('keeps the current period when an earlier one is refunded', async () => {
    nowMs = getDayMs(35);
    await sendToken(signTransaction({ ...SECOND_PERIOD, signedDate: getDayMs(30) }));

    await sendNotification('REFUND', REFUND);

    expect((await readEntitlement()).isPremium).toBe(true);
  });

  it('gives the same entitlement in any order of delivery', async () => {
    const history = [
      { signedDate: getDayMs(0) },
      { ...SECOND_PERIOD, signedDate: getDayMs(30) },
      { ...SECOND_PERIOD, signedDate: getDayMs(31), revocationDate: getDayMs(31) },
      { ...SECOND_PERIOD, signedDate: getDayMs(32) },
      { signedDate: getDayMs(33), revocationDate: getDayMs(33) },
    ];
    nowMs = getDayMs(35);

    async function expectSecondPeriod(transactions) {
      originalTransactionId = randomUUID();
      guest = createApiCaller({ apiUrl: server.apiUrl });
      for (const transaction of transactions) await sendNotification('REFUND', { transaction });
      const { entitlement } = await sendToken(signTransaction());
      expect(entitlement.premiumUntil).toBe('2027-03-02T00:00:00.000Z');
    }

    const orders = fc.shuffledSubarray(history, { minLength: history.length });
    await fc.assert(fc.asyncProperty(orders, expectSecondPeriod), { numRuns: 6 });
  });

  it.each([
    ['from Sandbox', 200, { environment: 'Sandbox', appAppleId: undefined }],
    ['without a transaction', 200, { signedTransactionInfo: undefined }],
    ['of another app', 400, { bundleId: 'test.other' }],
    ['with an unsigned transaction', 400, { signedTransactionInfo: 'a.b.c' }],
  ])(
    '%s gets status %d and leaves the Production purchase unchanged',
    async (description, status, data) => {
      await sendToken(signTransaction());

      expect((await sendNotification('REFUND', { ...REFUND, data })).status).toBe(status);
      expect((await readEntitlement()).isPremium).toBe(true);
    },
  );
});

describe('the production adapters', () => {
  const createEnvironment = () => ({
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_APP_ID: String(APP_ID),
    APPLE_ROOT_CERTIFICATES: signer.rootCertificate.toString('base64'),
    ANDROID_PACKAGE_NAME: BUNDLE_ID,
  });

  it.each(['appStore', 'play'])('reject a fake receipt sent for store %s', async (store) => {
    const { receiptVerifiers } = createBillingAdapters(createEnvironment());

    const verification = receiptVerifiers[store].verifyReceipt(
      createFakeReceipt({ purchaseKey: randomUUID() }),
    );

    await expect(verification).rejects.toMatchObject({ status: 'rejected' });
  });

  it('name the variable that a store lacks', async () => {
    const { receiptVerifiers } = createBillingAdapters({
      ...createEnvironment(),
      APPLE_APP_ID: '',
    });

    await expect(receiptVerifiers.appStore.verifyReceipt({ token: 'a.b.c' })).rejects.toMatchObject(
      { status: 'unavailable', message: 'Invalid configuration: APPLE_APP_ID is not set' },
    );
  });
});
