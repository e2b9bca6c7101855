import type { Rankings } from '@tidyround/core';
import { api } from './api';

export const rankingsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Null asks for the month that is live by the server's clock. */
    rankings: build.query<Rankings, string | null>({
      query: month => ({ url: '/rankings', params: { month } }),
      providesTags: ['Rankings'],
    }),
  }),
});
