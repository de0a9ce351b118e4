import * as v from 'valibot';

import { baseApi } from '@/api/baseApi';
import type {
  CodeRequest,
  CodeVerification,
  Profile,
  ProfileUpdate,
  SignInResponse,
  Topic,
  TopicList,
} from '@/api/generated/schema';
import { enableOfflineCache } from '@/api/offlineCache';
import type { AppDispatch } from '@/store/types';

import { startSession } from './sessionThunks';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: (data) => ({ method: 'POST', url: '/auth/code/request', data }),
    }),
    verifyCode: build.mutation<null, CodeVerification>({
      async queryFn(data, { dispatch }, _options, baseQuery) {
        const result = await baseQuery({ method: 'POST', url: '/auth/code/verify', data });
        if (result.error) return { error: result.error };
        await (dispatch as AppDispatch)(startSession(result.data as SignInResponse));
        return { data: null };
      },
    }),
    getUser: build.query<Profile, void>({
      query: () => '/me',
      providesTags: ['User'],
    }),
    updateUser: build.mutation<Profile, ProfileUpdate>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
    }),
    getTopics: build.query<Topic[], void>({
      query: () => '/topics',
      transformResponse: (response: TopicList) => response.items,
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

export const invalidateUser = () => sessionApi.util.invalidateTags(['User']);
