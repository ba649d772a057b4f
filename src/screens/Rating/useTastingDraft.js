import { useEffect, useState } from 'react';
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
 * Keeps the values of `form` on the device under `draftId`, in case the system ends the app before
 * the user saves or discards them. With `restores`, the form opens with the kept values.
 */
export function useTastingDraft(form, draftId, { restores }) {
  const { getAccountStorage } = useRuntime();
  const { userId } = useViewer();
  // The draft stays with the account that opened the form, even if its session ends.
  const [storage] = useState(() => getAccountStorage(userId));
  const [isRestored, setIsRestored] = useState(false);
  const name = `tastingDrafts/${draftId}`;
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    let isEdited = false;
    function restoreDraft(draft) {
      if (!draft || isEdited) return;
      reset(draft, { keepDefaultValues: true });
      setIsRestored(true);
    }
    function storeDraft() {
      isEdited = true;
      storage.write({ [name]: getValues() }).catch(logDraftError);
    }
    if (restores) storage.read(name, draftSchema).then(restoreDraft, logDraftError);
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [getValues, name, reset, restores, storage, subscribe]);

  return { isRestored, removeDraft: () => storage.remove([name]).catch(logDraftError) };
}
