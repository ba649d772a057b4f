import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog.js';

/**
 * Asks before the screen closes while `isDirty`, whether by button, gesture or Android back.
 * A form that leaves after saving sets `isSavedRef.current` first.
 */
export function DiscardGuard({
  isDirty,
  isSavedRef,
  onDiscard,
  message = "What you entered hasn't been saved.",
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef?.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    onDiscard?.();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message={message}
      actions={[{ label: 'Discard', mode: 'destructive', onPress: discardChanges }]}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
