import { z } from 'zod';

import { photoUrlSchema } from './submissionSchemas.js';

/** Keeps an ingredient list legible; even pure noise of this size encodes below the byte limit. */
export const MAX_PHOTO_EDGE_PIXELS = 1200;

export const uploadPhotoSchema = z.object({ photo: z.base64({ error: 'must be base64 text' }) });

export const removePhotoSchema = z.object({ photoUrl: photoUrlSchema });
