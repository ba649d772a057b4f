import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { StateMessage } from '../../components/StateMessage.js';
import { useBarSearch } from '../../hooks/useBarSearch.js';
import { GUTTER, SPACING } from '../../theme.js';
import { BarResultList } from '../Search/BarResultList.js';
import { useAddBar } from '../Search/useAddBar.js';

/** Later matches are rarely right, and would push the other options out of view. */
const MAX_CANDIDATE_COUNT = 6;

/** The bars that best match `wrapperText`. Both actions are the props of an AppButton. */
export function WrapperCandidates({ wrapperText, unmatchedBarcode, retakeAction, searchAction }) {
  const results = useBarSearch({ wrapperText });
  const addBar = useAddBar({ barcode: unmatchedBarcode });
  const bars = results.bars?.slice(0, MAX_CANDIDATE_COUNT);
  const actions = (
    <View style={styles.actions}>
      <AppButton mode="tonal" {...retakeAction} />
      <AppButton mode="text" isCompact {...searchAction} />
      <AppButton mode="text" isCompact label="Add this bar" onPress={addBar} />
    </View>
  );

  return (
    <BarResultList
      results={{ ...results, bars, hasNextPage: false }}
      unmatchedBarcode={unmatchedBarcode}
      header={
        bars?.length > 0 && (
          <View style={styles.heading}>
            <AppText role="heading" variant="headlineSmall">
              Is it one of these?
            </AppText>
            <AppText tone="onSurfaceVariant">Closest match first.</AppText>
          </View>
        )
      }
      emptyState={
        <>
          <StateMessage
            isInline
            icon="magnify"
            title="No match for this wrapper"
            message="We read the text but found no bar like it. The front usually works best."
          />
          {actions}
        </>
      }
      footer={actions}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: GUTTER.list, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.xs, padding: GUTTER.list },
});
