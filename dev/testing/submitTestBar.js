import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

/** Uploads a small JPEG as `author` and returns its URL. */
export async function uploadTestPhoto(author) {
  const create = { width: 40, height: 60, channels: 3, background: '#6B3421' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  return (await author.call('uploadPhoto', { photo: jpeg.toString('base64') })).photoUrl;
}

/** Submits a new bar, or a barcode link if `fields` has a `barId`, and returns the submission. */
export async function submitTestBar(author, fields) {
  const request = { submissionId: randomUUID(), name: 'Submitted Bar', type: 'dark', ...fields };
  return (await author.call('submitBar', request)).submission;
}

/** Returns the request of a curator's decision on the current version of `submission`. */
export function createDecision({ id, submittedAt }, fields) {
  return { submissionId: id, submittedAt, ...fields };
}
