import { createSlice, current, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import type { Spot, SpotDetail, SpotPage, Update } from '@tidyround/core';
import type { Asked } from '../lib/api';
import { spotsApi, type SpotSource } from '../lib/spots';
import { updatesApi } from '../lib/updates';
import { accountClosed, accountOpened } from '../store/account';
import {
  withDetail,
  withList,
  withMap,
  withPosted,
  withSaved,
  withSpotGone,
  withSpots,
  withUpdate,
} from './cacheChanges';
import { EMPTY_CACHE, withinLimits, type Cache } from './cacheTables';
import { reportLanded } from './outbox';

type Dated<Payload> = PayloadAction<Payload & { at: number }>;
type ListFetched = PayloadAction<{ source: SpotSource; pages: (SpotPage & Asked)[] }>;

/** Changes scan whole tables, which is far quicker on plain objects than on drafts. */
function change<Action>(apply: (cache: Cache, action: Action) => Cache) {
  return (draft: Draft<Cache>, action: Action) => withinLimits(apply(current(draft), action));
}

const { spotList, spotHistory, mapSpots } = spotsApi.endpoints;

/** Everything that the server has said about spots, whichever screen asked. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {
    listFetched: change((cache, { payload }: ListFetched) =>
      withList(cache, payload.source, payload.pages),
    ),
    detailFetched: change((cache, { payload }: Dated<{ detail: SpotDetail }>) =>
      withDetail(cache, payload.detail, payload.at),
    ),
    matchesFound: change((cache, { payload }: Dated<{ spots: Spot[] }>) =>
      withSpots(cache, payload.spots, payload.at),
    ),
    spotGone: change((cache, { payload }: Dated<{ id: string }>) =>
      withSpotGone(cache, payload.id, payload.at),
    ),
    savedChanged: change((cache, { payload }: Dated<{ id: string; saved: boolean }>) =>
      withSaved(cache, [payload.id], payload.saved, payload.at),
    ),
    updateChanged: change((cache, { payload }: Dated<{ id: string; update: Update | null }>) =>
      withUpdate(cache, payload.id, payload.update, payload.at),
    ),
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_, { payload }) => payload.cache)
      .addCase(accountClosed, () => EMPTY_CACHE)
      .addCase(
        reportLanded,
        change((cache, { payload }) => withPosted(cache, payload, payload.at)),
      )
      .addMatcher(
        spotList.matchFulfilled,
        change((cache, { payload, meta }) => withList(cache, meta.arg.originalArgs, payload.pages)),
      )
      .addMatcher(
        mapSpots.matchFulfilled,
        change((cache, { payload, meta }) => withMap(cache, meta.arg.originalArgs, payload)),
      )
      .addMatcher(
        spotHistory.matchFulfilled,
        change((cache, { payload }) => {
          const first = payload.pages[0];
          return first && 'spot' in first ? withDetail(cache, first, first.askedAt) : cache;
        }),
      )
      .addMatcher(
        spotHistory.matchRejected,
        change((cache, { payload, meta }) =>
          payload?.status === 404
            ? withSpotGone(cache, meta.arg.originalArgs, (meta.baseQueryMeta as Asked).askedAt)
            : cache,
        ),
      )
      .addMatcher(updatesApi.endpoints.scoring.matchFulfilled, (cache, { payload }) => {
        if (payload.askedAt > cache.scored.at) {
          cache.scored = { at: payload.askedAt, value: payload.scored };
        }
      }),
});

export const { listFetched, detailFetched, matchesFound, spotGone, savedChanged, updateChanged } =
  cacheSlice.actions;
