import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

import type {
  BillingService,
  Plan,
  PurchaseResult,
  StoreEntitlement,
} from '../src/services/billingService';

const TRIAL_HOUR_COUNT = 72;
const PLANS = [
  { id: 'premium-yearly', period: 'year', price: 59.99, currencyCode: 'USD' },
  { id: 'premium-monthly', period: 'month', price: 9.99, currencyCode: 'USD' },
] as const;

/** As JSON, this is the receipt that the dev server's verifier accepts. */
interface Subscription {
  subscriptionId: string;
  storeAccountId: string;
  billingPeriod: Plan['period'];
  isTrial: boolean;
  willRenew: boolean;
  startedAt: Date;
  expiresAt: Date;
  issuedAt: Date;
}

interface FakeBillingSwitches {
  hasPlans: boolean;
  isReachable: boolean;
  isTrialAvailable: boolean;
  purchaseStatus: PurchaseResult['status'];
}

interface FakeBillingState extends FakeBillingSwitches {
  subscription: Subscription | null;
  /** False for a purchase that only `restore` finds. */
  isSubscriptionOnDevice: boolean;
  isPanelOpen: boolean;
}

function getPeriodEnd(start: Date, period: Plan['period']): Date {
  return addMonths(start, period === 'year' ? 12 : 1);
}

/** An in-memory store. Each instance, and so each launch of the app, is a new store account. */
export class FakeBilling implements BillingService {
  private readonly storeAccountId = randomUUID();
  private readonly listeners = new Set<() => void>();
  private readonly stateListeners = new Set<() => void>();
  private state: FakeBillingState = {
    hasPlans: true,
    isReachable: true,
    isTrialAvailable: true,
    purchaseStatus: 'purchased',
    subscription: null,
    isSubscriptionOnDevice: true,
    isPanelOpen: false,
  };

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    const { hasPlans, isTrialAvailable } = this.state;
    return hasPlans ? PLANS.map((plan) => ({ ...plan, isTrialAvailable })) : [];
  }

  async startTrial(planId: string): Promise<PurchaseResult> {
    return this.state.isTrialAvailable ? this.sellPlan(planId, true) : { status: 'refused' };
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    return this.sellPlan(planId, false);
  }

  async restore(): Promise<StoreEntitlement | null> {
    this.assertReachable();
    this.updateState({ isSubscriptionOnDevice: true });
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement | null> {
    this.renewIfDue();
    const { subscription, isSubscriptionOnDevice } = this.state;
    return subscription && isSubscriptionOnDevice ? this.buildEntitlement() : null;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async manageSubscription(): Promise<void> {
    this.setPanelOpen(true);
  }

  setSwitches(switches: Partial<FakeBillingSwitches>): void {
    this.updateState(switches);
  }

  /** Stops the renewal. Access lasts until the period ends. */
  cancelSubscription(): void {
    this.changeSubscription({ willRenew: false });
  }

  /** Ends the period after `delayMs`. It then renews, or expires if it was cancelled. */
  endPeriod(delayMs = 0): void {
    this.changeSubscription({ expiresAt: new Date(Date.now() + delayMs) });
  }

  /** Adds a yearly subscription that was bought on another device. */
  addRestorablePurchase(): void {
    this.startSubscription('year', false);
    this.updateState({ isSubscriptionOnDevice: false });
  }

  setPanelOpen(isPanelOpen: boolean): void {
    this.updateState({ isPanelOpen });
  }

  readonly getState = (): FakeBillingState => this.state;

  readonly subscribeToState = (listener: () => void): (() => void) => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  private sellPlan(planId: string, isTrial: boolean): PurchaseResult {
    this.assertReachable();
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`Unknown planId "${planId}".`);
    if (this.state.purchaseStatus !== 'purchased') return { status: this.state.purchaseStatus };

    this.renewIfDue();
    // Like a store, it sells nothing to an account that is subscribed and returns that receipt.
    const { subscription } = this.state;
    if (!subscription || subscription.expiresAt <= new Date()) {
      this.startSubscription(plan.period, isTrial);
    }
    this.updateState({ isSubscriptionOnDevice: true });
    return { status: 'purchased', ...this.buildEntitlement() };
  }

  private startSubscription(billingPeriod: Plan['period'], isTrial: boolean): void {
    const now = new Date();
    this.updateState({
      isTrialAvailable: false,
      subscription: {
        subscriptionId: randomUUID(),
        storeAccountId: this.storeAccountId,
        billingPeriod,
        isTrial,
        willRenew: true,
        startedAt: now,
        expiresAt: isTrial ? addHours(now, TRIAL_HOUR_COUNT) : getPeriodEnd(now, billingPeriod),
        issuedAt: now,
      },
    });
  }

  private renewIfDue(): void {
    const { subscription } = this.state;
    if (!subscription?.willRenew || subscription.expiresAt > new Date()) return;
    const expiresAt = getPeriodEnd(subscription.expiresAt, subscription.billingPeriod);
    this.reissueReceipt({ isTrial: false, expiresAt });
  }

  private changeSubscription(changes: Partial<Subscription>): void {
    this.reissueReceipt(changes);
    this.renewIfDue();
    this.listeners.forEach((listener) => listener());
  }

  private reissueReceipt(changes: Partial<Subscription>): void {
    const { subscription } = this.state;
    if (!subscription) throw new Error('The store account has no subscription.');
    // The server ignores a receipt that is not newer than the previous one.
    const issuedAt = new Date(Math.max(Date.now(), subscription.issuedAt.getTime() + 1));
    this.updateState({ subscription: { ...subscription, ...changes, issuedAt } });
  }

  private buildEntitlement(): StoreEntitlement {
    return { receipt: JSON.stringify(this.state.subscription) };
  }

  private assertReachable(): void {
    if (!this.state.isReachable) throw new Error('The isReachable switch is off.');
  }

  private updateState(changes: Partial<FakeBillingState>): void {
    this.state = { ...this.state, ...changes };
    this.stateListeners.forEach((listener) => listener());
  }
}

declare global {
  /** Set by the dev entry, for end-to-end tests and the JavaScript console. */
  var fakeBilling: FakeBilling;
}
