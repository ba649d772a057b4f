import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a list's `refreshControl`, which spins only while the user's own `refresh()` runs. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
