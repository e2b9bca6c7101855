import type { Stats } from '@tidyround/core';
import { api } from './api';

export const statsApi = api.injectEndpoints({
  endpoints: build => ({
    stats: build.query<Stats, string>({
      query: region => ({ url: '/stats', params: { region } }),
      providesTags: ['Stats'],
    }),
  }),
});
