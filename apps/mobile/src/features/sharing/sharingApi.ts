import { baseApi } from '@/api/baseApi';
import type { SharedContent } from '@/api/generated/schema';

export const { useResolveShareLinkQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    resolveShareLink: build.query<SharedContent, string>({
      query: (token) => `/share-links/${encodeURIComponent(token)}`,
      // A link stops working when its highlight is deleted, so a result is not reused.
      keepUnusedDataFor: 0,
    }),
  }),
});
