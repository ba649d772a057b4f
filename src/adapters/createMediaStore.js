import { UPLOAD_TIMEOUT_MS } from '../constants/timeouts.js';

/**
 * Returns the MediaStore. `upload(localUri, { userId, onProgress })` stores the JPEG of a data URI
 * from the image picker and resolves to its URL; `onProgress` receives a fraction from 0 to 1.
 * `remove(url, { userId })` deletes an upload, and succeeds if it is already gone. Both reject with
 * a RequestError.
 */
export function createMediaStore({ api }) {
  return {
    async upload(localUri, { userId, onProgress } = {}) {
      const { photoUrl } = await api.call(
        'uploadPhoto',
        { photo: localUri.slice(localUri.indexOf(',') + 1) },
        {
          userId,
          timeoutMs: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        },
      );
      return photoUrl;
    },

    async remove(url, { userId } = {}) {
      await api.call('removePhoto', { photoUrl: url }, { userId });
    },
  };
}
