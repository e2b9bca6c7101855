import { statsQuery, statsReply } from '@tidyround/core';
import { readStats } from '../services/stats';
import { route } from './route';

export const statsRoutes = [
  route({
    method: 'get',
    path: '/stats',
    summary: "Read a region's statistics",
    access: 'member',
    query: statsQuery,
    reply: statsReply,
    refusals: { 404: ['unknown_region'] },
    handle: ({ context, query }) => readStats(context, query.region),
  }),
];
