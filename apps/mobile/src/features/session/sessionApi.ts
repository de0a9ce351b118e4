import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type { Topic, User, UserUpdate } from '@/api/generated/schema';
import { enableOfflineCache } from '@/api/offlineCache';
import type { AppDispatch } from '@/store/types';

import { startSession } from './sessionThunks';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/code/request', data }),
    }),
    verifyCode: build.mutation<null, { email: string; code: string }>({
      async queryFn(data, { dispatch }, _options, baseQuery) {
        const result = await baseQuery({ method: 'POST', url: '/auth/code/verify', data });
        if (result.error) return { error: result.error };
        await (dispatch as AppDispatch)(startSession(result.data as { token: string; user: User }));
        return { data: null };
      },
    }),
    getUser: build.query<User, void>({
      query: () => '/me',
      providesTags: ['User'],
    }),
    updateUser: build.mutation<User, UserUpdate>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
    }),
    getTopics: build.query<Topic[], void>({
      query: () => '/topics',
      transformResponse: (response: { items: Topic[] }) => response.items,
    }),
  }),
});

enableOfflineCache(
  sessionApi.endpoints.getTopics,
  v.array(v.object({ id: v.string(), name: v.string() })),
);

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useGetTopicsQuery,
} = sessionApi;
