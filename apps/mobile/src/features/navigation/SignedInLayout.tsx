import { Stack } from 'expo-router';

import { useServerEvents } from '@/features/events/useServerEvents';
import { useUserRefresh } from '@/features/session/hooks';
import { useLibrarySync } from '@/features/sync/hooks';

/** Hooks that run for as long as a user is signed in. Its renders do not reach the navigator. */
function BackgroundEffects() {
  useUserRefresh();
  useLibrarySync();
  useServerEvents();
  return null;
}

/** The signed-in screens, followed by the effects and sheets that outlive any one of them. */
export function SignedInLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <BackgroundEffects />
    </>
  );
}
