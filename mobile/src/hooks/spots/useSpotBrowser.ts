import { metresBetween, type Point, type SpotStatus } from '@tidyround/core';
import { useState } from 'react';
import type { SpotSource } from '../../lib/spots';
import type { StackRoutes } from '../../navigation/routes';
import { useChosenRegion } from '../location/useChosenRegion';
import { usePosition } from '../location/usePosition';
import { useSpotList } from './useSpotList';

export type Scope = StackRoutes['SpotList']['scope'];

export interface SpotFilters {
  status?: SpotStatus;
  savedOnly?: boolean;
}

/** A shorter move keeps the list's loaded pages, so coming back from a spot finds it as it was. */
const REORDER_AFTER_M = 25;

/** The spots nearby or in the chosen region, with their filters. */
export function useSpotBrowser(scope: Scope) {
  const region = useChosenRegion();
  const locator = usePosition({ onFocus: true });
  const [filters, setFilters] = useState<SpotFilters>({});
  const [centre, setCentre] = useState<Point>();
  const { position } = locator;
  if (position && (!centre || metresBetween(centre, position) > REORDER_AFTER_M)) {
    setCentre({ lat: position.lat, lng: position.lng });
  }

  const where: SpotSource | undefined =
    scope === 'nearby'
      ? centre && { kind: 'near', point: centre }
      : region && { kind: 'region', regionId: region.id };
  const list = useSpotList(where ? { ...where, ...filters } : null);
  const refetch = () => {
    void locator.locate();
    return list.refetch();
  };

  const listKey = [scope, region?.id, filters.status, filters.savedOnly].join();
  return { query: where && { ...list, refetch }, listKey, centre, locator, filters, setFilters };
}
