import { randomBytes } from 'node:crypto';

const PHOTO_ID_BYTES = 24;
const PHOTO_PATH_PATTERN = /\/photos\/([0-9a-f]{48})\.jpg$/;
const METADATA_FIELDS = ['ownerId', 'status', 'submissionId'];

export function getPhotoCollection(firestore) {
  return firestore.collection('photos');
}

/** The id is the only protection of an unpublished photo, so it must be unguessable. */
export function createPhotoId() {
  return randomBytes(PHOTO_ID_BYTES).toString('hex');
}

export function getPhotoUrl(publicUrl, photoId) {
  return `${publicUrl}/photos/${photoId}.jpg`;
}

/** Returns the document that a photo URL or path names; null for any other value. */
export function findPhotoReference(firestore, photoUrl) {
  const [, photoId] = PHOTO_PATH_PATTERN.exec(photoUrl ?? '') ?? [];
  return photoId ? getPhotoCollection(firestore).doc(photoId) : null;
}

/** Returns the snapshot, without the image, of a photo that `caller` uploaded; otherwise null. */
export async function readOwnPhoto({ firestore, publicUrl }, caller, photoUrl) {
  const reference = findPhotoReference(firestore, photoUrl);
  if (!reference || photoUrl !== getPhotoUrl(publicUrl, reference.id)) return null;
  const [snapshot] = await firestore.getAll(reference, { fieldMask: METADATA_FIELDS });
  return snapshot.get('ownerId') === caller.userId ? snapshot : null;
}

/** Exempts an uploaded photo from the cleanup. The write fails if it changed since `snapshot`. */
export function stagePhotoAttachment(batch, snapshot, submissionId) {
  const fields = { status: 'attached', submissionId, expiresAt: null };
  batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
}

/** Hands a photo to the catalog, so it outlives its owner's account. `photoUrl` may be null. */
export function stagePhotoPublication(firestore, writer, photoUrl) {
  const reference = findPhotoReference(firestore, photoUrl);
  if (!reference) return;
  writer.update(reference, { status: 'published', ownerId: null, submissionId: null });
}

/** `photoUrl` may be null, or the URL of an image that is stored elsewhere. */
export function stagePhotoDeletion(firestore, writer, photoUrl) {
  const reference = findPhotoReference(firestore, photoUrl);
  if (reference) writer.delete(reference);
}
