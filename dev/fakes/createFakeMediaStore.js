import { v4 as createUuid } from 'uuid';

import { RequestError } from '../../src/data/RequestError.js';

/** Keeps uploads in `files`, by `fake://` URL. Set `isFailing` to make uploads fail. */
export function createFakeMediaStore() {
  const mediaStore = {
    files: new Map(),
    isFailing: false,
    async upload(localUri, { onProgress } = {}) {
      if (mediaStore.isFailing) throw new RequestError('unreachable', 'The fake upload failed');
      const url = `fake://photos/${createUuid()}.jpg`;
      mediaStore.files.set(url, localUri);
      onProgress?.(1);
      return url;
    },
    async remove(url) {
      mediaStore.files.delete(url);
    },
  };
  return mediaStore;
}
