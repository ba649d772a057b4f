/** The Premium plans in display order. `productId` is the same in both stores. */
export const PLANS = [
  { id: 'yearly', productId: 'nibnote.premium.yearly', isSubscription: true },
  { id: 'monthly', productId: 'nibnote.premium.monthly', isSubscription: true },
  { id: 'lifetime', productId: 'nibnote.premium.lifetime', isSubscription: false },
];

export function findPlan(planId) {
  return PLANS.find((plan) => plan.id === planId) ?? null;
}

export function findPlanByProductId(productId) {
  return PLANS.find((plan) => plan.productId === productId) ?? null;
}
