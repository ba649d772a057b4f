import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { ROUTES } from '../../constants/routes.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useRuntime, useServices } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { subscribeToValue } from '../../stores/subscribeToValue.js';
import { SPACING } from '../../theme.js';
import { BillingNotice, hasBillingNotice } from './BillingNotice.js';
import { PlanPicker } from './PlanPicker.js';
import { PremiumCard } from './PremiumCard.js';
import { PremiumPitch } from './PremiumPitch.js';
import { useBillingActions } from './useBillingActions.js';

/** Closes the paywall when Premium begins, by a purchase, a restore or an approved payment. */
function useCloseOnUpgrade(navigation) {
  const { stores, services } = useRuntime();
  const closeIfPremium = useEffectEvent((isPremium) => {
    if (!isPremium || !navigation.isFocused()) return;
    services.haptics.playSuccess();
    navigation.goBack();
  });

  useEffect(() => {
    // The user may have bought on another device, and must not pay twice.
    stores.entitlement.getState().refreshEntitlement();
    return subscribeToValue(
      stores.entitlement,
      (state) => state.isPremium,
      (isPremium) => closeIfPremium(isPremium),
    );
  }, [stores]);
}

function FooterLinks({ offersSearch }) {
  const { apiUrl, links } = useServices();
  const openTab = useOpenTab();
  const linkProps = { role: 'link', mode: 'text', isCompact: true, style: styles.link };
  return (
    <View style={styles.links}>
      {offersSearch && (
        <AppButton
          {...linkProps}
          label="Search by name for free"
          onPress={() => openTab(ROUTES.search)}
        />
      )}
      <AppButton {...linkProps} label="Terms" onPress={() => links.openUrl(`${apiUrl}/terms`)} />
      <AppButton
        {...linkProps}
        label="Privacy"
        onPress={() => links.openUrl(`${apiUrl}/privacy`)}
      />
    </View>
  );
}

/** Route params: `reason` (scanLimit, detail or discovery) selects the headline. */
export function PaywallScreen({ navigation, route }) {
  const reason = route.params?.reason;
  const { isPremium } = useViewer();
  const actions = useBillingActions();
  const hasNotice = !isPremium && hasBillingNotice(actions.status);
  const scrollViewRef = useRef(null);
  useCloseOnUpgrade(navigation);

  useEffect(() => {
    if (hasNotice) scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [hasNotice, actions.startedAtMs]);

  return (
    <Screen isModal>
      <ScreenHeader isModal>
        {!isPremium && (
          <AppButton
            mode="text"
            isCompact
            label="Restore"
            isLoading={actions.activeAction === 'restore'}
            disabled={actions.activeAction !== null}
            onPress={() => actions.runAction('restore')}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {hasNotice && <BillingNotice status={actions.status} />}
        <PremiumPitch reason={isPremium ? 'active' : reason} isCompact={hasNotice} />
        <View>
          {isPremium ? <PremiumCard /> : <PlanPicker actions={actions} />}
          <FooterLinks offersSearch={reason === 'scanLimit' && !isPremium} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { maxWidth: '100%', paddingHorizontal: SPACING.md },
});
