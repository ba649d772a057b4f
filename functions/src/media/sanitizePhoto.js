import { MAX_PHOTO_BYTES } from '../../shared/limits.js';
import { MAX_PHOTO_EDGE_PIXELS } from '../../shared/schemas/mediaSchemas.js';
import { ApiError, createFieldError } from '../http/ApiError.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 80;

function assertPhotoSize(bytes) {
  if (bytes.length <= MAX_PHOTO_BYTES) return;
  const message = `photo must have at most ${MAX_PHOTO_BYTES} bytes, received ${bytes.length}`;
  throw new ApiError('payload_too_large', message);
}

/** sharp drops all metadata unless asked to keep it, so the orientation is applied first. */
async function reencodeJpeg(bytes) {
  const { default: sharp } = await import('sharp');
  const edge = MAX_PHOTO_EDGE_PIXELS;
  try {
    return await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    throw createFieldError('photo', `must be a decodable JPEG image: ${error.message}`);
  }
}

/** Returns `bytes`, an uploaded JPEG, upright, within the size limits and without metadata. */
export async function sanitizePhoto(bytes) {
  assertPhotoSize(bytes);
  // The signature check keeps untrusted input away from sharp's other decoders, such as SVG.
  const signature = bytes.subarray(0, JPEG_SIGNATURE.length);
  if (!signature.equals(JPEG_SIGNATURE)) {
    const received = signature.toString('hex') || 'nothing';
    throw createFieldError('photo', `must start with the JPEG signature, received ${received}`);
  }
  const jpeg = await reencodeJpeg(bytes);
  assertPhotoSize(jpeg);
  return jpeg;
}
