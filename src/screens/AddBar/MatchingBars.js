import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { parseBarcode } from '../../../functions/shared/barcode.js';
import { MAX_QUERY_LENGTH } from '../../../functions/shared/limits.js';
import { AppText } from '../../components/AppText.js';
import { BarRow } from '../../components/BarRow.js';
import { useBarSearch } from '../../hooks/useBarSearch.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useOpenBar } from '../../hooks/useOpenBar.js';
import { GUTTER, RADIUS, SPACING } from '../../theme.js';
import { LinkBarcodeButton } from '../Submissions/LinkBarcodeButton.js';

const MIN_NAME_LENGTH = 3;
const MAX_MATCH_COUNT = 3;
const TYPING_DELAY_MS = 300;

/** The matches are optional, so a failed search or a match of only some words shows nothing. */
function useMatchingBars({ name, makerId, makerName }) {
  const text = makerId ? name : `${makerName} ${name}`;
  const query = useDebouncedValue(
    name.trim().length >= MIN_NAME_LENGTH ? text.trim().slice(0, MAX_QUERY_LENGTH) : '',
    TYPING_DELAY_MS,
  );
  const { bars, isPartialMatch } = useBarSearch(
    { query, makerIds: makerId && [makerId] },
    { enabled: query !== '' },
  );
  return query && bars && !isPartialMatch ? bars.slice(0, MAX_MATCH_COUNT) : [];
}

/** Listed bars that match what is typed. With a valid barcode, each offers "This is my bar". */
export function MatchingBars({ control, onLinked }) {
  const { colors } = useTheme();
  const openBar = useOpenBar();
  const [name, makerId, makerName, barcode] = useWatch({
    control,
    name: ['name', 'makerId', 'makerName', 'barcode'],
  });
  const bars = useMatchingBars({ name, makerId, makerName });
  const canLink = parseBarcode(barcode).status === 'valid';
  if (bars.length === 0) return null;

  return (
    <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <View style={styles.heading}>
        <AppText role="heading" variant="titleLarge">
          Is it one of these?
        </AppText>
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {canLink ? 'Then we only need your barcode.' : 'These are already in the catalog.'}
        </AppText>
      </View>
      {bars.map((bar) => (
        <View key={bar.id}>
          <BarRow bar={bar} onPress={openBar} />
          {canLink && (
            <LinkBarcodeButton bar={bar} barcode={barcode} replacesScreen onLinked={onLinked} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, borderWidth: 1.5, borderRadius: RADIUS.card },
  heading: { gap: 2, paddingHorizontal: GUTTER.list, paddingBottom: SPACING.xs },
});
