import { createMakerId } from '../catalog/catalogIds.js';
import { getMakerReference, readMaker } from '../catalog/makerRepository.js';
import { ApiError, createFieldError } from '../http/ApiError.js';
import { stageAuditEntry } from './auditLog.js';
import { runFollowUp, stageFollowUp } from './followUps.js';
import { listChanges } from './listChanges.js';

/** Returns the maker with `makerId` or the one that replaced it; null if there is none. */
async function lockMaker(firestore, transaction, makerId) {
  await transaction.get(getMakerReference(firestore, makerId));
  return readMaker(firestore, makerId);
}

function assertMakerListed(maker, makerId) {
  if (!maker) throw new ApiError('not_found', `No maker has makerId ${makerId}`);
  if (maker.id !== makerId) {
    const message = `makerId ${makerId} was merged into ${maker.id}`;
    throw new ApiError('conflict', message, { reason: 'makerMerged' });
  }
}

function stageMakerWrite(firestore, transaction, maker, mergedIntoMakerId = null) {
  transaction.set(getMakerReference(firestore, maker.id), { ...maker, mergedIntoMakerId });
  stageFollowUp(firestore, transaction, { kind: 'makerChange', subjectId: maker.id });
}

/** Makes `name` resolve to the maker in later imports and submissions, which derive ids from it. */
async function stageNameAlias(firestore, transaction, { id, name }) {
  const aliasId = createMakerId(name);
  if (aliasId === id) return;
  const existingMaker = await lockMaker(firestore, transaction, aliasId);
  if (existingMaker && existingMaker.id !== id) {
    const message = `name ${JSON.stringify(name)} belongs to makerId ${existingMaker.id}`;
    throw new ApiError('conflict', message, { reason: 'makerNameTaken', existingMaker });
  }
  const alias = { id: aliasId, name, country: null, mergedIntoMakerId: id };
  transaction.set(getMakerReference(firestore, aliasId), alias);
}

export async function updateMaker(services, caller, { makerId, name, country }) {
  const { firestore } = services;
  const maker = { id: makerId, name, country };
  await firestore.runTransaction(async (transaction) => {
    const previousMaker = await lockMaker(firestore, transaction, makerId);
    assertMakerListed(previousMaker, makerId);
    if (name !== previousMaker.name) await stageNameAlias(firestore, transaction, maker);
    stageMakerWrite(firestore, transaction, maker);

    const changes = listChanges(previousMaker, maker);
    if (changes.length === 0) return;
    const entry = { action: 'updateMaker', subject: maker, changes };
    stageAuditEntry(services, caller, transaction, entry);
  });
  await runFollowUp(services, makerId);
  return { maker };
}

/** Repeating a merge changes nothing, except that it finishes moving the bars. */
export async function mergeMakers(services, caller, { makerId, survivorMakerId }) {
  if (makerId === survivorMakerId) {
    throw createFieldError('survivorMakerId', `must differ from makerId, received ${makerId}`);
  }
  const { firestore } = services;
  const maker = await firestore.runTransaction(async (transaction) => {
    const duplicate = await lockMaker(firestore, transaction, makerId);
    const previousSurvivor = await lockMaker(firestore, transaction, survivorMakerId);
    assertMakerListed(previousSurvivor, survivorMakerId);
    if (duplicate?.id === survivorMakerId) return previousSurvivor;
    assertMakerListed(duplicate, makerId);

    const survivor = {
      ...previousSurvivor,
      country: previousSurvivor.country ?? duplicate.country,
    };
    stageMakerWrite(firestore, transaction, duplicate, survivorMakerId);
    stageMakerWrite(firestore, transaction, survivor);
    const changes = listChanges(previousSurvivor, survivor);
    const entry = { action: 'mergeMakers', subject: duplicate, survivor, changes };
    stageAuditEntry(services, caller, transaction, entry);
    return survivor;
  });
  await runFollowUp(services, makerId);
  await runFollowUp(services, survivorMakerId);
  return { maker };
}
