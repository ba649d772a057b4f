import { useState } from 'react';

import { AppButton } from '../../components/AppButton.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useAppStore } from '../../hooks/useRuntime.js';

export function DiscardDraftButton({ draftId, onDiscarded }) {
  const discardDraft = useAppStore('submission', (state) => state.discardDraft);
  const [confirmingId, setConfirmingId] = useState(null);

  function confirmDiscard() {
    setConfirmingId(null);
    discardDraft(draftId);
    onDiscarded?.();
  }

  return (
    <>
      <AppButton
        mode="destructiveText"
        isCompact
        label="Discard draft"
        onPress={() => setConfirmingId(draftId)}
      />
      {confirmingId === draftId && (
        <ConfirmDialog
          title="Discard this draft?"
          message="What you entered and its photo will be deleted."
          actions={[{ label: 'Discard', mode: 'destructive', onPress: confirmDiscard }]}
          cancelLabel="Keep it"
          onCancel={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}
