import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { SheetContent } from '../../components/SheetContent.js';
import { ROUTES } from '../../constants/routes.js';
import { getUserMessage } from '../../data/RequestError.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';
import { SPACING } from '../../theme.js';

function useOutcomeContent(
  { phase, barcode, submission, scanLimit, error },
  { retry, resumeScanning },
) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const requireAccount = useRequireAccount();

  /** The sheet is a native modal, which has to close before another screen can show. */
  function createLeavingAction(label, leave) {
    function onPress() {
      resumeScanning();
      leave();
    }
    return { label, onPress };
  }
  const searchAction = createLeavingAction('Search by name', () =>
    openTab(ROUTES.search, { unmatchedBarcode: barcode }),
  );

  switch (phase) {
    case 'unmatched':
      return {
        title: 'Not in catalog yet',
        message: `We don't know barcode ${barcode}. Many bars are listed without their barcode, so a search may still find it.`,
        actions: [
          searchAction,
          createLeavingAction('Photo of wrapper', () =>
            navigation.replace(ROUTES.wrapperPhoto, { unmatchedBarcode: barcode }),
          ),
          createLeavingAction('Add this bar', () =>
            requireAccount('addBar', () => navigation.replace(ROUTES.addBar, { barcode })),
          ),
        ],
      };
    case 'inReview':
      return {
        title: 'Your submission is in review',
        message: `You sent us this barcode for ${submission.name}. Everyone can scan it once it's approved.`,
        actions: [
          createLeavingAction('Open bar', () =>
            navigation.replace(ROUTES.barDetail, { barId: submission.barId }),
          ),
        ],
      };
    case 'storeCode':
      return {
        title: "That's the store's own code",
        message:
          "Shops print these for their tills, so it doesn't identify the bar. It didn't use a scan.",
        actions: [searchAction],
      };
    case 'limitReached':
      return {
        title: `That's today's ${scanLimit} scans`,
        message: 'Your scans start again at midnight. Searching is always unlimited.',
        actions: [searchAction],
      };
    default:
      return {
        title:
          error.code === 'offline' ? "You're offline — try search later" : "Couldn't look that up",
        message: error.code === 'offline' ? "This scan didn't count." : getUserMessage(error),
        actions: [{ label: 'Retry', onPress: retry }, searchAction],
      };
  }
}

/** Explains a scan that opened no bar, and offers the next step. */
export function LookupOutcome({ lookup }) {
  const { title, message, actions } = useOutcomeContent(lookup.state, lookup);
  return (
    <BottomSheet title={title} onClose={lookup.resumeScanning}>
      <SheetContent>
        <AppText tone="onSurfaceVariant">{message}</AppText>
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <AppButton key={action.label} mode={index === 0 ? 'filled' : 'tonal'} {...action} />
          ))}
          <AppButton mode="text" isCompact label="Scan another" onPress={lookup.resumeScanning} />
        </View>
      </SheetContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
