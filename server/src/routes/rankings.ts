import { rankingsQuery, rankingsReply } from '@tidyround/core';
import { readRankings } from '../services/rankings';
import { route } from './route';

export const rankingRoutes = [
  route({
    method: 'get',
    path: '/rankings',
    summary: "A month's top users and guilds, and the caller's own place. May lag by 2 s",
    access: 'member',
    query: rankingsQuery,
    reply: rankingsReply,
    handle: ({ context, user, query }) => readRankings(context, user.id, query.month),
  }),
];
