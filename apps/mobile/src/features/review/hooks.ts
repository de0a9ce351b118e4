import { useToday } from '@/features/activity/useToday';
import { useIsForeground } from '@/features/connectivity/hooks';
import { useAppSelector } from '@/store/hooks';

import { useListReviewsQuery } from './reviewApi';
import type { ReviewSession } from './schedule';
import { selectReviewAccess, selectReviewSession } from './selectors';

/** Fetches the other devices' reviews: on mount, on return to the foreground and on reconnection. */
export function useReviewRefresh() {
  const hasAccess = useAppSelector(selectReviewAccess) === 'granted';
  const isForeground = useIsForeground();
  return useListReviewsQuery(undefined, {
    skip: !hasAccess || !isForeground,
    refetchOnMountOrArgChange: true,
  });
}

export function useReviewSession(): ReviewSession {
  const today = useToday();
  return useAppSelector((state) => selectReviewSession(state, today));
}
