import { isListedBar, readBar, stageBarWrite } from '../catalog/barRepository.js';
import { ApiError, createFieldError } from '../http/ApiError.js';
import { stagePhotoDeletion } from '../media/photoRepository.js';
import { stageAuditEntry } from './auditLog.js';
import {
  assertBarListed,
  lockBar,
  lockBarcodes,
  lockListedBar,
  reviseBar,
  stageBarcodeLink,
  stageBarMerge,
} from './barRevisions.js';
import { findLikelyDuplicates } from './findLikelyDuplicates.js';
import { runFollowUp, stageFollowUp } from './followUps.js';
import { resolveBarChanges } from './resolveBarChanges.js';
import { getBarRevision, toEditableBar } from './toEditableBar.js';

async function readEditableBar(firestore, barId) {
  const bar = await readBar(firestore, barId);
  if (!bar || !isListedBar(bar)) {
    throw new ApiError('not_found', `No published bar has barId ${barId}`);
  }
  return toEditableBar(bar);
}

export async function getEditableBar(services, caller, { barId }) {
  const bar = await readEditableBar(services.firestore, barId);
  return { bar, duplicates: await findLikelyDuplicates(services, bar, []) };
}

function stageEditEntry(services, caller, transaction, { bar, changes }) {
  if (changes.length === 0) return;
  stageAuditEntry(services, caller, transaction, { action: 'updateBar', subject: bar, changes });
}

export async function updateBar(services, caller, input) {
  const { firestore } = services;
  const facts = await resolveBarChanges(firestore, input.changes);

  await firestore.runTransaction(async (transaction) => {
    const previousBar = await lockBar(firestore, transaction, input.barId);
    assertBarListed(previousBar);
    const revision = reviseBar(previousBar, facts);
    if (revision.changes.length === 0) return;
    if (getBarRevision(previousBar) !== input.revision) {
      const message = `barId ${input.barId} changed after revision ${input.revision}`;
      throw new ApiError('conflict', message, { reason: 'barChanged' });
    }
    const gtins = revision.bar.barcodes;
    await lockBarcodes(firestore, transaction, { gtins, ownerBarIds: [input.barId] });

    stageBarWrite(firestore, transaction, revision);
    if (revision.bar.imageUrl !== previousBar.imageUrl) {
      stagePhotoDeletion(firestore, transaction, previousBar.imageUrl);
    }
    stageEditEntry(services, caller, transaction, revision);
  });
  return { bar: await readEditableBar(firestore, input.barId) };
}

export async function addBarcode(services, caller, { barId, barcode: gtins }) {
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    const bar = await lockListedBar(firestore, transaction, barId);
    const revision = await stageBarcodeLink(firestore, transaction, bar, gtins);
    stageEditEntry(services, caller, transaction, revision);
  });
  return { bar: await readEditableBar(firestore, barId) };
}

/** Repeating a merge changes nothing, except that it finishes moving the journal entries. */
export async function mergeBars(services, caller, { barId, survivorBarId }) {
  if (barId === survivorBarId) {
    throw createFieldError('survivorBarId', `must differ from barId, received ${survivorBarId}`);
  }
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    const duplicate = await lockBar(firestore, transaction, barId);
    if (duplicate.mergedIntoBarId === survivorBarId) return;
    const survivor = await lockBar(firestore, transaction, survivorBarId);
    assertBarListed(duplicate);
    assertBarListed(survivor);

    const { bar, changes } = await stageBarMerge(firestore, transaction, { duplicate, survivor });
    // A merged bar cannot be edited, so no curator could remove its photo later.
    if (bar.imageUrl !== duplicate.imageUrl) {
      stagePhotoDeletion(firestore, transaction, duplicate.imageUrl);
    }
    stageFollowUp(firestore, transaction, { kind: 'barMerge', subjectId: barId });
    const entry = { action: 'mergeBars', subject: duplicate, survivor, changes };
    stageAuditEntry(services, caller, transaction, entry);
  });
  await runFollowUp(services, barId);
  return { bar: await readEditableBar(firestore, survivorBarId) };
}
