import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useRequireAccount } from '../../hooks/useRequireAccount.js';

/** Returns a function that opens the Add bar form with `{ barcode?, name? }`, after sign-in. */
export function useAddBar(prefilledFields) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  return () => requireAccount('addBar', () => navigation.navigate(ROUTES.addBar, prefilledFields));
}
