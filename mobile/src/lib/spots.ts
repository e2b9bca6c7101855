import {
  NEARBY_RADIUS_M,
  type Bounds,
  type MapReply,
  type Point,
  type SpotDetail,
  type SpotPage,
  type SpotStatus,
  type UpdatePage,
} from '@tidyround/core';
import { api, withAskedAt, type Asked } from './api';
import type { ApiRequest } from './client';
import { pagedQuery } from './paging';

export type SpotSource = (
  | { kind: 'region'; regionId: string }
  | { kind: 'near'; point: Point; radiusM?: number }
  | { kind: 'saved' }
) & { status?: SpotStatus; savedOnly?: boolean };

export function radiusOf(source: { radiusM?: number }): number {
  return Math.min(source.radiusM ?? NEARBY_RADIUS_M, NEARBY_RADIUS_M);
}

export function listRequest(source: SpotSource): ApiRequest {
  if (source.kind === 'saved') return { url: '/saved' };
  const where =
    source.kind === 'region'
      ? { region: source.regionId }
      : { near: `${source.point.lat},${source.point.lng}`, r: radiusOf(source) };
  const filters = { status: source.status, saved: source.savedOnly || undefined };
  return { url: '/spots', params: { ...where, ...filters } };
}

export const spotsApi = api.injectEndpoints({
  endpoints: build => ({
    spotList: pagedQuery<SpotPage, SpotSource>(build, {
      query: listRequest,
      providesTags: ['Spots', 'Saved'],
    }),
    /** The first page comes with the spot and its summary. */
    spotHistory: pagedQuery<SpotDetail | UpdatePage, string>(build, {
      query: (id, cursor) => ({ url: cursor ? `/spots/${id}/updates` : `/spots/${id}` }),
      providesTags: ['Spots'],
    }),
    spotPhotos: pagedQuery<UpdatePage, string>(build, {
      query: id => ({ url: `/spots/${id}/updates`, params: { photos: true } }),
      providesTags: ['Spots'],
    }),
    mapSpots: build.query<MapReply & Asked, Bounds>({
      query: ({ west, south, east, north }) => ({
        url: '/spots',
        params: { bbox: [west, south, east, north].join() },
      }),
      transformResponse: withAskedAt<MapReply>,
      providesTags: ['Spots'],
      // Dropping a view that has been left also cancels its request.
      keepUnusedDataFor: 0,
    }),
    setSaved: build.mutation<void, { spotId: string; saved: boolean }>({
      query: ({ spotId, saved }) => ({ method: saved ? 'put' : 'delete', url: `/saved/${spotId}` }),
      invalidatesTags: ['Saved'],
    }),
  }),
});
