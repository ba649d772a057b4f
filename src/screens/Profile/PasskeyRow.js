import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { IconAction } from '../../components/IconAction.js';
import { LinkCard } from '../../components/LinkCard.js';
import { formatDate, joinDetails } from '../../domain/formatText.js';

export function PasskeyRow({ passkey, disabled, onRemove }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, createdAt, lastUsedAt } = passkey;

  function confirmRemoval() {
    setIsConfirming(false);
    onRemove(id);
  }

  return (
    <>
      <LinkCard
        icon="account-key-outline"
        title={name}
        subtitle={joinDetails([
          `Added ${formatDate(createdAt)}`,
          lastUsedAt && `Used ${formatDate(lastUsedAt)}`,
        ])}
        accessory={
          <IconAction
            icon="trash-can-outline"
            tone="onSurfaceVariant"
            label={`Remove passkey: ${name}`}
            disabled={disabled}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this passkey?"
          message="It will no longer sign you in. Your other ways of signing in keep working."
          actions={[{ label: 'Remove', mode: 'destructive', onPress: confirmRemoval }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
