import { Router } from 'express';

import { ApiError } from '../http/ApiError.js';
import { findPhotoReference } from './photoRepository.js';

const PUBLISHED_CACHE_CONTROL = 'public, max-age=31536000, immutable';
/** A rejection deletes the photo, so shared caches must not keep it. */
const UNPUBLISHED_CACHE_CONTROL = 'private, max-age=3600';

export function createMediaRouter({ firestore }) {
  return Router().get('/photos/:fileName', async (request, response) => {
    const photo = (await findPhotoReference(firestore, request.path)?.get())?.data();
    if (!photo) throw new ApiError('not_found', `No photo has the path ${request.path}`);

    const isPublished = photo.status === 'published';
    response.set({
      'Cache-Control': isPublished ? PUBLISHED_CACHE_CONTROL : UNPUBLISHED_CACHE_CONTROL,
      'Content-Type': 'image/jpeg',
      'X-Content-Type-Options': 'nosniff',
    });
    response.send(photo.jpeg);
  });
}
