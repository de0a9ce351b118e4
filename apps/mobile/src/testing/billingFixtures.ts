import { FakeBilling } from '../../dev/fakeBilling';
import { buildUser } from './factories';
import { createTestStore } from './testStore';

export const HOUR_MS = 3_600_000;

export function buildTrialUser(remainingMs = 72 * HOUR_MS, overrides = {}) {
  return buildUser({
    earlyAccessFeatures: ['daily_review'],
    entitlement: {
      tier: 'trial',
      expiresAt: new Date(Date.now() + remainingMs).toISOString(),
      source: 'store',
      billingPeriod: 'year',
      willRenew: true,
      ...overrides,
    },
  });
}

/** A test store over the fake billing service. */
export function createBillingApp(options = {}) {
  const billing = new FakeBilling();
  return { ...createTestStore({ ...options, services: { billing } }), billing };
}

export function listSubmittedReceipts(app) {
  return app.server.history.post
    .filter(({ url }) => url === '/billing/receipts')
    .map(({ data }) => JSON.parse(JSON.parse(data).receipt));
}
