import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { BAR_FORM_ERROR_MESSAGES } from '../../domain/barFormValues.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';
import { useRuntime } from '../../hooks/useRuntime.js';

const IN_REVIEW_MESSAGE = 'Thank you! Your bar is in review.';
const PUBLISHED_MESSAGE = "This bar is already in the catalog, so it can't be changed.";
/** The form field that shows the server's objection to a request field of another name. */
const FORM_FIELDS = { makerId: 'makerName' };

function showFieldErrors(form, requestFields) {
  for (const requestField of requestFields) {
    const field = FORM_FIELDS[requestField] ?? requestField;
    const message = BAR_FORM_ERROR_MESSAGES[field];
    if (message) form.setError(field, { message }, { shouldFocus: true });
  }
}

/**
 * Returns `submit`, which validates, asks a guest to sign in and sends the draft. `isUnchanged` is
 * true after a rejected submission was sent again without an edit.
 */
export function useBarSubmission(form, draftId) {
  const navigation = useNavigation();
  const { stores, services } = useRuntime();
  const requireAccount = useRequireAccount();
  const openTab = useOpenTab();
  const [isUnchanged, setIsUnchanged] = useState(false);

  function showSubmissions(text) {
    // The user may have closed the form while a slow upload was running.
    if (navigation.isFocused()) openTab(ROUTES.myBars, { tab: 'submissions' });
    services.snackbar.show({ text });
  }

  async function sendValues(values) {
    const { submission, failure } = await stores.submission.getState().submitDraft(draftId, values);
    const isSaved = !stores.submission.getState().unsavedIds.includes(draftId);
    setIsUnchanged(submission?.status === 'rejected');

    if (submission && submission.status !== 'rejected') {
      services.haptics.playSuccess();
      showSubmissions(submission.status === 'pending' ? IN_REVIEW_MESSAGE : PUBLISHED_MESSAGE);
    } else if (failure?.code === 'offline' && isSaved) {
      showSubmissions("Saved. We'll send it when you're back online.");
    } else if (failure) {
      showFieldErrors(form, failure.fields);
    }
  }

  function submitValidValues(values) {
    Keyboard.dismiss();
    requireAccount('addBar', () => sendValues(values));
  }

  return { submit: () => form.handleSubmit(submitValidValues)(), isUnchanged };
}
