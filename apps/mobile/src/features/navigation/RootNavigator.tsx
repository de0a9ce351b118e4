import { router, Stack } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useConnectivityMonitoring } from '@/features/connectivity/hooks';
import { selectHasInterests, selectIsSignedIn } from '@/features/session/sessionSlice';
import { useAppSelector } from '@/store/hooks';

import { useDeferredDeepLink } from './useDeferredDeepLink';

/** The guard keeps Interests available for later edits, so it does not leave that screen itself. */
function useOnboardingRedirect(isSignedIn: boolean, hasInterests: boolean): void {
  const wasOnboarding = useRef(false);
  useEffect(() => {
    if (wasOnboarding.current && hasInterests) router.replace('/');
    wasOnboarding.current = isSignedIn && !hasInterests;
  }, [isSignedIn, hasInterests]);
}

/** The route guard: sign-in, then interests, then the app. */
export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasInterests = useAppSelector(selectHasInterests);
  useConnectivityMonitoring();
  useOnboardingRedirect(isSignedIn, hasInterests);
  useDeferredDeepLink(isSignedIn && hasInterests);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && hasInterests}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="interests" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify" />
      </Stack.Protected>
    </Stack>
  );
}
