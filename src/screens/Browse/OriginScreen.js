import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useOrigins } from '../../hooks/useDirectories.js';
import { SPACING } from '../../theme.js';
import { BrowseHero } from './BrowseHero.js';
import { BrowseList } from './BrowseList.js';

/** `origins` are a country and its regions. */
function RegionChips({ origins, selectedId, onSelect }) {
  if (origins.length < 2) return null;
  return (
    <ChipRow isScrollable style={styles.regions}>
      {origins.map(({ id, region }) => (
        <Chip
          key={id}
          label={region ?? 'All regions'}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}

/** Route params: `originId`, of a region or of a country, which includes its regions. */
export function OriginScreen({ navigation, route }) {
  const { originId } = route.params;
  const origins = useOrigins().entries ?? [];

  function renderHeader(results) {
    const barOrigins = results.bars?.flatMap((bar) => bar.origins) ?? [];
    const origin = [...origins, ...barOrigins].find(({ id }) => id === originId);
    return (
      <>
        <BrowseHero
          results={results}
          title={origin?.region ?? origin?.country}
          subtitle={origin?.region && origin.country}
        />
        <RegionChips
          origins={origins.filter(({ country }) => country === origin?.country)}
          selectedId={originId}
          onSelect={(id) => navigation.setParams({ originId: id })}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Cacao origin" />
      <BrowseList filters={{ originIds: [originId] }} renderHeader={renderHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({ regions: { marginTop: SPACING.sm } });
