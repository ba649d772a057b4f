import { useNavigation } from '@react-navigation/native';

import { ListItem } from '../../components/ListItem.js';
import { ROUTES } from '../../constants/routes.js';
import { ProfileSection } from './ProfileSection.js';

export function JournalSection() {
  const navigation = useNavigation();

  return (
    <ProfileSection title="Journal">
      <ListItem
        icon="chart-donut"
        title="Taste profile"
        subtitle="The flavors and origins you like"
        onPress={() => navigation.navigate(ROUTES.tasteProfile)}
      />
      <ListItem
        icon="tray-arrow-down"
        title="Export and import"
        subtitle="Keep a copy of your journal"
        onPress={() => navigation.navigate(ROUTES.backup)}
      />
    </ProfileSection>
  );
}
