import type { Point } from '@tidyround/core';
import type { NearbySpot } from '../../offline/shown';
import type { Loadable } from '../common/loadable';
import { useSpotList } from '../spots/useSpotList';

const NONE: NearbySpot[] = [];

/** Nearest first. Cached and queued spots come at once, and the server's answer completes them. */
export function useSpotsAround(point: Point | null, radiusM: number): Loadable<NearbySpot[]> {
  const list = useSpotList(
    point && { kind: 'near', point: { lat: point.lat, lng: point.lng }, radiusM },
  );
  return { ...list, data: point ? ((list.data as NearbySpot[] | undefined) ?? NONE) : undefined };
}
