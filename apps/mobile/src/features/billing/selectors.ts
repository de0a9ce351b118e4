import { millisecondsInDay } from 'date-fns/constants';

import type { EntitlementStatus } from '@/api/generated/schema';
import { selectUser } from '@/features/session/sessionSlice';
import { selectDeviceTime } from '@/features/sync/clockSlice';
import type { RootState } from '@/store/types';

export function selectEntitlement(state: RootState): EntitlementStatus | undefined {
  return selectUser(state)?.entitlement;
}

/** The end of the trial or paid period, in epoch milliseconds on the device's clock. */
export function selectExpiryTime(state: RootState): number | null {
  const expiresAt = selectEntitlement(state)?.expiresAt;
  return expiresAt ? selectDeviceTime(state, expiresAt) : null;
}

/** One day before the trial ends, on the device's clock. */
export function selectTrialReminderTime(state: RootState): number | null {
  const expiryTime = selectExpiryTime(state);
  const isTrial = selectEntitlement(state)?.tier === 'trial';
  return isTrial && expiryTime !== null ? expiryTime - millisecondsInDay : null;
}
