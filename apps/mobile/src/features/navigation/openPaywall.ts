import { router } from 'expo-router';

/** `reason` is a 402 error code, which selects the Paywall's headline. */
export function openPaywall(reason: string | null = null): void {
  router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
}
