import { buildTrialUser, HOUR_MS } from '@/testing/billingFixtures';

import { getSavingPercent } from './planText';
import { summarizeEntitlement } from './subscriptionText';

const PAID_PERIOD = { tier: 'premium', expiresAt: new Date(2099, 4, 6).toISOString() };

test.each([
  [72, {}, '3 days left · then yearly'],
  [30, { billingPeriod: 'month' }, '1 day left · then monthly'],
  [23, { willRenew: false }, 'Last day · then free'],
  [0, PAID_PERIOD, 'Renews May 6, 2099'],
  [0, { ...PAID_PERIOD, willRenew: false }, 'Ends May 6, 2099'],
])('%i hours left with %j reads "%s"', (hourCount, overrides, expectedText) => {
  const { entitlement } = buildTrialUser(hourCount * HOUR_MS, overrides);
  expect(summarizeEntitlement(entitlement)).toBe(expectedText);
});

test('the saving is measured against the highest monthly price', () => {
  const plans = [
    { period: 'year', price: 90 },
    { period: 'month', price: 10 },
  ];
  expect(plans.map((plan) => getSavingPercent(plan, plans))).toEqual([25, 0]);
});
