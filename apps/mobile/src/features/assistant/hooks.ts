import type { QuotaStatus } from '@/api/generated/schema';
import { useHasTimePassed } from '@/features/billing/useHasTimePassed';
import { useCurrentUser, useIsPremium } from '@/features/session/hooks';
import { selectDeviceTime } from '@/features/sync/clockSlice';
import { useAppSelector } from '@/store/hooks';

import { useGetSuggestionsQuery } from './assistantApi';
import { selectItemId } from './assistantSlice';

export interface FreeQuota extends QuotaStatus {
  questionsRemaining: number;
  roadmapsRemaining: number;
  /** Whether `resetsAt` has passed, which makes the server's last counts outdated. */
  hasReset: boolean;
  /** The local time of day of the reset, such as "7:00 PM". */
  resetTimeText: string;
}

/** The free tier's allowances at this moment, also offline. Null with Premium. */
export function useFreeQuota(): FreeQuota | null {
  const quota = useCurrentUser()?.quota;
  const isPremium = useIsPremium();
  const resetTime = useAppSelector((state) =>
    quota ? selectDeviceTime(state, quota.resetsAt) : null,
  );
  const hasReset = useHasTimePassed(resetTime);
  if (!quota || isPremium) return null;

  // A count is null if Premium expired after the last response.
  const getRemainingCount = (count: number | null, limit: number) =>
    hasReset || count === null ? limit : count;
  return {
    ...quota,
    questionsRemaining: getRemainingCount(quota.questionsRemaining, quota.questionLimit),
    roadmapsRemaining: getRemainingCount(quota.roadmapsRemaining, quota.roadmapLimit),
    hasReset,
    resetTimeText: new Date(quota.resetsAt).toLocaleTimeString([], {
      hour: 'numeric',
      minute: '2-digit',
    }),
  };
}

/** Prompts about the item of "Ask about this", or else from the user's interests. */
export function useSuggestions() {
  const itemId = useAppSelector(selectItemId);
  return useGetSuggestionsQuery({ itemId, interests: useCurrentUser()?.interests });
}
