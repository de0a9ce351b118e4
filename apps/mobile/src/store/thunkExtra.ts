import { toast } from 'sonner-native';

import { createHttpClient } from '@/api/httpClient';
import type { Services } from '@/services/services';

import { PERSISTED_SLICES } from './persistedSlices';
import { Persistor } from './persistence/persistor';
import type { KeyValueStorage } from './persistence/recordStorage';
import type { ThunkExtra } from './types';

export function createThunkExtra(services: Services, storage: KeyValueStorage): ThunkExtra {
  return {
    ...services,
    httpClient: createHttpClient(services.apiUrl),
    persistor: new Persistor(storage, PERSISTED_SLICES, reportWriteError),
  };
}

function reportWriteError(error: unknown): void {
  console.warn('Writing to AsyncStorage failed.', error);
  toast.error("Couldn't save on this phone. Free up some storage.", { id: 'storage-write-error' });
}
