import { useCallback, useState } from 'react';

import { groupTastingsByBar } from '../../domain/journalEntries.js';
import { getWriteErrorMessage } from '../../hooks/useJournal.js';
import { useRuntime } from '../../hooks/useRuntime.js';

/**
 * Removes a bar from the collection, with Undo. For a tasted bar it first sets `question`, which
 * BarRemovalDialog shows.
 */
export function useBarRemoval() {
  const { stores, services } = useRuntime();
  const [question, setQuestion] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const removeBar = useCallback(
    (bar, { deletesTastings = false } = {}) => {
      const { journal, addToCollection, removeFromCollection } = stores.journal.getState();
      const addedAt = journal.collectionItems.get(bar.id)?.record.addedAt;
      const showError = (error) => setErrorMessage(getWriteErrorMessage(error));
      const undoAction = {
        text: 'Undo',
        onPress: () => addToCollection({ bar, addedAt }).catch(showError),
      };
      const confirmation = {
        text: `Removed ${bar.name}`,
        action: deletesTastings ? undefined : undoAction,
      };

      setQuestion(null);
      setErrorMessage(null);
      removeFromCollection({ barId: bar.id, deletesTastings }).then(
        () => services.snackbar.show(confirmation),
        showError,
      );
    },
    [services, stores],
  );

  const requestRemoval = useCallback(
    (bar) => {
      const entries = groupTastingsByBar(stores.journal.getState().journal.tastings).get(bar.id);
      if (entries) setQuestion({ bar, tastingCount: entries.length });
      else removeBar(bar);
    },
    [removeBar, stores],
  );

  return { question, errorMessage, requestRemoval, removeBar, cancel: () => setQuestion(null) };
}
