import { useState } from 'react';

import { BarRowsSkeleton } from '../../components/BarRow.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useBar } from '../../hooks/useBar.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { JournalLoadError } from '../MyBars/JournalLoadError.js';
import { RatingForm } from './RatingForm.js';

function getPrefill({ flavorTags, note }) {
  return flavorTags || note ? { flavorTags: flavorTags ?? [], note: note ?? '' } : null;
}

function FormPlaceholder({ journalStatus, barQuery: { error, refetch } }) {
  if (journalStatus === 'failed') return <JournalLoadError />;
  if (!error) return <BarRowsSkeleton rowCount={3} />;
  return <ErrorState title="Couldn't open this bar" error={error} onRetry={refetch} />;
}

/**
 * The Rate and note sheet. Route parameters: `barId`; `tastingId` to edit a tasting; `flavorTags`
 * and `note` to prefill a new one.
 */
export function RatingScreen({ route }) {
  const { barId, tastingId } = route.params;
  const [prefill] = useState(() => getPrefill(route.params));
  const barQuery = useBar(barId);
  const journalStatus = useAppStore('journal', (state) => state.status);
  const journalBar = useAppStore('journal', (state) => state.journal.bars.get(barId));

  // Once shown, the form stays mounted with what was typed, even if the session ends.
  const [bar, setBar] = useState(null);
  const availableBar = barQuery.summary ?? journalBar;
  if (!bar && availableBar && journalStatus === 'ready') setBar(availableBar);

  if (bar) return <RatingForm bar={bar} tastingId={tastingId} prefill={prefill} />;
  return (
    <Screen isModal>
      <ScreenHeader isModal title="Rate and note" />
      <FormPlaceholder journalStatus={journalStatus} barQuery={barQuery} />
    </Screen>
  );
}
