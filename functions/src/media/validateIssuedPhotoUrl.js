import { createFieldError } from '../http/ApiError.js';
import { readOwnPhoto } from './photoRepository.js';

/**
 * Returns the snapshot of the photo at `photoUrl`, or throws a 400 error unless `uploadPhoto`
 * issued the URL to `caller` and no other submission uses it.
 */
export async function validateIssuedPhotoUrl(services, caller, { photoUrl, submissionId }) {
  const snapshot = await readOwnPhoto(services, caller, photoUrl);
  if (!snapshot) {
    throw createFieldError('photoUrl', 'must be an unexpired URL that uploadPhoto issued to you');
  }
  if (![null, submissionId].includes(snapshot.get('submissionId'))) {
    throw createFieldError('photoUrl', 'must not belong to another submission');
  }
  return snapshot;
}
