import { createHash } from 'node:crypto';

import { getUserReference } from '../auth/userDocuments.js';
import { retryOnConflict, stageConditionalWrite } from '../firestore/retryOnConflict.js';
import { summarizeGrants, toGrant } from './grants.js';

const EMPTY_PURCHASE = {
  store: null,
  transaction: null,
  renewal: null,
  isReplaced: false,
  trialUsed: false,
  receipt: null,
  recheckAt: null,
  userId: null,
  deviceIds: [],
};

/** `purchaseKey` is the App Store's original transaction id or the Play purchase token. */
export function createPurchaseId(store, purchaseKey) {
  return createHash('sha256').update(`${store}:${purchaseKey}`).digest('hex');
}

export function getDeviceReference(firestore, deviceId) {
  return firestore.collection('devices').doc(deviceId);
}

function readHolders(firestore, getReference, holderIds) {
  const references = [...new Set(holderIds)]
    .filter((holderId) => holderId !== null)
    .map((holderId) => getReference(firestore, holderId));
  return references.length > 0 ? firestore.getAll(...references) : [];
}

function replaceGrant(holderSnapshot, purchaseId, grant) {
  const { [purchaseId]: previousGrant, ...otherGrants } = holderSnapshot.get('grants') ?? {};
  return grant ? { ...otherGrants, [purchaseId]: grant } : otherGrants;
}

function buildUserFields(userSnapshot, grants, now) {
  const summary = summarizeGrants(Object.values(grants));
  return {
    ...summary,
    grants,
    trialUsed: summary.trialUsed || userSnapshot.get('trialUsed') === true,
    createdAt: userSnapshot.get('createdAt') ?? now.toISOString(),
  };
}

async function writePurchase({ firestore, getNow }, snapshot, previous, purchase) {
  const [deviceSnapshots, userSnapshots] = await Promise.all([
    readHolders(firestore, getDeviceReference, [...previous.deviceIds, ...purchase.deviceIds]),
    readHolders(firestore, getUserReference, [previous.userId, purchase.userId]),
  ]);
  const batch = firestore.batch();
  stageConditionalWrite(batch, snapshot, purchase);
  for (const deviceSnapshot of deviceSnapshots) {
    const grant = purchase.deviceIds.includes(deviceSnapshot.id) ? toGrant(purchase) : null;
    const grants = replaceGrant(deviceSnapshot, snapshot.id, grant);
    stageConditionalWrite(batch, deviceSnapshot, { grants });
  }
  for (const userSnapshot of userSnapshots) {
    const grant = purchase.userId === userSnapshot.id ? toGrant(purchase) : null;
    const grants = replaceGrant(userSnapshot, snapshot.id, grant);
    stageConditionalWrite(batch, userSnapshot, buildUserFields(userSnapshot, grants, getNow()));
  }
  await batch.commit();
}

/**
 * Applies `update`, a pure function from purchase to purchase, and resolves to the result. The
 * purchase and the grants of its previous and current holders change in one commit.
 */
export function updatePurchase(services, purchaseId, update) {
  return retryOnConflict(async () => {
    const snapshot = await services.firestore.collection('purchases').doc(purchaseId).get();
    const previous = snapshot.data() ?? EMPTY_PURCHASE;
    const purchase = update(previous);
    if (JSON.stringify(purchase) !== JSON.stringify(previous)) {
      await writePurchase(services, snapshot, previous, purchase);
    }
    return purchase;
  });
}
