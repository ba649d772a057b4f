import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppButton } from '../../components/AppButton.js';
import { BottomBar } from '../../components/BottomBar.js';
import { IconAction } from '../../components/IconAction.js';
import { Notice } from '../../components/Notice.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useBarJournal, useJournalMutation } from '../../hooks/useJournal.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';
import { useServices } from '../../hooks/useRuntime.js';
import { GUTTER, SPACING } from '../../theme.js';
import { BarRemovalDialog } from '../MyBars/BarRemovalDialog.js';
import { useBarRemoval } from '../MyBars/useBarRemoval.js';

/** The bottom bar of Bar detail: Rate and note, and Save or Unsave. */
export function BarActions({ bar }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { snackbar } = useServices();
  const isLargeText = useIsLargeText();
  const requireAccount = useRequireAccount();
  const { isSaved, latestTasting } = useBarJournal(bar.id);
  const removal = useBarRemoval();
  const addition = useJournalMutation('addToCollection', {
    onSuccess: () => snackbar.show({ text: 'Saved to My Bars' }),
  });
  const { mutate: refreshBar } = useJournalMutation('refreshBar');
  const errorMessage = addition.errorMessage ?? removal.errorMessage;

  useEffect(() => refreshBar(bar), [bar, refreshBar]);

  function openRating() {
    navigation.navigate(ROUTES.rating, { barId: bar.id, tastingId: latestTasting?.id });
  }

  function toggleSaved() {
    if (isSaved) removal.requestRemoval(bar);
    else requireAccount('save', () => addition.mutate({ bar }));
  }

  return (
    <>
      {errorMessage && <Notice isError message={errorMessage} style={styles.error} />}
      <BottomBar>
        <AppButton
          label={latestTasting ? 'Edit rating' : 'Rate and note'}
          icon={isLargeText ? undefined : 'star-outline'}
          onPress={openRating}
          style={styles.rate}
        />
        <IconAction
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={isSaved ? 'Unsave' : 'Save to My Bars'}
          tone="onPrimaryContainer"
          onPress={toggleSaved}
          style={{ backgroundColor: colors.primaryContainer }}
        />
      </BottomBar>
      <BarRemovalDialog removal={removal} />
    </>
  );
}

const styles = StyleSheet.create({
  rate: { flex: 1, paddingHorizontal: SPACING.md },
  error: { marginHorizontal: GUTTER.detail, marginBottom: SPACING.sm },
});
