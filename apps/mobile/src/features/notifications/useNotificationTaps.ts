import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services';

/** Opens the route of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((route) => router.navigate(route)),
    [notifications],
  );
}
