import type { Point, Region, RegionReply } from '@tidyround/core';
import { api } from './api';

export const regionsApi = api.injectEndpoints({
  endpoints: build => ({
    regionAt: build.query<Region, Point>({
      query: ({ lat, lng }) => ({ url: '/regions/at', params: { point: `${lat},${lng}` } }),
      transformResponse: (reply: RegionReply) => reply.region,
    }),
  }),
});
