import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/durations.js';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** The jitter keeps devices that failed together from retrying together. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `sync` on request, one run at a time, and retries a failed run with exponential backoff
 * for as long as it fails. `onSettled` receives the error of each run, or null.
 */
export function createSyncScheduler({ sync, onSettled }) {
  let lastRun = Promise.resolve();
  let nextRun = null;
  let failureCount = 0;
  let retryTimer = null;
  let isStopped = false;

  async function runSync() {
    nextRun = null;
    clearTimeout(retryTimer);
    if (isStopped) return;
    const error = await sync().then(
      () => null,
      (syncError) => syncError,
    );
    if (isStopped) return;
    failureCount = error ? failureCount + 1 : 0;
    if (error) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    onSettled(error);
  }

  /** Resolves, even on failure, after a run that started after this call. */
  function requestSync() {
    nextRun ??= lastRun.then(runSync);
    lastRun = nextRun;
    return nextRun;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestSync, stop };
}
