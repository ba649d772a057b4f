/** Returns the dev menu's settings for the fake `billing`. */
export function listBillingDevSettings(billing) {
  return [
    {
      title: 'Fake store purchase',
      options: {
        Succeeds: 'purchased',
        Fails: 'failed',
        Cancelled: 'cancelled',
        Pending: 'pending',
      },
      apply: (purchaseStatus) => billing.configure({ purchaseStatus }),
    },
    {
      title: 'Fake store',
      options: {
        Available: { isAvailable: true, isTrialEligible: true },
        'No trial': { isAvailable: true, isTrialEligible: false },
        Unavailable: { isAvailable: false },
      },
      apply: billing.configure,
    },
    {
      title: 'Fake store event',
      options: {
        None: null,
        'Approve pending purchase': () => billing.approvePendingPurchase(),
        'Expire subscription': () => billing.expireSubscriptions(),
        'Prior lifetime purchase': () => billing.configure({ priorPlanId: 'lifetime' }),
      },
      apply: (triggerEvent) => triggerEvent?.(),
    },
  ];
}
