import type { ActivityPage, GuildMonth, GuildPreview, GuildReply, MyGuild } from '@tidyround/core';
import { api } from './api';
import type { ApiRequest } from './client';
import { pagedQuery } from './paging';

const guildReads = api.injectEndpoints({
  endpoints: build => ({
    myGuild: build.query<MyGuild, void>({
      query: () => ({ url: '/guilds/mine' }),
      providesTags: ['Guild'],
    }),
    // These two take the guild's id only so that a former guild's answers are never shown.
    guildMonth: build.query<GuildMonth, string>({
      query: () => ({ url: '/guilds/mine/month' }),
      providesTags: ['Guild'],
    }),
    guildActivity: pagedQuery<ActivityPage, string>(build, {
      query: () => ({ url: '/guilds/mine/activity' }),
      providesTags: ['Guild'],
    }),
    guildPreview: build.query<GuildPreview, string>({
      query: code => ({ url: '/guilds/preview', method: 'POST', data: { code } }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const guildsApi = guildReads.injectEndpoints({
  endpoints: build => {
    const invalidatesTags = ['Guild', 'Rankings'] as const;

    /** A change whose reply is the caller's guild, or empty once they have none. It shows at once. */
    const change = <Arg>(query: (arg: Arg) => ApiRequest) =>
      build.mutation<GuildReply | '', Arg>({
        query,
        invalidatesTags,
        async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => null);
          if (!reply) return;
          const mine = { guild: reply.data ? reply.data.guild : null, removed_from: null };
          dispatch(guildReads.util.updateQueryData('myGuild', undefined, () => mine));
        },
      });
    const freeSeat = (userId: string): ApiRequest => ({
      url: `/guilds/mine/members/${userId}`,
      method: 'DELETE',
    });

    return {
      createGuild: change<string>(name => ({ url: '/guilds', method: 'POST', data: { name } })),
      joinGuild: change<string>(code => ({ url: '/guilds/join', method: 'POST', data: { code } })),
      renameGuild: change<string>(name => ({
        url: '/guilds/mine',
        method: 'PATCH',
        data: { name },
      })),
      regenerateCode: change<void>(() => ({ url: '/guilds/mine/code', method: 'POST' })),
      handOverGuild: change<string>(userId => ({
        url: '/guilds/mine/owner',
        method: 'PUT',
        data: { user_id: userId },
      })),
      leaveGuild: change(freeSeat),
      removeMember: build.mutation<void, string>({ query: freeSeat, invalidatesTags }),
      dismissRemoval: build.mutation<void, void>({
        query: () => ({ url: '/guilds/removal', method: 'DELETE' }),
        invalidatesTags: ['Guild'],
      }),
    };
  },
});
