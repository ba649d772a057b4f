import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText.js';
import { BarRow } from '../../components/BarRow.js';
import { SPACING } from '../../theme.js';

/** Rows of `{ bar, reason? }` suggestions that call `onPressBar(bar)`. */
export function SuggestionList({ suggestions, onPressBar, ...listProps }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={suggestions}
      keyExtractor={({ bar }) => bar.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      renderItem={({ item: { bar, reason } }) => (
        <BarRow bar={bar} onPress={onPressBar}>
          {reason && (
            <AppText variant="labelSmall" tone="primary">
              {reason}
            </AppText>
          )}
        </BarRow>
      )}
      {...listProps}
    />
  );
}
