import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createFakeReceipt } from '../billing/fakeReceipts.js';
import { createSoftwareAuthenticator } from '../fakes/createSoftwareAuthenticator.js';
import { fetchLatestCode } from '../mail/inbox.js';
import { createRandomBarcode } from './createRandomBarcode.js';
import { createRandomEmail } from './createRandomRecipient.js';
import { createTasting } from './createTasting.js';
import { createTestUser } from './createTestUser.js';
import { grantPremium } from './grantPremium.js';
import { registerPasskey } from './registerPasskey.js';
import { storeTestBar } from './storeTestBar.js';
import { createDecision, submitTestBar, uploadTestPhoto } from './submitTestBar.js';

const SAMPLE_PHOTO = { width: 900, height: 1200, channels: 3, background: '#6B3421' };

const getTime = () => new Date().toISOString();

async function grantPremiumAndRate({ caller, bar }) {
  await grantPremium(caller);
  await caller.call('saveTasting', {
    tasting: createTasting({ barId: bar.id, flavorTags: ['citrus'] }),
  });
}

function storeOtherBar({ firestore }) {
  return storeTestBar(firestore, { makerName: `Maker ${randomUUID()}` });
}

async function createSubmissionDecision({ caller }, fields) {
  return createDecision(await submitTestBar(caller, { barcode: createRandomBarcode() }), fields);
}

/** By call name: a function that arranges what the call needs and returns a valid input. */
const INPUT_FACTORIES = {
  lookupBarcode: ({ bar }) => ({
    scanId: randomUUID(),
    barcode: bar.barcodes[0],
    utcOffsetMinutes: 60,
  }),
  getScanQuota: () => ({ utcOffsetMinutes: 60 }),
  getBar: ({ bar }) => ({ barId: bar.id }),
  searchBars: ({ bar }) => ({
    query: bar.name,
    type: bar.type,
    minCocoaPercent: 0,
    maxCocoaPercent: 100,
    originIds: bar.originIds,
    makerIds: [bar.makerId],
    sort: 'score',
    pageNumber: 1,
  }),
  getRecommendations: (context) => grantPremiumAndRate(context).then(() => ({})),
  getSimilarBars: ({ caller, bar }) => grantPremium(caller).then(() => ({ barId: bar.id })),
  syncPurchases: () => ({
    receipts: [createFakeReceipt({ purchaseKey: randomUUID() })],
    isRestore: false,
  }),

  requestSignInCode: () => ({ email: createRandomEmail() }),
  async verifySignInCode({ caller }) {
    const email = createRandomEmail();
    const { challengeId } = await caller.call('requestSignInCode', { email });
    return { email, challengeId, code: await fetchLatestCode({ email }) };
  },
  async finishPasskeyRegistration({ caller }) {
    const { challengeId, options } = await caller.call('startPasskeyRegistration');
    return {
      challengeId,
      name: 'Phone',
      credential: await createSoftwareAuthenticator().createCredential(options),
    };
  },
  async finishPasskeySignIn({ caller }) {
    const { authenticator } = await registerPasskey(caller);
    const { challengeId, options } = await caller.call('startPasskeySignIn');
    return { challengeId, credential: await authenticator.signChallenge(options) };
  },
  deletePasskey: async ({ caller }) => ({ passkeyId: (await registerPasskey(caller)).passkey.id }),

  saveTasting: ({ bar }) => ({
    tasting: createTasting({ barId: bar.id, flavorTags: ['fig'], note: 'Good.' }),
  }),
  deleteTasting: () => ({ tastingId: randomUUID(), updatedAt: getTime() }),
  addToCollection: ({ bar }) => ({ barId: bar.id, updatedAt: getTime() }),
  removeFromCollection: ({ bar }) => ({ barId: bar.id, updatedAt: getTime() }),
  saveJournalChanges: ({ bar }) => ({
    tastings: [createTasting({ barId: bar.id })],
    collectionItems: [{ barId: bar.id, addedAt: getTime(), updatedAt: getTime() }],
    sentAt: getTime(),
  }),
  getJournalChanges: (context) => grantPremiumAndRate(context).then(() => ({ cursor: null })),

  uploadPhoto: async () => ({
    photo: (await sharp({ create: SAMPLE_PHOTO }).jpeg().toBuffer()).toString('base64'),
  }),
  removePhoto: async ({ caller }) => ({ photoUrl: await uploadTestPhoto(caller) }),
  submitBar: ({ bar }) => ({
    submissionId: randomUUID(),
    name: 'Sample Bar',
    type: 'dark',
    barcode: createRandomBarcode(),
    makerName: bar.makerName,
    cocoaPercent: 70,
    originIds: bar.originIds,
    ingredients: 'Cocoa beans, sugar',
    photoUrl: null,
  }),

  getSubmissionReview: createSubmissionDecision,
  approveSubmission: (context) =>
    createSubmissionDecision(context, { changes: { makerName: 'Sample Maker', cocoaPercent: 70 } }),
  rejectSubmission: (context) => createSubmissionDecision(context, { reviewNote: 'Not a bar.' }),
  mergeSubmission: async (context) =>
    createSubmissionDecision(context, { survivorBarId: (await storeOtherBar(context)).id }),
  searchBarsByBarcode: ({ bar }) => ({ barcode: bar.barcodes[0] }),
  getEditableBar: ({ bar }) => ({ barId: bar.id }),
  async updateBar(context) {
    const barId = (await storeOtherBar(context)).id;
    const { revision } = (await context.caller.call('getEditableBar', { barId })).bar;
    const changes = {
      name: 'Edited Bar',
      origins: [{ country: 'Peru' }],
      ingredients: ['Sugar'],
      scoreOverride: 50,
      awards: [{ name: 'Award', year: 2025, level: 'Gold' }],
    };
    return { barId, revision, changes };
  },
  addBarcode: async (context) => ({
    barId: (await storeOtherBar(context)).id,
    barcode: createRandomBarcode(),
  }),
  mergeBars: async (context) => ({
    barId: (await storeOtherBar(context)).id,
    survivorBarId: (await storeOtherBar(context)).id,
  }),
  updateMaker: async (context) => ({
    makerId: (await storeOtherBar(context)).makerId,
    name: `Maker ${randomUUID()}`,
    country: 'Peru',
  }),
  mergeMakers: async (context) => ({
    makerId: (await storeOtherBar(context)).makerId,
    survivorMakerId: (await storeOtherBar(context)).makerId,
  }),
  listAuditEntries: () => ({ cursor: null }),
};

/**
 * Returns a new `caller` who may make the call, and a valid `input` for it. `bar` is a stored bar
 * with a barcode. A call without a factory takes no input.
 */
export async function createSampleRequest(callName, { apiUrl, firestore, bar }) {
  const caller = await createTestUser({ apiUrl, isCurator: true });
  const input = (await INPUT_FACTORIES[callName]?.({ caller, firestore, bar })) ?? {};
  return { caller, input };
}
