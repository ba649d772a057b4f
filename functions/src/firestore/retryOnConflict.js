import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { ApiError } from '../http/ApiError.js';

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];
const MAX_ATTEMPT_COUNT = 30;
const BACKOFF_STEP_MS = 10;

/**
 * Runs `operation`, a read followed by a write with a precondition, until the write succeeds.
 * Under contention this is much faster than `runTransaction`, which takes locks.
 */
export async function retryOnConflict(operation) {
  let lastError;
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) throw error;
      lastError = error;
      await sleep(Math.random() * attempt * BACKOFF_STEP_MS);
    }
  }
  // A missing index is also FAILED_PRECONDITION, which only this log would reveal.
  logger.error(`The write failed in ${MAX_ATTEMPT_COUNT} attempts`, lastError);
  throw new ApiError('unavailable', `The write conflicted in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Adds a write of `fields` to `batch` that fails if the document changed since `snapshot`. */
export function stageConditionalWrite(batch, snapshot, fields) {
  if (snapshot.exists) {
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  } else {
    batch.create(snapshot.ref, fields);
  }
}
