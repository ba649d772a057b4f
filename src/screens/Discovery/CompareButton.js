import { StackActions, useNavigation } from '@react-navigation/native';

import { IconAction } from '../../components/IconAction.js';
import { ROUTES } from '../../constants/routes.js';

export function CompareButton({ bar }) {
  const navigation = useNavigation();
  return (
    <IconAction
      icon="compare-horizontal"
      label="Compare with another bar"
      onPress={() => navigation.dispatch(StackActions.push(ROUTES.compare, { barId: bar.id }))}
    />
  );
}
