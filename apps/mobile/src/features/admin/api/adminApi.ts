import { baseApi } from '@/api/baseApi';

/** One tag covers the console: a finished job changes the queue, the counts and the item. */
export const adminApi = baseApi.enhanceEndpoints({ addTagTypes: ['Admin'] });

export const refreshAdminData = () => adminApi.util.invalidateTags(['Admin']);
