import { createTestUser } from './createTestUser.js';

/** Has a new curator make the decision `callName`, such as "approveSubmission", on `submission`. */
export async function decideSubmission(callName, { id, submittedAt }, input) {
  const curator = await createTestUser({ isCurator: true });
  return curator.call(callName, { submissionId: id, submittedAt, ...input });
}
