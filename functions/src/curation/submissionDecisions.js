import { formatGtin } from '../../shared/barcode.js';
import { stageBarWrite } from '../catalog/barRepository.js';
import { buildBar } from '../catalog/buildBar.js';
import { ApiError, createFieldError } from '../http/ApiError.js';
import { stagePhotoDeletion, stagePhotoPublication } from '../media/photoRepository.js';
import { getSubmissionReference } from '../submissions/submissionRepository.js';
import { stageAuditEntry } from './auditLog.js';
import {
  lockBar,
  lockBarcodes,
  lockListedBar,
  reviseBar,
  stageBarcodeLink,
  stageBarMerge,
} from './barRevisions.js';
import { runFollowUp, stageFollowUp } from './followUps.js';
import { resolveBarChanges, resolveMakerFacts } from './resolveBarChanges.js';
import { requireSubmission, toAnonymousSubmission } from './reviewQueue.js';

function assertUndecided({ id, status, submittedAt }, input) {
  if (status !== 'pending') {
    const message = `submissionId ${id} is already ${status}`;
    throw new ApiError('conflict', message, { reason: 'submissionDecided' });
  }
  if (submittedAt !== input.submittedAt) {
    const message = `submittedAt must be ${submittedAt}, received ${input.submittedAt}`;
    throw new ApiError('conflict', message, { reason: 'submissionChanged' });
  }
}

function toAuditSubject({ kind, barId, name, barcodes }) {
  return { id: barId, name: kind === 'newBar' ? name : `Barcode ${formatGtin(barcodes[0])}` };
}

/**
 * Commits one decision. `stageDecision(transaction, submission)` adds the writes of bars and
 * photos, and returns `{ fields, entry }`: the submission's new fields and the audit entry.
 */
function decideSubmission(services, caller, input, stageDecision) {
  const { firestore, getNow } = services;
  const reference = getSubmissionReference(firestore, input.submissionId);
  return firestore.runTransaction(async (transaction) => {
    const previous = requireSubmission(await transaction.get(reference));
    assertUndecided(previous, input);
    const { fields, entry } = await stageDecision(transaction, previous);

    const submission = { ...previous, ...fields, decidedAt: getNow().toISOString() };
    transaction.set(reference, submission);
    const subject = toAuditSubject(submission);
    stageAuditEntry(services, caller, transaction, { subject, ...entry });
    return { submission: toAnonymousSubmission(submission) };
  });
}

/** Returns the revision of the pending bar with the curator's `changes`. */
async function revisePendingBar(firestore, transaction, submission, changes) {
  const pendingBar = await lockBar(firestore, transaction, submission.barId);
  // The maker may have been added, edited or merged while the submission waited.
  const currentBar = { ...pendingBar, ...(await resolveMakerFacts(firestore, pendingBar)) };
  return reviseBar(currentBar, await resolveBarChanges(firestore, changes));
}

/** Publishes the photo if it is `listedImageUrl`, else deletes it. Returns the new `photoUrl`. */
function stagePhotoDecision(firestore, transaction, { photoUrl }, listedImageUrl) {
  if (photoUrl === listedImageUrl) {
    stagePhotoPublication(firestore, transaction, photoUrl);
    return photoUrl;
  }
  stagePhotoDeletion(firestore, transaction, photoUrl);
  return null;
}

async function stagePublication({ firestore, getNow }, transaction, submission, input) {
  const revision = await revisePendingBar(firestore, transaction, submission, input.changes);
  await lockBarcodes(firestore, transaction, { gtins: revision.bar.barcodes, ownerBarIds: [] });

  const createdAt = getNow().toISOString();
  const bar = buildBar({ ...revision.bar, status: 'published', authorId: null, createdAt });
  stageBarWrite(firestore, transaction, { bar });
  const photoUrl = stagePhotoDecision(firestore, transaction, submission, bar.imageUrl);
  const { name, type, makerId, makerName, cocoaPercent, origins, barcodes } = bar;
  return {
    fields: { name, type, makerId, makerName, cocoaPercent, origins, barcodes, photoUrl },
    changes: revision.changes,
  };
}

async function stageLink({ firestore }, transaction, submission, input) {
  const { barcodes = submission.barcodes, ...otherChanges } = input.changes;
  if (barcodes.length === 0 || Object.keys(otherChanges).length > 0) {
    throw createFieldError('changes', 'of a barcode link must hold only a non-empty barcodes list');
  }
  const bar = await lockListedBar(firestore, transaction, input.survivorBarId ?? submission.barId);
  const { changes } = await stageBarcodeLink(firestore, transaction, bar, barcodes);
  return { fields: { barcodes }, survivor: bar, changes };
}

async function stagePendingBarMerge({ firestore }, transaction, submission, input) {
  const survivor = await lockListedBar(firestore, transaction, input.survivorBarId);
  const revision = await revisePendingBar(firestore, transaction, submission, input.changes);
  const duplicate = revision.bar;
  const { bar, changes } = await stageBarMerge(firestore, transaction, { duplicate, survivor });
  stageFollowUp(firestore, transaction, { kind: 'barMerge', subjectId: duplicate.id });
  const photoUrl = stagePhotoDecision(firestore, transaction, submission, bar.imageUrl);
  return { fields: { photoUrl }, survivor, changes };
}

export function approveSubmission(services, caller, input) {
  return decideSubmission(services, caller, input, async (transaction, submission) => {
    const stageWrites = submission.kind === 'newBar' ? stagePublication : stageLink;
    const { fields, ...entry } = await stageWrites(services, transaction, submission, input);
    return {
      fields: { ...fields, status: 'approved' },
      entry: { ...entry, action: 'approveSubmission' },
    };
  });
}

function commitSubmissionMerge(services, caller, input) {
  return decideSubmission(services, caller, input, async (transaction, submission) => {
    const stageWrites = submission.kind === 'newBar' ? stagePendingBarMerge : stageLink;
    const { fields, ...entry } = await stageWrites(services, transaction, submission, input);
    return {
      fields: { ...fields, status: 'merged', mergedBarId: entry.survivor.id },
      entry: { ...entry, action: 'mergeSubmission' },
    };
  });
}

/** Repeating a merge changes nothing, except that it finishes moving the journal entries. */
export async function mergeSubmission(services, caller, input) {
  const reference = getSubmissionReference(services.firestore, input.submissionId);
  const stored = requireSubmission(await reference.get());
  const { submission } =
    stored.mergedBarId === input.survivorBarId
      ? { submission: toAnonymousSubmission(stored) }
      : await commitSubmissionMerge(services, caller, input);
  await runFollowUp(services, submission.barId);
  return { submission };
}

export function rejectSubmission(services, caller, input) {
  const { firestore } = services;
  const { reviewNote } = input;
  return decideSubmission(services, caller, input, async (transaction, submission) => {
    if (submission.photoUrl) {
      const pendingBar = await lockBar(firestore, transaction, submission.barId);
      stageBarWrite(firestore, transaction, { bar: buildBar({ ...pendingBar, imageUrl: null }) });
      stagePhotoDeletion(firestore, transaction, submission.photoUrl);
    }
    return {
      fields: { status: 'rejected', reviewNote, photoUrl: null },
      entry: { action: 'rejectSubmission', note: reviewNote },
    };
  });
}
