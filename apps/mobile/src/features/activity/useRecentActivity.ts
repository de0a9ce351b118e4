import { useIsForeground } from '@/features/connectivity/hooks';

import { useGetRecentActivityQuery } from './activityApi';
import { DAYS_PER_WEEK, shiftDate } from './localDate';
import { useToday } from './useToday';

/** Fetches the other devices' time: on mount, on return to the foreground and on reconnection. */
export function useRecentActivity() {
  // One day more than a week needs, because a change of time zone can move the date back.
  return useGetRecentActivityQuery(shiftDate(useToday(), -DAYS_PER_WEEK), {
    skip: !useIsForeground(),
    refetchOnMountOrArgChange: true,
  });
}
