import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../constants/routes.js';
import { useRuntime } from './useRuntime.js';

/**
 * Returns `requireAccount(reason, action)`, which runs `action` at once for a signed-in user. A
 * guest gets the sign-in prompt, and `action` runs if they sign in there. `reason` selects the
 * prompt's title: 'rate', 'save', 'share', 'addBar' or 'journal'.
 */
export function useRequireAccount() {
  const navigation = useNavigation();
  const { session } = useRuntime().stores;

  return function requireAccount(reason, action) {
    if (session.getState().user) {
      action();
      return;
    }
    session.setState({ pendingAction: action });
    navigation.navigate(ROUTES.signIn, { reason });
  };
}
