import { validateIssuedPhotoUrl } from '../../functions/src/media/validateIssuedPhotoUrl.js';

/** Also accepts the URLs of the fake MediaStore, which have no stored photo. */
async function validatePhotoUrl(services, caller, input) {
  if (input.photoUrl.startsWith('fake://')) return null;
  return validateIssuedPhotoUrl(services, caller, input);
}

export function createDevMediaAdapters() {
  return { validatePhotoUrl };
}
