import { toast } from 'sonner-native';

import { useServices } from '@/services/services';

import { STORE_FAILURE } from './billingApi';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const { billing } = useServices();
  return () => void billing.manageSubscription().catch(() => toast.error(STORE_FAILURE.message));
}
