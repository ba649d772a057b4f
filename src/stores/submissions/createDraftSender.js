import { createSyncScheduler } from '../../data/journal/createSyncScheduler.js';
import { postSubmissionDraft } from '../../data/postSubmissionDraft.js';

/** Sending the same request again cannot succeed after one of these. */
const REFUSAL_CODES = ['invalid_argument', 'payload_too_large', 'not_found', 'conflict'];

function createFailure(code, { fields = {}, existingBar = null } = {}) {
  return { code, fields: Object.keys(fields), existingBar };
}

/** Sends drafts, and retries the queued ones that no form has open. */
export function createDraftSender(runtime, { store, repository, mediaStore }) {
  const { api, queryClient, stores } = runtime;
  const attemptsById = new Map();
  const openDraftIds = new Set();
  const scheduler = createSyncScheduler({ sync: sendQueuedDrafts, onSettled() {} });
  let isStopped = false;

  function setProgress(draftId, progress) {
    const { [draftId]: previousProgress, ...others } = store.getState().progressById;
    store.setState({ progressById: progress ? { ...others, [draftId]: progress } : others });
  }

  async function requestOutcome(draft, userId) {
    try {
      const { submission, existingBar } = await postSubmissionDraft({ api, mediaStore }, draft, {
        userId,
        onProgress: (uploadFraction) => setProgress(draft.id, { uploadFraction }),
        onUploaded(photoUrl) {
          setProgress(draft.id, { uploadFraction: null });
          return repository.patchDraft(draft.id, { photoUrl });
        },
      });
      if (submission) return { status: 'sent', submission };
      return { status: 'refused', failure: createFailure('duplicate', { existingBar }) };
    } catch (error) {
      const status = REFUSAL_CODES.includes(error.code) ? 'refused' : 'queued';
      return { status, failure: createFailure(error.code ?? 'internal', error.details) };
    }
  }

  async function recordSubmission(draftId, submission) {
    const others = (store.getState().submissions ?? []).filter(({ id }) => id !== submission.id);
    queryClient.invalidateQueries({ queryKey: ['listSubmissions'] });
    queryClient.invalidateQueries({ queryKey: ['getBar', { barId: submission.barId }] });
    await Promise.all([
      repository.putSubmissions([submission, ...others]),
      repository.removeDraft(draftId),
    ]);
  }

  async function attemptSend(draft) {
    const { userId } = store.getState();
    setProgress(draft.id, { uploadFraction: null });
    await repository.putDraft({ ...draft, isQueued: true });
    const outcome = await requestOutcome(draft, userId);
    // After a sign-out the draft stays queued in its account, and the repeated request is harmless.
    if (!isStopped && store.getState().userId === userId) {
      const { status, submission, failure } = outcome;
      if (submission) await recordSubmission(draft.id, submission);
      else await repository.patchDraft(draft.id, { failure, isQueued: status === 'queued' });
    }
    setProgress(draft.id, null);
    return outcome;
  }

  /**
   * Stores `draft` as queued, then sends it. Resolves to `{ status: 'sent', submission }` or
   * `{ status: 'queued' | 'refused', failure }`.
   */
  function sendDraft(draft) {
    if (!attemptsById.has(draft.id)) {
      const attempt = attemptSend(draft).finally(() => attemptsById.delete(draft.id));
      attemptsById.set(draft.id, attempt);
    }
    return attemptsById.get(draft.id);
  }

  function listSendableIds() {
    const { userId, drafts } = store.getState();
    if (isStopped || userId === null || !stores.connectivity.getState().isOnline) return [];
    return Object.keys(drafts).filter((id) => drafts[id].isQueued && !openDraftIds.has(id));
  }

  /** Rejects if a draft remains queued, so that the scheduler runs it again after a delay. */
  async function sendQueuedDrafts() {
    for (const draftId of listSendableIds()) {
      // The user can open, edit or discard a draft while an earlier one is being sent.
      if (listSendableIds().includes(draftId)) await sendDraft(store.getState().drafts[draftId]);
    }
    const remainingCount = listSendableIds().length;
    if (remainingCount > 0) throw new Error(`${remainingCount} drafts are still queued`);
  }

  /** Excludes a draft from background sending until the returned function is called. */
  function holdDraft(draftId) {
    openDraftIds.add(draftId);
    return () => {
      openDraftIds.delete(draftId);
      scheduler.requestSync();
    };
  }

  runtime.onStop(() => {
    isStopped = true;
    scheduler.stop();
  });
  return { sendDraft, sendQueuedDrafts: scheduler.requestSync, holdDraft };
}
