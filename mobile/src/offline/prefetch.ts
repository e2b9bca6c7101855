import { DAY_MS, MINUTE_MS, type Spot, type SpotDetail, type SpotPage } from '@tidyround/core';
import type { Asked } from '../lib/api';
import { unlessGone } from '../lib/failure';
import { pageRequest } from '../lib/paging';
import { listRequest, type SpotSource } from '../lib/spots';
import { oneAtATime } from '../lib/turns';
import { selectReachable } from '../store/connection';
import type { Job, JobTools } from '../store/jobs';
import type { AppState } from '../store/types';
import { detailFetched, listFetched, spotGone } from './cache';
import { selectSendable } from './outbox';
import { PHOTO_CACHE_BYTES, trimPhotoCache } from './photoFiles';
import { loadPhoto } from './photos';

/** How much is kept of the saved spots, and again of the region. */
const DEPTH = { pages: 4, histories: 25, thumbnails: 50, photosPerHistory: 3 };
const EVERY_MS = 15 * MINUTE_MS;

async function fetchList({ client, dispatch, stamp, signal }: JobTools, source: SpotSource) {
  const pages: (SpotPage & Asked)[] = [];
  let cursor: string | null = null;
  do {
    const askedAt = stamp();
    const request = pageRequest(listRequest(source), cursor);
    const page: SpotPage = await client.request({ ...request, signal });
    pages.push({ ...page, askedAt });
    dispatch(listFetched({ source, pages: [...pages] }));
    cursor = page.next_cursor;
  } while (cursor && pages.length < DEPTH.pages);
  return pages.flatMap(page => page.spots);
}

async function fetchHistory(tools: JobTools, { id, last_update_at, update_count }: Spot) {
  const { client, dispatch, getState, stamp, signal } = tools;
  const at = stamp();
  const cached = getState().cache.histories[id];
  const spot = cached?.value?.spot;
  const isSame = spot?.last_update_at === last_update_at && spot.update_count === update_count;
  if (cached && isSame && at - cached.at < DAY_MS) return;
  const request = client.request<SpotDetail>({ url: `/spots/${id}`, signal });
  const detail = await request.catch(unlessGone);
  dispatch(detail ? detailFetched({ detail, at }) : spotGone({ id, at }));
}

async function fetchThumbnails({ dispatch, getState, signal }: JobTools, spot: Spot) {
  const updates = getState().cache.histories[spot.id]?.value?.updates ?? [];
  const keys = new Set([spot, ...updates].flatMap(each => each.photo_key ?? []));
  for (const photo of [...keys].slice(0, DEPTH.photosPerHistory)) {
    if (!signal.aborted) await dispatch(loadPhoto({ photo, size: 'thumb' })).catch(unlessGone);
  }
}

/** Lists first, then histories, then thumbnails: the signal may not last. */
async function fetchAll(tools: JobTools, regionId: string) {
  const lists = [
    await fetchList(tools, { kind: 'saved' }),
    await fetchList(tools, { kind: 'region', regionId }),
  ];
  const firstOfEach = (count: number) => lists.flatMap(spots => spots.slice(0, count));
  for (const spot of firstOfEach(DEPTH.histories)) await fetchHistory(tools, spot);
  for (const spot of firstOfEach(DEPTH.thumbnails)) await fetchThumbnails(tools, spot);
  await trimPhotoCache(tools.files, PHOTO_CACHE_BYTES);
}

/** Reports get a weak signal to themselves. */
function selectRegionToFetch(state: AppState): string | null {
  const isLineFree = selectReachable(state) && selectSendable(state).length === 0;
  return isLineFree ? state.settings.region_id : null;
}

/** Fetches what a walk without signal will need, while there is signal. */
export const prefetch: Job = tools => {
  const { getState, clock, watch } = tools;
  let last = { regionId: '', at: 0 };

  const run = oneAtATime(async () => {
    const regionId = selectRegionToFetch(getState());
    const at = clock.now().getTime();
    if (!regionId || (regionId === last.regionId && Math.abs(at - last.at) < EVERY_MS)) return;
    await fetchAll(tools, regionId).then(
      () => (last = { regionId, at }),
      () => {},
    );
  });
  watch(selectRegionToFetch, run);
  tools.onStop(tools.lifecycle.onForeground(run));
};
