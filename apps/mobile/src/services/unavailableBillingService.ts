import type { BillingService } from './billingService';

const rejectRequest = () => Promise.reject(new Error('No store is configured for this build.'));

/** The service of a build without a store: it has no plans and no purchases. */
export const unavailableBillingService: BillingService = {
  getPlans: async () => [],
  startTrial: rejectRequest,
  purchase: rejectRequest,
  restore: async () => null,
  getEntitlement: async () => null,
  subscribe: () => () => {},
  manageSubscription: rejectRequest,
};
