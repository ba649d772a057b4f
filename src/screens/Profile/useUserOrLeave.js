import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../../hooks/useRuntime.js';

/** Returns the signed-in user, and closes the screen once there is none. */
export function useUserOrLeave() {
  const navigation = useNavigation();
  const user = useAppStore('session', (state) => state.user);

  useEffect(() => {
    if (!user) navigation.goBack();
  }, [navigation, user]);
  return user;
}
