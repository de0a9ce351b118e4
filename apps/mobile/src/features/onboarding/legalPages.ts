import * as Linking from 'expo-linking';
import { toast } from 'sonner-native';

import { baseApi } from '@/api/baseApi';
import { mapFailure } from '@/api/failure';
import type { AppConfig } from '@/api/generated/schema';

const configApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query<AppConfig, void>({ query: () => '/config' }),
  }),
});

/** Returns a function that opens the operator's Terms or Privacy Policy in the browser. */
export function useOpenLegalPage(): (page: 'termsUrl' | 'privacyUrl') => Promise<void> {
  const [fetchConfig] = configApi.useLazyGetConfigQuery();
  return async (page) => {
    try {
      const config = await fetchConfig(undefined, true).unwrap();
      await Linking.openURL(config[page]);
    } catch (error) {
      toast.error(mapFailure(error).message);
    }
  };
}
