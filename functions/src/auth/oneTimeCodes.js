import { createHash, createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { MINUTE_MS } from '../../shared/durations.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../shared/schemas/authSchemas.js';
import { retryOnConflict } from '../firestore/retryOnConflict.js';
import { ApiError } from '../http/ApiError.js';

const MAX_ATTEMPT_COUNT = 5;

function getCodeReference(firestore, challengeId) {
  const documentId = createHash('sha256').update(challengeId).digest('hex');
  return firestore.collection('oneTimeCodes').doc(documentId);
}

/**
 * An unkeyed hash of six digits is reversed by enumeration, so the key is `challengeId`, which
 * only the requester holds. The hash also binds the code to its purpose and recipient.
 */
function hashCode({ challengeId, purpose, email, phoneNumber, code }) {
  return createHmac('sha256', challengeId)
    .update(JSON.stringify([purpose, email ?? phoneNumber, code]))
    .digest();
}

/** Stores a new code for `email` or `phoneNumber`, and returns `{ challengeId, code }`. */
export async function createOneTimeCode({ firestore, getNow }, purpose, recipient) {
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(firestore, challengeId).create({
    codeHash: hashCode({ ...recipient, challengeId, purpose, code }),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    expiresAt: new Date(getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return { challengeId, code };
}

/** Uses up the code that `attempt` names, or throws a 400 error with a `reason`. */
export function consumeOneTimeCode({ firestore, getNow }, purpose, attempt) {
  const reference = getCodeReference(firestore, attempt.challengeId);

  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    if (!snapshot.get('remainingAttemptCount') || snapshot.get('expiresAt').toDate() <= getNow()) {
      throw new ApiError(
        'invalid_argument',
        'challengeId names a code that is unknown, used, expired or out of attempts',
        { reason: 'code_expired' },
      );
    }

    const isCorrect = timingSafeEqual(snapshot.get('codeHash'), hashCode({ ...attempt, purpose }));
    const remainingAttemptCount = isCorrect ? 0 : snapshot.get('remainingAttemptCount') - 1;
    // The outcome is reported only after this write, so parallel attempts are counted one by one.
    await reference.update({ remainingAttemptCount }, { lastUpdateTime: snapshot.updateTime });
    if (!isCorrect) {
      throw new ApiError('invalid_argument', 'code does not match the code that was sent', {
        reason: 'code_incorrect',
        remainingAttemptCount,
      });
    }
  });
}
