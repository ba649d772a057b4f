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
  const documents = [];
  for (const collection of await parent.listCollections()) {
    // Unlike a query, this also lists missing documents that have subcollections.
    for (const reference of await collection.listDocuments()) {
      const [snapshot, descendants] = await Promise.all([
        reference.get(),
        readAllDocuments(reference),
      ]);
      documents.push({ path: reference.path, data: snapshot.data() }, ...descendants);
    }
  }
  return documents;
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

  return { ...user, tasting, passkey, challengeId, photo, unattachedPhotoUrl, submission };
}
