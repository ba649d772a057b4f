import { createSubmissionStorage } from '../../data/createSubmissionStorage.js';

/**
 * Keeps `drafts` and `submissions` in `store` and in the storage of the store's `userId`. Changes
 * reach the state at once and the storage in order. A draft whose write failed is in `unsavedIds`.
 */
export function createDraftRepository({ getAccountStorage, responseCache }, store) {
  const getStorage = (userId) => createSubmissionStorage(getAccountStorage(userId));
  const isUnsaved = (draftId) => store.getState().unsavedIds.includes(draftId);
  /** Drafts that moved to an account, and are still in the guest's storage. */
  let guestCopyIds = new Set();
  let lastOperation = Promise.resolve();

  /** Resolves to whether `operation` succeeded. */
  function enqueue(operation) {
    lastOperation = lastOperation.then(operation).then(
      () => true,
      (error) => {
        console.warn(`The submission storage was not updated: ${error.message}`);
        return false;
      },
    );
    return lastOperation;
  }

  function setUnsaved(draftId, isDraftUnsaved) {
    const otherIds = store.getState().unsavedIds.filter((id) => id !== draftId);
    store.setState({ unsavedIds: isDraftUnsaved ? [...otherIds, draftId] : otherIds });
  }

  async function removeGuestCopy(draftId) {
    if (guestCopyIds.delete(draftId)) await enqueue(() => getStorage(null).removeDraft(draftId));
  }

  async function persistDraft(draft, isPhotoChanged) {
    const storage = getStorage(store.getState().userId);
    const write = () =>
      storage.writeDraft(draft, { includesPhoto: isPhotoChanged || isUnsaved(draft.id) });
    const isSaved = await enqueue(() => write().catch(() => responseCache.clear().then(write)));
    setUnsaved(draft.id, !isSaved && draft.id in store.getState().drafts);
    if (isSaved) await removeGuestCopy(draft.id);
  }

  function putDraft(draft) {
    const { drafts } = store.getState();
    store.setState({ drafts: { ...drafts, [draft.id]: draft } });
    return persistDraft(draft, draft.values.photoUri !== drafts[draft.id]?.values.photoUri);
  }

  /** Does nothing if the draft was discarded, or belongs to an account that has signed out. */
  async function patchDraft(draftId, changes) {
    const draft = store.getState().drafts[draftId];
    if (draft) await putDraft({ ...draft, ...changes });
  }

  async function removeDraft(draftId) {
    const { userId, drafts } = store.getState();
    const { [draftId]: removedDraft, ...otherDrafts } = drafts;
    store.setState({ drafts: otherDrafts });
    setUnsaved(draftId, false);
    await enqueue(() => getStorage(userId).removeDraft(draftId));
    await removeGuestCopy(draftId);
  }

  function putSubmissions(submissions) {
    const { userId } = store.getState();
    store.setState({ submissions });
    return enqueue(() => getStorage(userId).writeSubmissions(submissions));
  }

  /** Shows the records of `userId`. The guest's drafts move to the account that signs in. */
  async function loadAccount(userId) {
    const previous = store.getState();
    const guestDrafts = previous.userId === null ? previous.drafts : {};
    store.setState({ userId, drafts: guestDrafts, submissions: null, unsavedIds: [] });
    guestCopyIds = new Set(Object.keys(guestDrafts));
    await Promise.all(Object.values(guestDrafts).map((draft) => persistDraft(draft, true)));

    await enqueue(async () => {
      const storage = getStorage(userId);
      const [drafts, submissions] = await Promise.all([
        storage.readDrafts(),
        storage.readSubmissions(),
      ]);
      const current = store.getState();
      if (current.userId !== userId) return;
      const storedDrafts = Object.fromEntries(drafts.map((draft) => [draft.id, draft]));
      store.setState({
        drafts: { ...storedDrafts, ...current.drafts },
        submissions: current.submissions ?? submissions,
      });
    });
  }

  return { putDraft, patchDraft, removeDraft, putSubmissions, loadAccount };
}
