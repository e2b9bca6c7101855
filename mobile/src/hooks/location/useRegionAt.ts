import { skipToken } from '@reduxjs/toolkit/query';
import type { Point, Region } from '@tidyround/core';
import { useCallback } from 'react';
import { regionsApi } from '../../lib/regions';
import { toLoadable, type Loadable } from '../common/loadable';

export function useRegionAt(point: Point | null): Loadable<Region> {
  const where = point ? { lat: point.lat, lng: point.lng } : skipToken;
  return toLoadable(regionsApi.useRegionAtQuery(where));
}

export function useRegionLookup(): (point: Point) => Promise<Region> {
  const [lookUp] = regionsApi.useLazyRegionAtQuery();
  return useCallback(({ lat, lng }) => lookUp({ lat, lng }).unwrap(), [lookUp]);
}
