import { useMutation } from '@tanstack/react-query';

import { useAppStore, useRuntime } from '../../hooks/useRuntime.js';

/** Statuses of a background sync that tell the user not to buy again. */
const LASTING_STATUSES = ['otherAccount', 'deviceLimit', 'pending'];

/**
 * Runs the user's billing actions. `activeAction` names the one in progress, `status` is the
 * outcome to explain, and `startedAtMs` distinguishes attempts with the same outcome.
 */
export function useBillingActions() {
  const { stores, services } = useRuntime();
  const isPremium = useAppStore('entitlement', (state) => state.isPremium);
  const syncStatus = useAppStore('entitlement', (state) => state.syncStatus);
  const { purchasePlan, restorePurchases, refreshEntitlement } = stores.entitlement.getState();

  async function restore() {
    const status = await restorePurchases();
    if (status === 'granted') services.snackbar.show({ text: 'Premium is restored.' });
    return status;
  }

  async function confirm() {
    const status = await refreshEntitlement();
    return ['granted', ...LASTING_STATUSES].includes(status) ? status : 'unconfirmed';
  }

  async function manage(planId) {
    await services.billing.openSubscriptionSettings(planId);
    return null;
  }

  const actions = { purchase: purchasePlan, restore, confirm, manage };
  const mutation = useMutation({ mutationFn: ({ name, planId }) => actions[name](planId) });
  const actionStatus = mutation.isError ? 'storeUnavailable' : mutation.data;
  const lastingStatus = LASTING_STATUSES.includes(syncStatus) ? syncStatus : null;
  const isOutdated = isPremium && ['inactive', ...LASTING_STATUSES].includes(actionStatus);

  return {
    activeAction: mutation.isPending ? mutation.variables.name : null,
    status: mutation.isPending || isOutdated ? null : (actionStatus ?? lastingStatus),
    startedAtMs: mutation.submittedAt,
    runAction: (name, planId) => mutation.mutate({ name, planId }),
  };
}
