import { DAY_MS } from '../../shared/durations.js';
import { MAX_DAILY_UPLOAD_COUNT, MAX_PHOTO_BYTES } from '../../shared/limits.js';
import { removePhotoSchema, uploadPhotoSchema } from '../../shared/schemas/mediaSchemas.js';
import { consumeRateLimit } from '../firestore/consumeRateLimit.js';
import { ApiError } from '../http/ApiError.js';
import { deleteUnchangedPhoto } from './photoCleanup.js';
import { createPhotoId, getPhotoCollection, getPhotoUrl, readOwnPhoto } from './photoRepository.js';
import { sanitizePhoto } from './sanitizePhoto.js';

const UNATTACHED_RETENTION_MS = DAY_MS;
const JSON_OVERHEAD_BYTES = 1024;
const MAX_BASE64_BYTES = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

async function uploadPhoto(services, caller, { photo }) {
  await consumeRateLimit(services, {
    name: 'uploads a day',
    subject: caller.userId,
    maxCount: MAX_DAILY_UPLOAD_COUNT,
    windowMs: DAY_MS,
  });
  const jpeg = await sanitizePhoto(Buffer.from(photo, 'base64'));
  const now = services.getNow();
  const reference = getPhotoCollection(services.firestore).doc(createPhotoId());
  await reference.create({
    jpeg,
    ownerId: caller.userId,
    status: 'uploaded',
    submissionId: null,
    createdAt: now.toISOString(),
    expiresAt: new Date(now.getTime() + UNATTACHED_RETENTION_MS),
  });
  return { photoUrl: getPhotoUrl(services.publicUrl, reference.id) };
}

/** A missing photo and another user's photo both succeed without effect, so neither is revealed. */
async function removePhoto(services, caller, { photoUrl }) {
  const snapshot = await readOwnPhoto(services, caller, photoUrl);
  if (!snapshot) return;
  if (snapshot.get('status') === 'attached') {
    const message = `photoUrl belongs to submission ${snapshot.get('submissionId')}`;
    throw new ApiError('conflict', message);
  }
  await deleteUnchangedPhoto(snapshot);
}

export const mediaCalls = {
  uploadPhoto: {
    access: 'account',
    schema: uploadPhotoSchema,
    maxBodyBytes: MAX_BASE64_BYTES + JSON_OVERHEAD_BYTES,
    handle: uploadPhoto,
  },
  removePhoto: { access: 'account', schema: removePhotoSchema, handle: removePhoto },
};
