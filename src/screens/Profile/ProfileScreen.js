import { StyleSheet, View } from 'react-native';

import { ListItem } from '../../components/ListItem.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { TabHeader } from '../../components/TabHeader.js';
import { ROUTES } from '../../constants/routes.js';
import { useAppStore } from '../../hooks/useRuntime.js';
import { GUTTER, SPACING } from '../../theme.js';
import { PremiumCard } from '../Paywall/PremiumCard.js';
import { AccountHeader } from './AccountHeader.js';
import { AccountSection } from './AccountSection.js';
import { GuestCard } from './GuestCard.js';
import { JournalSection } from './JournalSection.js';
import { ProfileSection } from './ProfileSection.js';
import { ScanQuotaCard } from './ScanQuotaCard.js';

export function ProfileScreen({ navigation }) {
  const user = useAppStore('session', (state) => state.user);

  return (
    <Screen>
      <TabHeader title="Profile" />
      {/* The key discards the state of one account's sections when another signs in. */}
      <ScreenScrollView key={user?.id} contentContainerStyle={styles.content}>
        {user ? <AccountHeader user={user} /> : <GuestCard />}
        <View style={styles.cards}>
          <ScanQuotaCard />
          <PremiumCard />
        </View>
        {user && <JournalSection />}
        {user && <AccountSection user={user} />}
        <ProfileSection title="About">
          <ListItem
            icon="information-outline"
            title="About Nibnote"
            subtitle="Scores, credits, privacy and terms"
            onPress={() => navigation.navigate(ROUTES.about)}
          />
        </ProfileSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER.list, paddingBottom: SPACING.xxl },
  cards: { gap: SPACING.md },
});
