import { useEffect } from 'react';

import { openTab } from '@/features/navigation/openTab';
import { useServices } from '@/services/services';

/** Opens the tab of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps(openTab), [notifications]);
}
