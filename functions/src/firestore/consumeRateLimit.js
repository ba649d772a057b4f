import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { ApiError } from '../http/ApiError.js';
import { retryOnConflict, stageConditionalWrite } from './retryOnConflict.js';

/**
 * Counts one use of the limit `name` by `subject` in the current fixed window, or throws a 429
 * error. The document id is a hash, so the collection holds no address or user id.
 * Resolves to a function that reverts the count.
 */
export function consumeRateLimit({ firestore, getNow }, { name, subject, maxCount, windowMs }) {
  const windowEndMs = (Math.floor(getNow().getTime() / windowMs) + 1) * windowMs;
  const id = createHash('sha256').update(`${name}:${subject}:${windowEndMs}`).digest('hex');
  const reference = firestore.collection('rateLimits').doc(id);
  const expiresAt = new Date(windowEndMs);

  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const count = snapshot.get('count') ?? 0;
    if (count >= maxCount) {
      const retryAt = expiresAt.toISOString();
      const message = `The limit of ${maxCount} ${name} is reached until ${retryAt}`;
      throw new ApiError('rate_limited', message, { retryAt });
    }
    const batch = firestore.batch();
    stageConditionalWrite(batch, snapshot, { count: count + 1, expiresAt });
    await batch.commit();
    return () => reference.update({ count: FieldValue.increment(-1) });
  });
}
