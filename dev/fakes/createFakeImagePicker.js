import { SAMPLE_PHOTO_URI } from './samplePhoto.js';

/** Picks a sample wrapper. Set `status` to "cancelled" or "denied" for the other results. */
export function createFakeImagePicker() {
  const imagePicker = {
    status: 'picked',
    async pickPhoto() {
      const { status } = imagePicker;
      return status === 'picked' ? { status, uri: SAMPLE_PHOTO_URI } : { status };
    },
  };
  return imagePicker;
}
