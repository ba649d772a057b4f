import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppButton } from '../../components/AppButton.js';
import { Section } from '../../components/Section.js';
import { ROUTES } from '../../constants/routes.js';
import { useBarJournal } from '../../hooks/useJournal.js';
import { GuestJournalNotice } from '../MyBars/JournalNotices.js';
import { TastingCard } from './TastingCard.js';

const COLLAPSED_TASTING_COUNT = 2;

/** The user's tastings of `bar` on Bar detail, newest first. */
export function TastingHistory({ bar }) {
  const navigation = useNavigation();
  const { tastingEntries } = useBarJournal(bar.id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (tastingEntries.length === 0) return null;

  const visibleEntries = isExpanded
    ? tastingEntries
    : tastingEntries.slice(0, COLLAPSED_TASTING_COUNT);
  const openRating = (tastingId) =>
    navigation.navigate(ROUTES.rating, { barId: bar.id, tastingId });

  return (
    <Section
      title={tastingEntries.length === 1 ? 'Your tasting' : 'Your tastings'}
      action={{ label: 'Taste again', onPress: () => openRating() }}
    >
      <GuestJournalNotice />
      {visibleEntries.map((entry) => (
        <TastingCard
          key={entry.record.id}
          entry={entry}
          onPress={() => openRating(entry.record.id)}
        />
      ))}
      {visibleEntries.length < tastingEntries.length && (
        <AppButton
          mode="text"
          isCompact
          label={`Show all ${tastingEntries.length} tastings`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
