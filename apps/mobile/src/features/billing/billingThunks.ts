import type { Profile } from '@/api/generated/schema';
import { sendRequest, type ApiResult } from '@/api/sendRequest';
import { invalidateUser } from '@/features/session/sessionApi';
import { selectUser, userReceived } from '@/features/session/sessionSlice';
import type { Plan, StoreEntitlement } from '@/services/billingService';
import type { AppThunk } from '@/store/types';

import { billingApi, STORE_FAILURE } from './billingApi';
import { scheduleTrialReminder } from './trialReminder';

/** `unconfirmed`: the store accepted the purchase and the server has not received the receipt. */
export type BillingOutcome =
  { status: 'unlocked' } | { status: 'failed' | 'unconfirmed'; message: string };

const MESSAGES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  refused: "The store declined the purchase. You haven't been charged.",
  unconfirmed: "Your purchase is safe with the store. We'll unlock Premium once we can confirm it.",
  notFound: "We didn't find an active subscription for this store account.",
};

const FREE_ENTITLEMENT: Profile['entitlement'] = {
  tier: 'free',
  expiresAt: null,
  source: null,
  billingPeriod: null,
  willRenew: false,
};

function submitReceipt({ receipt }: StoreEntitlement): AppThunk<Promise<ApiResult<Profile>>> {
  return async (dispatch) => {
    const request = { method: 'POST', url: '/billing/receipts', data: { receipt } };
    const result = await dispatch(sendRequest<Profile>(request));
    if (result.data) {
      dispatch(userReceived(result.data));
      // A `GET /me` that started earlier may still deliver the previous entitlement.
      dispatch(invalidateUser());
    }
    return result;
  };
}

function confirmPurchase(entitlement: StoreEntitlement): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch) => {
    const { data: user, error } = await dispatch(submitReceipt(entitlement));
    if (error) {
      return error.kind === 'rejected'
        ? { status: 'failed', message: error.message }
        : { status: 'unconfirmed', message: MESSAGES.unconfirmed };
    }
    return user.entitlement.tier === 'free'
      ? { status: 'failed', message: MESSAGES.notFound }
      : { status: 'unlocked' };
  };
}

/** Starts the plan's trial if it has one, and otherwise buys it. */
export function buyPlan(plan: Plan): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const request = plan.isTrialAvailable ? billing.startTrial(plan.id) : billing.purchase(plan.id);
    const result = await request.catch(() => null);
    if (!result) return { status: 'failed', message: STORE_FAILURE.message };
    if (result.status !== 'purchased')
      return { status: 'failed', message: MESSAGES[result.status] };

    const outcome = await dispatch(confirmPurchase(result));
    // The store counts the trial as used even when the server refuses its receipt.
    if (outcome.status === 'failed') dispatch(billingApi.util.invalidateTags(['Plans']));
    else if (plan.isTrialAvailable) void dispatch(enableTrialReminder());
    return outcome;
  };
}

function enableTrialReminder(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    if (await notifications.requestPermission()) await dispatch(scheduleTrialReminder());
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { billing }) =>
    billing.restore().then(
      (entitlement) =>
        entitlement
          ? dispatch(confirmPurchase(entitlement))
          : { status: 'failed', message: MESSAGES.notFound },
      () => ({ status: 'failed', message: STORE_FAILURE.message }),
    );
}

/**
 * Sends the store's current receipt, which delivers renewals, cancellations and interrupted
 * purchases. It shows no failure: the next sync repeats the attempt.
 */
export function syncStoreEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) await dispatch(submitReceipt(entitlement));
  };
}

/** Applies the free tier without the server, which may be unreachable when the period ends. */
export function expireEntitlement(): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user) return;
    dispatch(userReceived({ ...user, entitlement: FREE_ENTITLEMENT, earlyAccessFeatures: [] }));
  };
}
