import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FlavorPill } from '../../components/FlavorPill.js';
import { Stars } from '../../components/Stars.js';
import { formatDate } from '../../domain/formatText.js';
import { getSyncState } from '../../domain/journalEntries.js';
import { SPACING } from '../../theme.js';
import { SyncMarker } from '../MyBars/SyncMarker.js';

export function TastingCard({ entry, onPress }) {
  const { rating, flavorTags, note, buyAgain, createdAt } = entry.record;
  return (
    <Card accessibilityHint="Edits this tasting" onPress={onPress}>
      <View style={styles.heading}>
        <Stars rating={rating} size={20} valueVariant="titleMedium" />
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {formatDate(createdAt)}
        </AppText>
      </View>
      {flavorTags.length > 0 && (
        <ChipRow>
          {flavorTags.map((tagKey) => (
            <FlavorPill key={tagKey} tagKey={tagKey} />
          ))}
        </ChipRow>
      )}
      {note !== '' && <AppText>{note}</AppText>}
      {buyAgain !== null && (
        <AppText variant="labelMedium" tone={buyAgain ? 'success' : 'onSurfaceVariant'}>
          {buyAgain ? 'Would buy again' : "Wouldn't buy again"}
        </AppText>
      )}
      <SyncMarker syncState={getSyncState([entry])} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
