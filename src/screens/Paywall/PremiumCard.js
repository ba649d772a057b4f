import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Divider, useTheme } from 'react-native-paper';

import { PREMIUM_SCAN_LIMIT } from '../../../functions/shared/limits.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListItem } from '../../components/ListItem.js';
import { Notice } from '../../components/Notice.js';
import { ROUTES } from '../../constants/routes.js';
import { formatDate } from '../../domain/formatText.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useAppStore, useServices } from '../../hooks/useRuntime.js';
import { RADIUS, SPACING } from '../../theme.js';
import { BillingNotice } from './BillingNotice.js';
import { describeEntitlement, STORE_NAMES } from './describePlans.js';
import { useBillingActions } from './useBillingActions.js';

const EMBLEM_SIZE = 44;

function describeFreePlan(entitlement) {
  return entitlement?.premiumUntil
    ? `Premium ended ${formatDate(entitlement.premiumUntil)}. Your journal is all still here.`
    : `Premium adds ${PREMIUM_SCAN_LIMIT} scans a day, flavor wheels and bars picked for your taste.`;
}

function PlanSummary({ isPremium, entitlement }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const backgroundColor = isPremium ? colors.primary : colors.primaryContainer;
  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <View style={[styles.emblem, { backgroundColor }]}>
          <Icon
            name={isPremium ? 'crown' : 'crown-outline'}
            size={24}
            tone={isPremium ? 'onPrimary' : 'primary'}
          />
        </View>
      )}
      <View style={styles.summaryTexts}>
        <AppText role="heading" variant="titleLarge">
          {isPremium ? 'Premium' : 'Free plan'}
        </AppText>
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {isPremium ? describeEntitlement(entitlement) : describeFreePlan(entitlement)}
        </AppText>
      </View>
    </View>
  );
}

function getSubscriptionWarning({ lifetime, subscription: { store, willRenew, hasBillingIssue } }) {
  if (lifetime && willRenew !== false) {
    return `You also have a subscription. Cancel it in ${STORE_NAMES[store]} so that it doesn't renew.`;
  }
  return hasBillingIssue
    ? `Your last payment failed. Update it in ${STORE_NAMES[store]} to keep Premium.`
    : null;
}

function SubscriptionActions({ entitlement, onManage }) {
  const { billing } = useServices();
  const { store, planId } = entitlement.subscription;
  const warning = getSubscriptionWarning(entitlement);
  const isThisStore = store === billing.store;
  return (
    <>
      {warning && <Notice message={warning} style={styles.spaced} />}
      <Divider />
      <ListItem
        icon="credit-card-outline"
        title="Manage subscription"
        subtitle={isThisStore ? null : `Open ${STORE_NAMES[store]} on the phone that bought it.`}
        onPress={isThisStore ? () => onManage(planId) : undefined}
      />
    </>
  );
}

/** The Premium status with Upgrade, Manage subscription and Restore purchases. */
export function PremiumCard() {
  const navigation = useNavigation();
  const isPremium = useAppStore('entitlement', (state) => state.isPremium);
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const { activeAction, status, runAction } = useBillingActions();

  return (
    <Card style={styles.card}>
      <PlanSummary isPremium={isPremium} entitlement={entitlement} />
      {!isPremium && (
        <AppButton
          isCompact
          label="Upgrade to Premium"
          style={styles.spaced}
          onPress={() => navigation.navigate(ROUTES.paywall)}
        />
      )}
      {isPremium && entitlement.subscription && (
        <SubscriptionActions
          entitlement={entitlement}
          onManage={(planId) => runAction('manage', planId)}
        />
      )}
      <Divider />
      <ListItem
        icon="restore"
        title="Restore purchases"
        accessory={activeAction === 'restore' ? <ActivityIndicator size={20} /> : null}
        disabled={activeAction !== null}
        onPress={() => runAction('restore')}
      />
      <BillingNotice status={status} style={styles.spaced} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
  },
  summaryTexts: { flex: 1 },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  spaced: { marginBottom: SPACING.md },
});
