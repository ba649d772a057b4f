import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { SPACING } from '../../theme.js';

const STATIC_PROPS = {
  keyExtractor: (item) => item.id,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // FlashList would otherwise follow a row that a new search moves down the list.
  maintainVisibleContentPosition: { disabled: true },
};

/** Returns the props of a FlashList of results, which scrolls to the top when `resetKey` changes. */
export function useResultListProps({ resetKey, refresh }) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(refresh);
  const ref = useRef(null);
  useScrollToTop(ref);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const contentContainerStyle = { paddingBottom: insets.bottom + SPACING.lg };
  return { ...STATIC_PROPS, ref, refreshControl, contentContainerStyle };
}
