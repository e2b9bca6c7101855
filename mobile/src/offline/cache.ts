import { createAction, createSlice, current, type Draft } from '@reduxjs/toolkit';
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

type At<Payload> = Payload & { at: number };

export const listFetched = createAction<{ source: SpotSource; pages: (SpotPage & Asked)[] }>(
  'cache/listFetched',
);
export const detailFetched = createAction<At<{ detail: SpotDetail }>>('cache/detailFetched');
export const matchesFound = createAction<At<{ spots: Spot[] }>>('cache/matchesFound');
export const spotGone = createAction<At<{ id: string }>>('cache/spotGone');
export const savedChanged = createAction<At<{ id: string; saved: boolean }>>('cache/savedChanged');
export const updateEdited = createAction<At<{ update: Update }>>('cache/updateEdited');
export const updateDeleted = createAction<At<{ id: string }>>('cache/updateDeleted');

/** Changes scan whole tables, which is far quicker on plain objects than on drafts. */
function change<Action>(apply: (cache: Cache, action: Action) => Cache) {
  return (draft: Draft<Cache>, action: Action) => withinLimits(apply(current(draft), action));
}

const { spotList, spotHistory, mapSpots } = spotsApi.endpoints;

/** Everything that the server has said about spots, whichever screen asked. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_, { payload }) => payload.cache)
      .addCase(accountClosed, () => EMPTY_CACHE)
      .addCase(
        reportLanded,
        change((cache, { payload }) => withPosted(cache, payload, payload.at)),
      )
      .addCase(
        listFetched,
        change((cache, { payload }) => withList(cache, payload.source, payload.pages)),
      )
      .addCase(
        detailFetched,
        change((cache, { payload }) => withDetail(cache, payload.detail, payload.at)),
      )
      .addCase(
        matchesFound,
        change((cache, { payload }) => withSpots(cache, payload.spots, payload.at)),
      )
      .addCase(
        spotGone,
        change((cache, { payload }) => withSpotGone(cache, payload.id, payload.at)),
      )
      .addCase(
        savedChanged,
        change((cache, { payload }) => withSaved(cache, [payload.id], payload.saved, payload.at)),
      )
      .addCase(
        updateEdited,
        change((cache, { payload: { update, at } }) => withUpdate(cache, update.id, update, at)),
      )
      .addCase(
        updateDeleted,
        change((cache, { payload }) => withUpdate(cache, payload.id, null, payload.at)),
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
