import { toast } from 'sonner-native';

import { mapFailure } from '@/api/failure';

export function reportFailure(error: unknown): void {
  toast.error(mapFailure(error).message);
}
