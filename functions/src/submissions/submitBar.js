import { createHash } from 'node:crypto';

import { parseBarcode } from '../../shared/barcode.js';
import { DAY_MS } from '../../shared/durations.js';
import { MAX_DAILY_SUBMISSION_COUNT } from '../../shared/limits.js';
import { readEntitlement } from '../billing/readEntitlement.js';
import { getBarcodeReference, readBar } from '../catalog/barRepository.js';
import { toBarDetail } from '../catalog/toBarDetail.js';
import { consumeRateLimit } from '../firestore/consumeRateLimit.js';
import { retryOnConflict, stageConditionalWrite } from '../firestore/retryOnConflict.js';
import { ApiError } from '../http/ApiError.js';
import { stageSubmittedBar } from './stageSubmittedBar.js';
import {
  getSubmissionReference,
  readPendingSubmissions,
  toSubmissionDetail,
} from './submissionRepository.js';

const PUBLISHED_STATUSES = ['approved', 'merged'];

/** Returns whether `previous`, the stored submission with the request's id, answers the request. */
function isSettled(caller, { input, requestHash }, previous) {
  if (!previous) return false;
  if (previous.userId !== caller.userId) {
    throw new ApiError('conflict', `submissionId ${input.submissionId} is already in use`);
  }
  if (previous.requestHash === requestHash || PUBLISHED_STATUSES.includes(previous.status)) {
    return true;
  }
  // The author may have rated the pending bar, which a link would leave without a submission.
  if (previous.kind === 'newBar' && input.kind === 'barcodeLink') {
    throw new ApiError('conflict', `submissionId ${input.submissionId} proposes a new bar`);
  }
  return false;
}

async function findPublishedBarId(firestore, gtins) {
  const snapshots = await firestore.getAll(
    ...gtins.map((gtin) => getBarcodeReference(firestore, gtin)),
  );
  return snapshots.find((snapshot) => snapshot.exists)?.get('barId');
}

/** Returns the response for a barcode that the catalog or the caller already has, or null. */
async function findDuplicate(services, caller, { input, gtins }) {
  if (gtins.length === 0) return null;
  const { firestore } = services;
  const [publishedBarId, pendingSubmissions] = await Promise.all([
    findPublishedBarId(firestore, gtins),
    readPendingSubmissions(firestore, caller.userId, gtins),
  ]);
  const others = pendingSubmissions.filter(
    ({ id, kind }) => id !== input.submissionId && kind === input.kind,
  );

  const barId = publishedBarId ?? others.find(({ kind }) => kind === 'newBar')?.barId;
  if (barId) {
    const bar = await readBar(firestore, barId);
    return { existingBar: toBarDetail(bar, await readEntitlement(services, caller)) };
  }
  const sameLink = others.find((submission) => submission.barId === input.barId);
  return sameLink ? { submission: toSubmissionDetail(sameLink) } : null;
}

function buildSubmission(caller, { input, gtins, requestHash, previous }, bar, now) {
  return {
    id: input.submissionId,
    userId: caller.userId,
    kind: input.kind,
    status: 'pending',
    barId: bar.id,
    barcodes: gtins,
    name: bar.name,
    type: bar.type,
    makerId: bar.makerId,
    makerName: bar.makerName,
    cocoaPercent: bar.cocoaPercent,
    origins: bar.origins,
    ingredients: bar.ingredients,
    ingredientText: input.ingredients ?? null,
    photoUrl: input.photoUrl ?? null,
    reviewNote: null,
    mergedBarId: null,
    requestHash,
    createdAt: previous?.createdAt ?? now,
    submittedAt: now,
    decidedAt: null,
  };
}

async function writeSubmission(services, caller, request, snapshot) {
  const revision = { ...request, previous: snapshot.data() };
  const batch = services.firestore.batch();
  const bar = await stageSubmittedBar(services, caller, batch, revision);
  const submission = buildSubmission(caller, revision, bar, services.getNow().toISOString());
  stageConditionalWrite(batch, snapshot, submission);
  await batch.commit();
  return { submission: toSubmissionDetail(submission) };
}

/**
 * Creates the submission `input.submissionId`, or replaces the caller's pending or rejected one.
 * Repeating a request changes nothing, even after a curator's decision.
 */
export function submitBar(services, caller, input) {
  const request = {
    input,
    gtins: input.barcode ? parseBarcode(input.barcode).gtins : [],
    requestHash: createHash('sha256').update(JSON.stringify(input)).digest('hex'),
  };
  let rateLimitResult;

  return retryOnConflict(async () => {
    const snapshot = await getSubmissionReference(services.firestore, input.submissionId).get();
    if (isSettled(caller, request, snapshot.data())) {
      return { submission: toSubmissionDetail(snapshot.data()) };
    }
    // A duplicate counts too, or this call would be a barcode lookup without a limit.
    rateLimitResult ??= consumeRateLimit(services, {
      name: 'submissions a day',
      subject: caller.userId,
      maxCount: MAX_DAILY_SUBMISSION_COUNT,
      windowMs: DAY_MS,
    });
    await rateLimitResult;

    const duplicate = await findDuplicate(services, caller, request);
    return duplicate ?? writeSubmission(services, caller, request, snapshot);
  });
}
