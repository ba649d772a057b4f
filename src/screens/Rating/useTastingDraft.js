import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { tastingContentSchema } from '../../../functions/shared/schemas/journalSchemas.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';

/** A draft may lack a rating or exceed the note's limit. */
const draftSchema = tastingContentSchema.extend({
  rating: tastingContentSchema.shape.rating.nullable(),
  note: z.string(),
});

function logDraftError(error) {
  console.warn(`The tasting draft was not updated: ${error.message}`);
}

/**
 * Keeps the unsaved values of `form` on the device under `draftId`, in case the system ends the
 * app. The form opens with `prefill` if there is one, and otherwise with the kept values.
 */
export function useTastingDraft(form, draftId, prefill) {
  const { getAccountStorage } = useRuntime();
  const { userId } = useViewer();
  // The draft stays with the account that opened the form, even if its session ends.
  const [storage] = useState(() => getAccountStorage(userId));
  const [isRestored, setIsRestored] = useState(false);
  const isRemovedRef = useRef(false);
  const name = `tastingDrafts/${draftId}`;
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    const savedValues = getValues();
    const isUnchanged = () => JSON.stringify(getValues()) === JSON.stringify(savedValues);
    const fillForm = (values) => reset({ ...savedValues, ...values }, { keepDefaultValues: true });

    function restoreDraft(draft) {
      if (!draft || !isUnchanged()) return;
      fillForm(draft);
      setIsRestored(true);
    }
    function updateDraft() {
      // A keyboard can commit its last word while the saved or discarded form is closing.
      if (isRemovedRef.current) return;
      const update = isUnchanged()
        ? storage.remove([name])
        : storage.write({ [name]: getValues() });
      update.catch(logDraftError);
    }

    const unsubscribe = subscribe({ formState: { values: true }, callback: updateDraft });
    if (prefill) fillForm(prefill);
    else storage.read(name, draftSchema).then(restoreDraft, logDraftError);
    return unsubscribe;
  }, [getValues, name, prefill, reset, storage, subscribe]);

  function removeDraft() {
    isRemovedRef.current = true;
    storage.remove([name]).catch(logDraftError);
  }

  return { isRestored, removeDraft };
}
