import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../constants/routes.js';
import { getBarSummaryKey } from './useBar.js';
import { useRuntime } from './useRuntime.js';
import { useViewer } from './useViewer.js';

/** Returns a function that opens Bar detail, which shows the given summary without a request. */
export function useOpenBar() {
  const navigation = useNavigation();
  const { queryClient } = useRuntime();
  const { userId } = useViewer();

  return useCallback(
    (summary) => {
      queryClient.setQueryData(getBarSummaryKey(summary.id, userId), summary);
      navigation.dispatch(StackActions.push(ROUTES.barDetail, { barId: summary.id }));
    },
    [navigation, queryClient, userId],
  );
}
