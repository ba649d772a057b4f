import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppButton } from '../../components/AppButton.js';
import { Notice } from '../../components/Notice.js';
import { ROUTES } from '../../constants/routes.js';
import { isSameBarcode } from '../../domain/barFormValues.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';
import { useAppStore, useRuntime } from '../../hooks/useRuntime.js';
import { describeDraftFailure } from './describeDraftFailure.js';
import { RowFooter } from './RowFooter.js';
import { StatusLabel } from './StatusLabel.js';

const SENT_MESSAGE = 'Thank you! Once it is checked, this barcode will find this bar.';
const QUEUED_MESSAGE = "Saved. We'll send the barcode as soon as we can.";

/** Returns "sending", "queued" or "pending" if the user has already linked `barcode` to the bar. */
function selectLinkStatus({ drafts, progressById, submissions }, barId, barcode) {
  const draft = Object.values(drafts).find(
    ({ linkedBar, values, isQueued }) =>
      isQueued && linkedBar?.id === barId && isSameBarcode(values.barcode, barcode),
  );
  if (draft) return draft.id in progressById ? 'sending' : 'queued';
  const isPending = submissions?.some(
    (submission) =>
      submission.barId === barId &&
      submission.status === 'pending' &&
      isSameBarcode(submission.barcode ?? '', barcode),
  );
  return isPending ? 'pending' : null;
}

/**
 * "This is my bar", under the BarRow of `bar`: submits `barcode` as a link, calls `onLinked` and
 * opens the bar, in place of the current screen if `replacesScreen`.
 */
export function LinkBarcodeButton({ bar, barcode, replacesScreen, onLinked }) {
  const navigation = useNavigation();
  const { stores, services } = useRuntime();
  const requireAccount = useRequireAccount();
  const openBar = useOpenBar();
  const status = useAppStore('submission', (state) => selectLinkStatus(state, bar.id, barcode));
  // A list recycles this component, so the refusal names its bar.
  const [refusal, setRefusal] = useState(null);

  async function linkBarcode() {
    setRefusal(null);
    const outcome = await stores.submission.getState().linkBarcode(bar, barcode);
    if (outcome.status === 'refused') {
      setRefusal({ barId: bar.id, failure: outcome.failure });
      return;
    }
    onLinked?.();
    services.haptics.playSuccess();
    services.snackbar.show({ text: outcome.status === 'sent' ? SENT_MESSAGE : QUEUED_MESSAGE });
    if (!navigation.isFocused()) return;
    if (replacesScreen) navigation.replace(ROUTES.barDetail, { barId: bar.id });
    else openBar(bar);
  }

  if (status === 'queued' || status === 'pending') {
    return (
      <RowFooter>
        <StatusLabel status={status} detail="Your barcode" />
      </RowFooter>
    );
  }
  const button = (
    <AppButton
      mode="tonal"
      isCompact
      icon="barcode"
      label="This is my bar"
      aria-label={`This is my bar: ${bar.name}`}
      isLoading={status === 'sending'}
      onPress={() => requireAccount('addBar', linkBarcode)}
    />
  );
  return (
    <RowFooter actions={button}>
      {refusal?.barId === bar.id && (
        <Notice isError message={describeDraftFailure(refusal.failure)} />
      )}
    </RowFooter>
  );
}
