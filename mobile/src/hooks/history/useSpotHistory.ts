import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { GONE } from '../../lib/failure';
import { spotsApi } from '../../lib/spots';
import { knownSpots } from '../../offline/known';
import { followSpot } from '../../offline/outbox';
import { selectForecasts, type SpotHistory } from '../../offline/shown';
import { summaryOf } from '../../offline/steps';
import { historyView } from '../../offline/views';
import { useAppSelector } from '../../store/hooks';
import { toLoadable, usePaging, type Loadable, type Paging } from '../common/loadable';

/** All that the phone holds about a spot, or about the one that it has since been added to. */
export function useLocalSpot(spotId: string) {
  const id = useAppSelector(state => followSpot(state.outbox, spotId));
  const forecast = useAppSelector(state => selectForecasts(state)[id]);
  return {
    forecast,
    /** What to ask the server for. */
    queryArg: forecast?.spot.unsent ? skipToken : id,
    known: useAppSelector(state => knownSpots(state.cache)[id]),
    cached: useAppSelector(state => state.cache.histories[id]),
    items: useAppSelector(state => state.outbox.items),
  } as const;
}

export function useSpotHistory(spotId: string): Loadable<SpotHistory> & Paging {
  const { queryArg, forecast, known, cached, items } = useLocalSpot(spotId);
  const query = spotsApi.useSpotHistoryInfiniteQuery(queryArg, { refetchOnMountOrArgChange: true });
  const pages = query.currentData?.pages;

  const data = useMemo(() => {
    const [first, ...older] = pages ?? [];
    const detail = cached ? cached.value : first && 'spot' in first ? first : null;
    const spot = forecast?.spot ?? known?.value ?? detail?.spot;
    if (!spot) return undefined;
    // With older pages loaded, the first one bridges any gap between them and the cached page.
    const bridge = older.length > 0 ? (first?.updates ?? []) : [];
    const oldest = detail?.updates.at(-1)?.observed_at ?? '';
    const posted = [
      ...(detail?.updates ?? []),
      ...bridge.filter(update => update.observed_at < oldest),
      ...older.flatMap(page => page.updates),
    ];
    const summary = forecast ? summaryOf(forecast.state) : detail?.summary;
    return {
      spot,
      summary: summary && (detail || forecast?.spot.unsent) ? summary : null,
      updates: historyView(posted, forecast?.entries ?? [], items),
    };
  }, [pages, forecast, known, cached, items]);

  return {
    ...toLoadable(query),
    ...usePaging(query),
    // A spot that is known to be gone says so without signal too.
    ...(query.isError && !data && cached?.value === null && { error: GONE }),
    data,
    fetchedAt: (cached ?? known)?.at,
  };
}
