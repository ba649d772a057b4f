import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BarRow } from '../../components/BarRow.js';
import { ROUTES } from '../../constants/routes.js';
import { toPreviewBar } from '../../domain/barFormValues.js';
import { formatDate } from '../../domain/formatText.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { describeDraftFailure } from './describeDraftFailure.js';
import { DiscardDraftButton } from './DiscardDraftButton.js';
import { RowFooter } from './RowFooter.js';
import { StatusLabel } from './StatusLabel.js';

function getStatus({ isQueued, failure }, isSending) {
  if (isSending) return 'sending';
  if (isQueued) return 'queued';
  return failure ? 'refused' : 'draft';
}

function DraftFooter({ draft, onEdit }) {
  const isOnline = useAppStore('connectivity', (state) => state.isOnline);
  const sendQueuedDrafts = useAppStore('submission', (state) => state.sendQueuedDrafts);
  const { isQueued, linkedBar, failure } = draft;
  const actions = (
    <>
      {isQueued && isOnline && (
        <AppButton mode="tonal" isCompact label="Send now" onPress={() => sendQueuedDrafts()} />
      )}
      {!isQueued && !linkedBar && (
        <AppButton mode="tonal" isCompact label="Continue" onPress={onEdit} />
      )}
      {(!isQueued || linkedBar) && <DiscardDraftButton draftId={draft.id} />}
    </>
  );
  const isWaitingForNetwork = isQueued && !isOnline;
  return (
    <RowFooter actions={actions}>
      {(isWaitingForNetwork || failure) && (
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {isWaitingForNetwork
            ? "Saved on this phone. We'll send it when you're back online."
            : describeDraftFailure(failure)}
        </AppText>
      )}
    </RowFooter>
  );
}

/** A submission that has not reached the server. */
export function DraftRow({ draft }) {
  const navigation = useNavigation();
  const openBar = useOpenBar();
  const isSending = useAppStore('submission', (state) => draft.id in state.progressById);
  const { id, values, linkedBar, updatedAt } = draft;
  const editDraft = () => navigation.navigate(ROUTES.addBar, { submissionId: id });

  return (
    <View>
      <BarRow
        bar={linkedBar ? { ...linkedBar, score: null } : toPreviewBar(id, values)}
        disabled={isSending}
        onPress={linkedBar ? () => openBar(linkedBar) : editDraft}
      >
        <StatusLabel
          status={getStatus(draft, isSending)}
          detail={linkedBar ? `Barcode ${values.barcode}` : formatDate(updatedAt)}
        />
      </BarRow>
      {!isSending && <DraftFooter draft={draft} onEdit={editDraft} />}
    </View>
  );
}
