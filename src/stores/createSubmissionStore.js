import { createStore } from 'zustand/vanilla';

import { EMPTY_BAR_FORM_VALUES } from '../domain/barFormValues.js';
import { selectUserId } from './createSessionStore.js';
import { createDraftRepository } from './submissions/createDraftRepository.js';
import { createDraftSender } from './submissions/createDraftSender.js';
import { subscribeToValue } from './subscribeToValue.js';

function createDraft(id, fields) {
  const updatedAt = new Date().toISOString();
  return {
    id,
    linkedBar: null,
    photoUrl: null,
    isQueued: false,
    failure: null,
    updatedAt,
    ...fields,
  };
}

function createActions({ api, services }, { store, repository, sender, mediaStore }) {
  const getDraft = (draftId) => store.getState().drafts[draftId];

  /** If this fails, the server's cleanup deletes the photo. */
  function removeUpload(draft) {
    if (!draft?.photoUrl) return;
    mediaStore
      .remove(draft.photoUrl, { userId: store.getState().userId })
      .catch((error) => console.warn(`The uploaded photo was not removed: ${error.message}`));
  }

  function reviseDraft(draftId, values) {
    const previous = getDraft(draftId);
    const keepsPhoto = previous?.values.photoUri === values.photoUri;
    if (!keepsPhoto) removeUpload(previous);
    return createDraft(draftId, { values, photoUrl: keepsPhoto ? previous.photoUrl : null });
  }

  return {
    holdDraft: sender.holdDraft,
    sendQueuedDrafts: sender.sendQueuedDrafts,

    /** An edit takes a draft out of the queue, since its values may no longer be valid. */
    saveDraft: (draftId, values) => repository.putDraft(reviseDraft(draftId, values)),
    submitDraft: (draftId, values) => sender.sendDraft(reviseDraft(draftId, values)),

    /** The caller shows a refusal at once, and a link has nothing to edit, so none is kept. */
    async linkBarcode(bar, barcode) {
      const values = { ...EMPTY_BAR_FORM_VALUES, barcode };
      const draft = createDraft(services.createUuid(), { values, linkedBar: bar });
      const outcome = await sender.sendDraft(draft);
      if (outcome.status === 'refused') await repository.removeDraft(draft.id);
      if (outcome.status === 'queued') sender.sendQueuedDrafts();
      return outcome;
    },

    discardDraft(draftId) {
      removeUpload(getDraft(draftId));
      return repository.removeDraft(draftId);
    },

    async refreshSubmissions({ signal } = {}) {
      const { userId } = store.getState();
      const { submissions } = await api.call('listSubmissions', {}, { userId, signal });
      if (store.getState().userId === userId) repository.putSubmissions(submissions);
      return submissions;
    },
  };
}

/**
 * Holds the current account's `drafts` by id and its `submissions` (null until first loaded). A
 * draft's id becomes the `submissionId`, so every retry addresses the same submission.
 * `progressById` has `{ uploadFraction }` for each draft that is being sent.
 */
export async function createSubmissionStore(runtime) {
  const { api, services, stores, onStop } = runtime;
  const store = createStore(() => ({
    userId: null,
    drafts: {},
    unsavedIds: [],
    progressById: {},
    submissions: null,
  }));
  const mediaStore = services.createMediaStore({ api });
  const repository = createDraftRepository(runtime, store);
  const sender = createDraftSender(runtime, { store, repository, mediaStore });
  store.setState(createActions(runtime, { store, repository, sender, mediaStore }));

  async function switchAccount(userId) {
    await repository.loadAccount(userId);
    sender.sendQueuedDrafts();
  }

  onStop(subscribeToValue(stores.session, selectUserId, switchAccount));
  onStop(
    subscribeToValue(stores.connectivity, (state) => state.resumeCount, sender.sendQueuedDrafts),
  );
  await switchAccount(selectUserId(stores.session.getState()));
  return store;
}
