import { baseApi } from '@/api/baseApi';
import type { ApiFailure } from '@/api/failure';
import type { Profile } from '@/api/generated/schema';
import { userReceived } from '@/features/session/sessionSlice';
import type { Plan } from '@/services/billingService';
import type { ThunkExtra } from '@/store/types';

export const STORE_FAILURE: ApiFailure = {
  kind: 'busy',
  code: null,
  message: "We couldn't reach the store. Try again in a moment.",
};

export const billingApi = baseApi.enhanceEndpoints({ addTagTypes: ['Plans'] }).injectEndpoints({
  endpoints: (build) => ({
    getPlans: build.query<Plan[], void>({
      async queryFn(_argument, { dispatch, extra }, _options, baseQuery) {
        // No plan is offered unless the server, which has to accept the receipt, answers.
        const { data: user, error } = await baseQuery('/me');
        if (error) return { error };
        dispatch(userReceived(user as Profile));
        try {
          return { data: await (extra as ThunkExtra).billing.getPlans() };
        } catch {
          return { error: STORE_FAILURE };
        }
      },
      providesTags: ['Plans'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetPlansQuery } = billingApi;
