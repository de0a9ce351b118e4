import type { Profile } from '@/api/generated/schema';
import { useRefetchInForeground } from '@/features/connectivity/hooks';
import { useAppSelector } from '@/store/hooks';

import { useGetUserQuery } from './sessionApi';
import { selectIsPremium, selectUser } from './sessionSlice';

/** The signed-in user, also offline. It is null for one render while a screen unmounts on sign-out. */
export function useCurrentUser(): Profile | null {
  return useAppSelector(selectUser);
}

/** True on the trial and premium tiers. */
export function useIsPremium(): boolean {
  return useAppSelector(selectIsPremium);
}

/** Keeps the current user fresh: at launch, on return to the foreground and on reconnection. */
export function useUserRefresh(): void {
  useRefetchInForeground(useGetUserQuery());
}
