import { useMemo } from 'react';

import { getJournalBar } from '../../domain/collectionRows.js';
import { listLiveRecords } from '../../domain/journalEntries.js';
import { computeTasteProfile } from '../../domain/tasteProfile.js';
import { useJournal } from '../../hooks/useJournal.js';

export function useTasteProfile() {
  const journal = useJournal();
  return useMemo(
    () =>
      computeTasteProfile(listLiveRecords(journal.tastings), (barId) =>
        getJournalBar(journal, barId),
      ),
    [journal],
  );
}
