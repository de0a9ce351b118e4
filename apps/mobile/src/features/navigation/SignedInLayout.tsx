import { Stack } from 'expo-router';

import { useRecentActivity } from '@/features/activity/useRecentActivity';
import { TrialReminderSheet } from '@/features/billing/TrialReminderSheet';
import { useEntitlementEffects } from '@/features/billing/useEntitlementEffects';
import { useCollectionsRefresh } from '@/features/collections/hooks';
import { DownloadedCoversProvider } from '@/features/downloads/DownloadedCoversProvider';
import { useDownloadMaintenance } from '@/features/downloads/useDownloadMaintenance';
import { useServerEvents } from '@/features/events/useServerEvents';
import { HighlightSheet } from '@/features/highlights/HighlightSheet';
import { useNotificationTaps } from '@/features/notifications/useNotificationTaps';
import { useReviewRefresh } from '@/features/review/hooks';
import { useUserRefresh } from '@/features/session/hooks';
import { useLibrarySync } from '@/features/sync/hooks';

import { StackErrorScreen } from './ErrorScreen';

/** Hooks that run for as long as a user is signed in. Its renders do not reach the navigator. */
function BackgroundEffects() {
  useUserRefresh();
  useLibrarySync();
  useServerEvents();
  useEntitlementEffects();
  useNotificationTaps();
  useCollectionsRefresh();
  useDownloadMaintenance();
  useRecentActivity();
  useReviewRefresh();
  return null;
}

/** The signed-in screens, followed by the effects and sheets that outlive any one of them. */
export function SignedInLayout() {
  return (
    <DownloadedCoversProvider>
      {/* By default iOS 26 goes back on any rightward swipe, which includes a seek bar drag. */}
      <Stack
        unstable_screenErrorBoundary={StackErrorScreen}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="(tabs)" />
        {/* The screen below a transparent modal stays laid out, so it keeps its positions. */}
        <Stack.Screen
          name="paywall"
          options={{ presentation: 'transparentModal', animation: 'slide_from_bottom' }}
        />
      </Stack>
      <BackgroundEffects />
      <HighlightSheet />
      <TrialReminderSheet />
    </DownloadedCoversProvider>
  );
}
