import type {
  BlocksReply,
  FlagQueuePage,
  FlagRequest,
  ModerationRequest,
  RecordedActionPage,
} from '@tidyround/core';
import { api, CONTRIBUTION_TAGS } from './api';
import { pagedQuery } from './paging';

/** A flag can be the one that hides its target, so it changes all that a moderator's action does. */
const changedOnSuccess = (_reply: unknown, failure: unknown) =>
  failure ? [] : ([...CONTRIBUTION_TAGS, 'Moderation'] as const);

export const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    flag: build.mutation<unknown, FlagRequest>({
      query: data => ({ url: '/flags', method: 'POST', data }),
      invalidatesTags: changedOnSuccess,
    }),
    flagQueue: pagedQuery<FlagQueuePage, void>(build, {
      query: () => ({ url: '/moderation/flags' }),
      providesTags: ['Moderation'],
    }),
    recentActions: pagedQuery<RecordedActionPage, void>(build, {
      query: () => ({ url: '/moderation/actions' }),
      providesTags: ['Moderation'],
    }),
    moderate: build.mutation<void, ModerationRequest>({
      query: data => ({ url: '/moderation/actions', method: 'POST', data }),
      invalidatesTags: changedOnSuccess,
    }),
    blocks: build.query<BlocksReply, void>({
      query: () => ({ url: '/blocks' }),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<void, { userId: string; blocked: boolean }>({
      query: ({ userId, blocked }) => ({
        url: `/blocks/${userId}`,
        method: blocked ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Blocks'],
    }),
  }),
});
