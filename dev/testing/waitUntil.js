import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Calls `assertion` until it stops throwing, and rethrows its last error after `timeoutMs`. */
export async function waitUntil(assertion, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
