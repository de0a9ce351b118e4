import { baseApi } from '@/api/baseApi';
import type { MediaLink } from '@/api/generated/schema';

export const mediaApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMediaLink: build.query<MediaLink, string>({
      query: (mediaId) => `/media/${encodeURIComponent(mediaId)}`,
      providesTags: ['Tier'],
    }),
  }),
});
