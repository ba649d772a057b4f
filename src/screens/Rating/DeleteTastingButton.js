import { useState } from 'react';

import { AppButton } from '../../components/AppButton.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';

export function DeleteTastingButton({ onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <AppButton
        mode="destructiveText"
        icon="trash-can-outline"
        label="Delete tasting"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this tasting?"
          message="Its rating, flavors and note will be deleted from all your devices."
          actions={[{ label: 'Delete', mode: 'destructive', onPress: confirmDeletion }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
