import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../constants/routes.js';
import { useViewer } from './useViewer.js';

export function useRequireAccount() {
  const navigation = useNavigation();
  const { userId } = useViewer();
  return (reason, action) => (userId ? action() : navigation.navigate(ROUTES.signIn, { reason }));
}
