import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { spotsApi, type SpotSource } from '../../lib/spots';
import { knownSpots } from '../../offline/known';
import { selectShownSpots, type ShownSpot } from '../../offline/shown';
import { listView, oldestSighting } from '../../offline/views';
import { useAppSelector } from '../../store/hooks';
import { toLoadable, usePaging, type Paged } from '../common/loadable';
import { useByValue } from '../common/useByValue';

/** Shows what the phone knows until the server answers, and for as long as it doesn't. */
export function useSpotList(wanted: SpotSource | null): Paged<ShownSpot> {
  const source = useByValue(wanted);
  const query = spotsApi.useSpotListInfiniteQuery(source ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const pages = query.currentData?.pages;
  const shown = useAppSelector(selectShownSpots);
  const known = useAppSelector(state => knownSpots(state.cache));
  const saved = useAppSelector(state => state.cache.saved);

  const view = useMemo(() => {
    const spots = source ? listView(source, pages ?? [], shown, saved) : [];
    return {
      data: pages || spots.length > 0 ? spots : undefined,
      fetchedAt: pages?.[0]?.askedAt ?? oldestSighting(spots, known),
    };
  }, [source, pages, shown, saved, known]);

  return { ...toLoadable(query), ...usePaging(query), ...view };
}
