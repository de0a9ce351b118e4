export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, in major units of `currencyCode`. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** False once the store account has used its trial. */
  isTrialAvailable: boolean;
}

/** The store's proof of a subscription. Only the server interprets `receipt`. */
export interface StoreEntitlement {
  receipt: string;
}

export type PurchaseResult =
  ({ status: 'purchased' } & StoreEntitlement) | { status: 'cancelled' | 'refused' };

/** The app store. A method rejects when the store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  startTrial(planId: string): Promise<PurchaseResult>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Asks the store for the account's purchases. It may prompt, so only a tap calls it. */
  restore(): Promise<StoreEntitlement | null>;
  /** The latest subscription known on this device, active or not. It never prompts. */
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Reports renewals, cancellations and refunds. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
}
