import type { ActivityPage, DeletionEffects, ScoringReply, UpdateReply } from '@tidyround/core';
import { api, withAskedAt, type Asked } from './api';
import { pagedQuery } from './paging';

export const updatesApi = api.injectEndpoints({
  endpoints: build => ({
    myUpdates: pagedQuery<ActivityPage, void>(build, {
      query: () => ({ url: '/me/updates' }),
      providesTags: ['Updates'],
    }),
    scoring: build.query<ScoringReply & Asked, void>({
      query: () => ({ url: '/me/scoring' }),
      transformResponse: withAskedAt<ScoringReply>,
      providesTags: ['Updates'],
    }),
    update: build.query<UpdateReply, string>({
      query: id => ({ url: `/updates/${id}` }),
      providesTags: ['Updates'],
    }),
    deletionEffects: build.query<DeletionEffects, string>({
      query: id => ({ url: `/updates/${id}/deletion` }),
    }),
  }),
});
