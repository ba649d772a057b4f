import { useEffect, useRef } from 'react';

import { useRuntime } from '../../hooks/useRuntime.js';

/**
 * Tells the user where the draft is when the form closes. Returns a ref that is true while there
 * is no draft; it changes before the next render, in time for the navigation that follows a send.
 */
export function useDraftExit(draftId) {
  const { stores, services } = useRuntime();
  const hasNoDraftRef = useRef(false);

  useEffect(() => {
    const unsubscribe = stores.submission.subscribe(({ drafts }) => {
      hasNoDraftRef.current = !(draftId in drafts);
    });
    return () => {
      unsubscribe();
      const draft = stores.submission.getState().drafts[draftId];
      if (draft && !draft.isQueued) {
        services.snackbar.show({ text: 'Draft saved in My Bars, under Submissions.' });
      }
    };
  }, [draftId, services, stores]);
  return hasNoDraftRef;
}
