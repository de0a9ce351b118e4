import type { AppThunk } from '@/store/types';

import { selectEntitlement, selectTrialReminderTime } from './selectors';
import { describeEntitlement } from './subscriptionText';

const NOTIFICATION_ID = 'trial-reminder';

/** Makes the pending notification match the entitlement: replaces it, or cancels it. */
export function scheduleTrialReminder(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { notifications }) => {
    const entitlement = selectEntitlement(getState());
    const deliveryTime = selectTrialReminderTime(getState());
    if (!entitlement || deliveryTime === null) return notifications.cancel(NOTIFICATION_ID);
    // The system may deliver late, so a notification that is due stays pending.
    if (deliveryTime <= Date.now()) return Promise.resolve();
    return notifications.schedule({
      id: NOTIFICATION_ID,
      title: 'Your free trial ends tomorrow',
      body: describeEntitlement(entitlement),
      route: '/settings',
      deliveryTime,
    });
  };
}
