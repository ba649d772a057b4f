import { readBar } from '../catalog/barRepository.js';
import { ApiError } from '../http/ApiError.js';
import {
  getSubmissionCollection,
  getSubmissionReference,
  toSubmissionDetail,
} from '../submissions/submissionRepository.js';
import { findLikelyDuplicates } from './findLikelyDuplicates.js';
import { toEditableBar } from './toEditableBar.js';

const MAX_QUEUE_LENGTH = 100;

/** Curators decide on the content of a submission and do not learn its author. */
export function toAnonymousSubmission(submission) {
  const { userId, ...fields } = toSubmissionDetail(submission);
  return fields;
}

export function requireSubmission(snapshot) {
  if (snapshot.exists) return snapshot.data();
  throw new ApiError('not_found', `No submission has submissionId ${snapshot.id}`);
}

export function queryPendingSubmissions(firestore) {
  return getSubmissionCollection(firestore).where('status', '==', 'pending');
}

/** Returns the oldest pending submissions and the count of all of them. */
export async function listPendingSubmissions({ firestore }) {
  const query = queryPendingSubmissions(firestore);
  const [{ docs }, countSnapshot] = await Promise.all([
    query.orderBy('submittedAt').limit(MAX_QUEUE_LENGTH).get(),
    query.count().get(),
  ]);
  return {
    submissions: docs.map((document) => toAnonymousSubmission(document.data())),
    totalCount: countSnapshot.data().count,
  };
}

export async function getSubmissionReview(services, caller, { submissionId }) {
  const { firestore } = services;
  const submission = requireSubmission(await getSubmissionReference(firestore, submissionId).get());
  const bar = await readBar(firestore, submission.barId);
  if (!bar) throw new ApiError('not_found', `No bar has barId ${submission.barId}`);
  return {
    submission: toAnonymousSubmission(submission),
    bar: toEditableBar(bar),
    duplicates: await findLikelyDuplicates(services, bar, submission.barcodes),
  };
}
