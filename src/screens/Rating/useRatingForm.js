import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { tastingContentSchema } from '../../../functions/shared/schemas/journalSchemas.js';
import { ROUTES } from '../../constants/routes.js';
import { useJournal, useJournalMutation } from '../../hooks/useJournal.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { useTastingDraft } from './useTastingDraft.js';

const EMPTY_CONTENT = { rating: null, flavorTags: [], note: '', buyAgain: null };

const SESSION_ENDED_MESSAGE =
  'Your session has ended. Sign in to the same account to save this; your draft is kept.';

function getContent({ rating, flavorTags, note, buyAgain }) {
  return { rating, flavorTags, note, buyAgain };
}

export function useRatingForm({ bar, tastingId: editedId, prefill }) {
  const navigation = useNavigation();
  const { createUuid, haptics, snackbar } = useServices();
  const { userId } = useViewer();
  const [ownerId] = useState(userId);
  const hasOwnerLeft = ownerId !== null && ownerId !== userId;
  const journal = useJournal();
  const [editedTasting] = useState(() => journal.tastings.get(editedId)?.record ?? null);
  // One id for the life of the form makes a double tap on Save store one tasting.
  const [tastingId] = useState(() => editedId ?? createUuid());
  const isSavedRef = useRef(false);

  const form = useForm({
    resolver: zodResolver(tastingContentSchema),
    defaultValues: editedTasting ? getContent(editedTasting) : EMPTY_CONTENT,
  });
  const draft = useTastingDraft(form, editedId ?? bar.id, prefill);

  function closeForm(navigationAction) {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    draft.removeDraft();
    navigation.dispatch(navigationAction);
  }

  function handleSaved() {
    haptics.playSuccess();
    if (!userId) {
      closeForm(StackActions.replace(ROUTES.signIn, { reason: 'rate' }));
      return;
    }
    closeForm(StackActions.pop());
    snackbar.show({ text: 'Saved to My Bars' });
  }

  function handleDeleted() {
    closeForm(StackActions.pop());
    snackbar.show({ text: 'Tasting deleted' });
  }

  const saving = useJournalMutation('saveTasting', { onSuccess: handleSaved });
  const deletion = useJournalMutation('deleteTasting', { onSuccess: handleDeleted });

  /** A guest's write passes to the next account that signs in, which may not be the note's owner. */
  function writeAsOwner(mutation, input) {
    if (!hasOwnerLeft) mutation.mutate(input);
    else if (!userId) navigation.navigate(ROUTES.signIn);
  }

  return {
    form,
    draft,
    editedTasting,
    isSavedRef,
    isDirty: form.formState.isDirty,
    isSaving: saving.isPending,
    errorMessage: hasOwnerLeft
      ? SESSION_ENDED_MESSAGE
      : (saving.errorMessage ?? deletion.errorMessage),
    saveTasting: (content) => writeAsOwner(saving, { bar, tastingId, content }),
    deleteTasting: () => writeAsOwner(deletion, { tastingId }),
  };
}
