import { regionAtQuery, regionReply } from '@tidyround/core';
import { requireRegionAt } from '../services/regions';
import { route } from './route';

export const regionRoutes = [
  route({
    method: 'get',
    path: '/regions/at',
    summary: 'Find the region that a point lies in, coastal waters included',
    access: 'member',
    query: regionAtQuery,
    reply: regionReply,
    refusals: { 422: ['outside_regions'] },
    handle: async ({ context, query }) => ({
      region: await requireRegionAt(context.db, query.point),
    }),
  }),
];
