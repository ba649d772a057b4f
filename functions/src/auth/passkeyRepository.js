import { createHash } from 'node:crypto';

import { getUserReference } from './userDocuments.js';

export function getPasskeyCollection(firestore, userId) {
  return getUserReference(firestore, userId).collection('passkeys');
}

/** A credential id can be longer than a document id, so a passkey's id is its hash. */
export function createPasskeyId(credentialId) {
  return createHash('sha256').update(credentialId).digest('hex');
}

export async function readPasskeys(firestore, userId) {
  const snapshot = await getPasskeyCollection(firestore, userId).orderBy('createdAt').get();
  return snapshot.docs.map((document) => document.data());
}

export function toPasskeySummary({ id, name, createdAt, lastUsedAt }) {
  return { id, name, createdAt, lastUsedAt };
}
