import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { extractTextFromImage, isSupported } from 'expo-text-extractor';

/** On iOS the extractor ignores EXIF orientation; the manipulator applies it to the pixels. */
async function saveUprightCopy(uri) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG })).uri;
  } finally {
    image.release();
    context.release();
  }
}

/**
 * `recognizeText(uri)` resolves to the text in a local photo, line by line, and to an empty string
 * if there is none. It runs on the device and cannot be cancelled. It needs `isSupported`.
 */
export const textRecognition = {
  isSupported,
  async recognizeText(uri) {
    const blocks = await extractTextFromImage(await saveUprightCopy(uri));
    return blocks.join('\n');
  },
};
