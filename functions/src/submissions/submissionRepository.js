import { formatGtin } from '../../shared/barcode.js';

export function getSubmissionCollection(firestore) {
  return firestore.collection('submissions');
}

export function getSubmissionReference(firestore, submissionId) {
  return getSubmissionCollection(firestore).doc(submissionId);
}

export function queryUserSubmissions(firestore, userId) {
  return getSubmissionCollection(firestore).where('userId', '==', userId);
}

/** Returns the user's pending submissions that have one of `gtins`. */
export async function readPendingSubmissions(firestore, userId, gtins) {
  const { docs } = await queryUserSubmissions(firestore, userId)
    .where('status', '==', 'pending')
    .where('barcodes', 'array-contains-any', gtins)
    .get();
  return docs.map((document) => document.data());
}

/** Returns what the author may see of a stored submission; it never names the curator. */
export function toSubmissionDetail(submission) {
  return {
    id: submission.id,
    userId: submission.userId,
    kind: submission.kind,
    status: submission.status,
    barId: submission.barId,
    barcode: submission.barcodes.length > 0 ? formatGtin(submission.barcodes[0]) : null,
    name: submission.name,
    type: submission.type,
    makerId: submission.makerId,
    makerName: submission.makerName,
    cocoaPercent: submission.cocoaPercent,
    originIds: submission.origins.map((origin) => origin.id),
    origins: submission.origins,
    ingredients: submission.ingredients,
    ingredientText: submission.ingredientText,
    photoUrl: submission.photoUrl,
    reviewNote: submission.reviewNote,
    mergedBarId: submission.mergedBarId,
    createdAt: submission.createdAt,
    submittedAt: submission.submittedAt,
    decidedAt: submission.decidedAt,
  };
}
