import { skipToken } from '@reduxjs/toolkit/query';
import type { Bounds } from '@tidyround/core';
import { useMemo } from 'react';
import { spotsApi } from '../../lib/spots';
import { knownSpots } from '../../offline/known';
import { selectShownSpots } from '../../offline/shown';
import { mapView, oldestSighting, type MapView } from '../../offline/views';
import { useAppSelector } from '../../store/hooks';
import { toLoadable, type Loadable } from '../common/loadable';
import { useByValue } from '../common/useByValue';
import { useOnline } from '../common/useOnline';

/** The last view's pins stay while the next ones load. Without signal, cached spots show. */
export function useMapSpots(wanted: Bounds | null): Loadable<MapView> {
  const bounds = useByValue(wanted);
  const query = spotsApi.useMapSpotsQuery(bounds ?? skipToken);
  // The server's clusters cannot be opened without it.
  const reply = useOnline() && !query.isError ? query.data : undefined;
  const shown = useAppSelector(selectShownSpots);
  const known = useAppSelector(state => knownSpots(state.cache));
  const finished = useAppSelector(state => state.outbox.finished);

  const view = useMemo(() => {
    const map = bounds && mapView(bounds, reply, shown, finished);
    if (!map || (!reply && map.spots.length === 0)) return { data: undefined };
    return { data: map, fetchedAt: reply?.askedAt ?? oldestSighting(map.spots, known) };
  }, [bounds, reply, shown, finished, known]);

  return { ...toLoadable(query), ...view };
}
