import { readPendingSubmissions, toSubmissionDetail } from './submissionRepository.js';

/** Returns the caller's own pending submission of one of `gtins`, or null. */
export async function findPendingSubmission({ firestore }, caller, gtins) {
  if (caller.userId === null) return null;
  const [submission] = await readPendingSubmissions(firestore, caller.userId, gtins);
  return submission ? toSubmissionDetail(submission) : null;
}
