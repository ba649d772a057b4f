import { StackActions, useNavigation } from '@react-navigation/native';

import { ROUTES } from '../constants/routes.js';

/** Returns a function that closes the stacked screens and shows the tab named `tabName`. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tabName, params) =>
    navigation.dispatch(StackActions.popTo(ROUTES.tabs, { screen: tabName, params }));
}
