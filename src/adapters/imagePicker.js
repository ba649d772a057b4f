import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_EDGE_PIXELS } from '../../functions/shared/schemas/mediaSchemas.js';

const JPEG_QUALITY = 0.7;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function getResizeOptions({ width, height }) {
  return width >= height
    ? { width: Math.min(width, MAX_PHOTO_EDGE_PIXELS) }
    : { height: Math.min(height, MAX_PHOTO_EDGE_PIXELS) };
}

/** The picker's file can be HEIC and can keep its GPS tags; encoding the pixels drops both. */
async function encodePhoto(fileUri) {
  // Rendering applies the EXIF orientation, which decides the longer edge.
  const original = await renderImage(ImageManipulator.manipulate(fileUri));
  const resized = await renderImage(
    ImageManipulator.manipulate(original).resize(getResizeOptions(original)),
  ).finally(() => original.release());
  const { base64, uri } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => resized.release());
  new File(uri).delete();
  return `data:image/jpeg;base64,${base64}`;
}

/**
 * `pickPhoto(source)`, with source "camera" or "library", resolves to `{ status: 'picked', uri }`,
 * `{ status: 'cancelled' }` or `{ status: 'denied' }`. `uri` is a data URI of a resized JPEG without
 * metadata: a draft can store it, whereas the system may delete or move a file.
 */
export const imagePicker = {
  async pickPhoto(source) {
    const isCamera = source === 'camera';
    if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const { canceled, assets } = isCamera
      ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
    if (canceled) return { status: 'cancelled' };
    try {
      return { status: 'picked', uri: await encodePhoto(assets[0].uri) };
    } finally {
      // The asset is a full-size copy in the app's cache, which would outlive the draft.
      new File(assets[0].uri).delete();
    }
  },
};
