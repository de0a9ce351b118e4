import { useEffect, useLayoutEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/features/connectivity/hooks';
import { useIsPremium } from '@/features/session/hooks';
import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { expireEntitlement, syncStoreEntitlement } from './billingThunks';
import { selectEntitlement, selectExpiryTime, selectTrialReminderTime } from './selectors';
import { scheduleTrialReminder } from './trialReminder';
import { useHasTimePassed } from './useHasTimePassed';

/**
 * Syncs at launch, on return to the foreground, on reconnection, when the store reports a change,
 * and when the tier changes, because the store may have renewed a period that just ended.
 */
function useStoreSync(isPremium: boolean): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isForeground || !isOnline) return;
    const syncEntitlement = () => void dispatch(syncStoreEntitlement());
    syncEntitlement();
    return billing.subscribe(syncEntitlement);
  }, [billing, dispatch, isForeground, isOnline, isPremium]);
}

function useExpiry(hasExpired: boolean): void {
  const dispatch = useAppDispatch();
  // A layout effect, so that a launch after the expiry never draws the Premium state.
  useLayoutEffect(() => {
    if (hasExpired) dispatch(expireEntitlement());
  }, [dispatch, hasExpired]);
}

function useTrialNotification(): void {
  const dispatch = useAppDispatch();
  const reminderTime = useAppSelector(selectTrialReminderTime);
  const willRenew = useAppSelector((state) => selectEntitlement(state)?.willRenew);
  // Permission can be granted in the system's settings while the app is in the background.
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) void dispatch(scheduleTrialReminder());
  }, [dispatch, isForeground, reminderTime, willRenew]);
}

/** Keeps the tier and the trial's notification current while a user is signed in. */
export function useEntitlementEffects(): void {
  const hasExpired = useHasTimePassed(useAppSelector(selectExpiryTime));
  // A server whose clock is behind still reports the ended period, which is not a tier change.
  useStoreSync(useIsPremium() && !hasExpired);
  useExpiry(hasExpired);
  useTrialNotification();
}
