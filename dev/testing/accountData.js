import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { connectToEmulators } from '../backend/connectToEmulators.js';
import { createRandomBarcode } from './createRandomBarcode.js';
import { createTasting } from './createTasting.js';
import { createTestUser } from './createTestUser.js';
import { grantPremium } from './grantPremium.js';
import { registerPasskey } from './registerPasskey.js';
import { startApiServer } from './startApiServer.js';
import { storeTestBar } from './storeTestBar.js';

/** Starts the API on an empty database that accepts the tokens of `createTestUser`. */
export async function startIsolatedApiServer() {
  const projectId = `demo-${randomUUID()}`;
  return { projectId, ...(await startApiServer({ projectId, auth: connectToEmulators().auth })) };
}

/** Returns `{ path, data }` of every document under `parent`, a database or a document. */
export async function readAllDocuments(parent) {
  const collections = await parent.listCollections();
  // Unlike a query, this also lists missing documents that have subcollections.
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const subtrees = references
    .flat()
    .map(async (reference) => [
      { path: reference.path, data: (await reference.get()).data() },
      ...(await readAllDocuments(reference)),
    ]);
  return (await Promise.all(subtrees)).flat();
}

export async function readDocumentsMentioning(firestore, texts) {
  const documents = await readAllDocuments(firestore);
  return documents.filter((document) =>
    texts.some((text) => JSON.stringify(document).includes(text)),
  );
}

async function submitBarWithPhoto(user, photo) {
  const { photoUrl } = await user.call('uploadPhoto', { photo });
  const { submission } = await user.call('submitBar', {
    submissionId: randomUUID(),
    name: `Bar ${randomUUID()}`,
    makerName: 'Test Maker',
    type: 'dark',
    barcode: createRandomBarcode(),
    photoUrl,
  });
  return submission;
}

/** Has a curator approve, reject and merge one submission of `user` each. */
async function submitDecidedBars(apiUrl, user, photo, survivorBarId) {
  const curator = await createTestUser({ apiUrl, isCurator: true });
  for (const callName of ['approveSubmission', 'rejectSubmission', 'mergeSubmission']) {
    const { id: submissionId, submittedAt } = await submitBarWithPhoto(user, photo);
    await curator.call(callName, {
      submissionId,
      submittedAt,
      survivorBarId,
      reviewNote: 'Blurry',
    });
  }
}

/** Creates an account that has used every feature that stores something about a user. */
export async function createPopulatedAccount({ apiUrl, services }) {
  const user = await createTestUser({ apiUrl });
  const barcode = createRandomBarcode();
  const bar = await storeTestBar(services.firestore, { barcodes: [barcode.padStart(14, '0')] });
  const tasting = createTasting({ barId: bar.id, note: `Private note ${randomUUID()}` });
  const image = sharp({ create: { width: 400, height: 400, channels: 3, background: 'brown' } });
  const photo = (await image.jpeg().toBuffer()).toString('base64');

  await user.call('getAccount');
  await user.call('saveTasting', { tasting });
  await user.call('lookupBarcode', { scanId: randomUUID(), barcode, utcOffsetMinutes: 0 });
  await grantPremium(user);
  const { passkey } = await registerPasskey(user);
  const { challengeId } = await user.call('startPasskeyRegistration');
  const { photoUrl: unattachedPhotoUrl } = await user.call('uploadPhoto', { photo });
  const submission = await submitBarWithPhoto(user, photo);
  await submitDecidedBars(apiUrl, user, photo, bar.id);

  return { ...user, tasting, passkey, challengeId, photo, unattachedPhotoUrl, submission };
}
