import { describeEntitlement, getYearlySavingPercent } from '../describePlans.js';

describe('getYearlySavingPercent', () => {
  it.each([
    [{ yearly: 19.99, monthly: 2.99 }, 44],
    [{ yearly: 36, monthly: 3 }, null],
    [{ yearly: 19.99 }, null],
  ])('for the prices %j is %s', (prices, expected) => {
    const plans = Object.entries(prices).map(([id, price]) => ({ id, price }));

    expect(getYearlySavingPercent(plans)).toBe(expected);
  });
});

describe('describeEntitlement', () => {
  it.each([
    [{ willRenew: true }, 'Renews'],
    [{ willRenew: false }, 'Ends'],
    [{ willRenew: null }, 'Active until'],
    [{ willRenew: true, hasBillingIssue: true, isTrial: true }, 'Active until'],
    [{ willRenew: true, isTrial: true }, 'Free trial until'],
  ])('for the subscription %j says "%s"', (fields, expected) => {
    const entitlement = {
      lifetime: false,
      premiumUntil: new Date(2027, 1, 9).toISOString(),
      subscription: { planId: 'yearly', ...fields },
    };

    expect(describeEntitlement(entitlement)).toBe(`Yearly · ${expected} 9 Feb 2027`);
  });
});
