import { emptySchema } from '../../shared/schemas/fieldSchemas.js';
import { submitBarSchema } from '../../shared/schemas/submissionSchemas.js';
import { queryUserSubmissions, toSubmissionDetail } from './submissionRepository.js';
import { submitBar } from './submitBar.js';

async function listSubmissions({ firestore }, caller) {
  const { docs } = await queryUserSubmissions(firestore, caller.userId).get();
  const submissions = docs
    .map((document) => toSubmissionDetail(document.data()))
    .sort((first, second) => second.submittedAt.localeCompare(first.submittedAt));
  return { submissions };
}

export const submissionCalls = {
  submitBar: { access: 'account', schema: submitBarSchema, handle: submitBar },
  listSubmissions: { access: 'account', schema: emptySchema, handle: listSubmissions },
};
