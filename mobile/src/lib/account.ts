import type { ConfigReply, ProfileReply, UsernameReply } from '@tidyround/core';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    config: build.query<ConfigReply, void>({ query: () => ({ url: '/config' }) }),
    username: build.query<UsernameReply, string>({
      query: name => ({ url: '/usernames/check', params: { name } }),
      keepUnusedDataFor: 0,
    }),
    me: build.query<ProfileReply, void>({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
  }),
});
