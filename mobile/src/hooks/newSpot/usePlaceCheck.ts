import { DUPLICATE_RADIUS_M } from '@tidyround/core';
import { useMemo, useState } from 'react';
import { doubtOf, sortCandidates } from '../../places/candidates';
import type { Place } from '../../places/draft';
import { useRegionAt } from '../location/useRegionAt';
import { useSpotsAround } from './useSpotsAround';

const NEARBY_AT_A_TIME = 5;

export type PlaceCheck = ReturnType<typeof usePlaceCheck>;

/** What is known about the place under the pin: its region, and the spots that it might be. */
export function usePlaceCheck(place: Place | null) {
  const { lat, lng } = place?.point ?? {};
  const point = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng }),
    [lat, lng],
  );
  const region = useRegionAt(point);
  const around = useSpotsAround(point, doubtOf(place) ?? DUPLICATE_RADIUS_M);
  const [nearbyLimit, setNearbyLimit] = useState(NEARBY_AT_A_TIME);

  const candidates = useMemo(() => {
    const { matches = [], alsoNearby = [] } = point ? sortCandidates(around.data ?? [], point) : {};
    return {
      matches,
      alsoNearby: alsoNearby.slice(0, nearbyLimit),
      hasMoreNearby: alsoNearby.length > nearbyLimit,
    };
  }, [around.data, point, nearbyLimit]);

  return {
    ...candidates,
    showMoreNearby: () => setNearbyLimit(limit => limit + NEARBY_AT_A_TIME),
    around,
    region: region.data,
    isOutside: point !== null && region.error?.code === 'outside_regions',
  };
}
