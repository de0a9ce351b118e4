import BellRing from 'lucide-react-native/icons/bell-ring';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectDismissedTrialEnd, trialReminderDismissed } from './billingSlice';
import { selectEntitlement, selectTrialReminderTime } from './selectors';
import { describeEntitlement } from './subscriptionText';
import { useHasTimePassed } from './useHasTimePassed';
import { useManageSubscription } from './useManageSubscription';

/** Opens over any screen, once, when a day of the trial is left. */
export function TrialReminderSheet() {
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(selectEntitlement);
  const dismissedTrialEnd = useAppSelector(selectDismissedTrialEnd);
  const isDue = useHasTimePassed(useAppSelector(selectTrialReminderTime));
  const manageSubscription = useManageSubscription();
  const trialEnd = entitlement?.expiresAt;
  if (!isDue || !trialEnd || trialEnd === dismissedTrialEnd) return null;

  const dismissReminder = () => dispatch(trialReminderDismissed(trialEnd));
  return (
    <ConfirmSheet
      isOpen
      icon={BellRing}
      title="Your trial ends within a day"
      message={describeEntitlement(entitlement)}
      confirmLabel="Manage subscription"
      cancelLabel="Got it"
      onConfirm={() => {
        dismissReminder();
        manageSubscription();
      }}
      onClose={dismissReminder}
    />
  );
}
