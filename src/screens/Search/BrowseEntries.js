import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BAR_TYPE_LABELS, BAR_TYPES } from '../../../functions/shared/barTypes.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { LinkCard } from '../../components/LinkCard.js';
import { Section } from '../../components/Section.js';
import { ROUTES } from '../../constants/routes.js';
import { COCOA_RANGES, formatCocoaRange } from '../../domain/cocoaRanges.js';
import { GUTTER, SPACING } from '../../theme.js';
import { BrowseTile } from './BrowseTile.js';

const PALETTE_INDEXES = { makers: 0, origins: 1, dark: 7, milk: 13, white: 2, other: 12 };

function RecentSearches({ recentSearches, onSelectQuery }) {
  if (recentSearches.queries.length === 0) return null;
  return (
    <Section title="Recent" action={{ label: 'Clear', onPress: recentSearches.clearQueries }}>
      <ChipRow>
        {recentSearches.queries.map((query) => (
          <Chip key={query} icon="history" label={query} onPress={() => onSelectQuery(query)} />
        ))}
      </ChipRow>
    </Section>
  );
}

/** The Search tab before any typing: recent searches and the ways to browse. */
export function BrowseEntries({ header, recentSearches, unmatchedBarcode, onSelectQuery }) {
  const { navigate } = useNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {header}
      <View style={styles.sections}>
        <RecentSearches recentSearches={recentSearches} onSelectQuery={onSelectQuery} />
        <LinkCard
          icon="camera-outline"
          title="Photo of wrapper"
          subtitle="No typing, and no scan used"
          onPress={() => navigate(ROUTES.wrapperPhoto, { unmatchedBarcode })}
        />
        <Section title="Browse">
          <View style={styles.tiles}>
            <BrowseTile
              label="Makers"
              paletteIndex={PALETTE_INDEXES.makers}
              onPress={() => navigate(ROUTES.makerDirectory)}
            />
            <BrowseTile
              label="Origins"
              paletteIndex={PALETTE_INDEXES.origins}
              onPress={() => navigate(ROUTES.originDirectory)}
            />
            {BAR_TYPES.map((type) => (
              <BrowseTile
                key={type}
                label={BAR_TYPE_LABELS[type]}
                paletteIndex={PALETTE_INDEXES[type]}
                onPress={() => navigate(ROUTES.barList, { type })}
              />
            ))}
          </View>
        </Section>
        <Section title="By cocoa %">
          <ChipRow>
            {COCOA_RANGES.map((range) => (
              <Chip
                key={range.minCocoaPercent}
                label={formatCocoaRange(range)}
                onPress={() => navigate(ROUTES.barList, range)}
              />
            ))}
          </ChipRow>
        </Section>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl, padding: GUTTER.list, paddingTop: SPACING.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
