import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLANS } from '../../../functions/shared/plans.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton.js';
import { SlowNotice } from '../../components/SlowNotice.js';
import { useAppStore, useServices } from '../../hooks/useRuntime.js';
import { RADIUS, SPACING } from '../../theme.js';
import {
  describeTerms,
  getPurchaseLabel,
  getYearlySavingPercent,
  STORE_NAMES,
} from './describePlans.js';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption.js';

/** Returns the plans on sale, with a `trial` only where the store would apply it. */
async function loadPlans(billing) {
  const [plans, isTrialEligible] = await Promise.all([
    billing.getPlans(),
    // The store applies a trial by itself, so promising none is safe.
    billing.getTrialEligibility().catch(() => false),
  ]);
  if (plans.length === 0) throw new Error('getPlans returned no plans');
  return isTrialEligible ? plans : plans.map((plan) => ({ ...plan, trial: null }));
}

function PlansSkeleton() {
  return (
    <View style={styles.picker}>
      <Skeleton style={styles.options}>
        {PLANS.map(({ id }) => (
          <SkeletonBlock key={id} height={PLAN_OPTION_HEIGHT} radius={RADIUS.card} />
        ))}
      </Skeleton>
      <SlowNotice />
      <AppButton label="Loading prices…" disabled />
    </View>
  );
}

function StoreUnavailableCard({ store, onRetry }) {
  const isOnline = useAppStore('connectivity', (state) => state.isOnline);
  return (
    <Card style={styles.unavailableCard}>
      <Icon name={isOnline ? 'store-alert-outline' : 'wifi-off'} size={32} tone="primary" />
      <AppText role="heading" variant="titleMedium" isCentered>
        {isOnline ? "The store isn't available" : "You're offline"}
      </AppText>
      <AppText variant="bodySmall" tone="onSurfaceVariant" isCentered>
        {`We couldn't load prices from ${STORE_NAMES[store]}. Check that you're connected and signed in to it.`}
      </AppText>
      <AppButton mode="tonal" isCompact label="Retry" icon="refresh" onPress={onRetry} />
    </Card>
  );
}

function PurchaseButton({ plan, actions: { activeAction, status, runAction } }) {
  const isUnconfirmed = status === 'unconfirmed' || activeAction === 'confirm';
  const actionName = isUnconfirmed ? 'confirm' : 'purchase';
  return (
    <AppButton
      label={isUnconfirmed ? 'Finish unlocking' : getPurchaseLabel(plan)}
      isLoading={activeAction === actionName}
      disabled={activeAction !== null}
      onPress={() => runAction(actionName, plan.id)}
    />
  );
}

/** The store's plans with the purchase button and its terms. `actions` is `useBillingActions()`. */
export function PlanPicker({ actions }) {
  const { billing } = useServices();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  // Never cached, because trial eligibility changes with a purchase.
  const {
    data: plans,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['storePlans'], queryFn: () => loadPlans(billing), gcTime: 0 });

  if (!plans && isFetching) return <PlansSkeleton />;
  if (!plans) return <StoreUnavailableCard store={billing.store} onRetry={() => refetch()} />;

  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const savingPercent = getYearlySavingPercent(plans);
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Plans" style={styles.options}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            badge={plan.id === 'yearly' && savingPercent ? `Save ${savingPercent}%` : null}
            isSelected={plan === selectedPlan}
            disabled={actions.activeAction !== null}
            onPress={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      <PurchaseButton plan={selectedPlan} actions={actions} />
      <AppText variant="bodySmall" tone="onSurfaceVariant" isCentered>
        {describeTerms(selectedPlan, billing.store)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  options: { gap: SPACING.sm },
  unavailableCard: { alignItems: 'center', paddingVertical: SPACING.xxl },
});
