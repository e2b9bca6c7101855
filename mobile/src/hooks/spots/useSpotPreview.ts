import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { liftedAboveSheet } from '../../places/framing';
import { pinOf } from '../../places/markers';
import type { SpotMap } from './useSpotMap';

/** Which of a map's spots are open in the sheet. A single one stands out, clear of the sheet. */
export function useSpotPreview(map: SpotMap) {
  const [spotIds, open] = useState<string[]>([]);
  const onlyId = spotIds.length === 1 ? spotIds[0] : undefined;
  const pins = useMemo(
    () => map.spots.map(spot => ({ ...pinOf(spot, map.now), highlighted: spot.id === onlyId })),
    [map.spots, map.now, onlyId],
  );

  const keepInSight = useEffectEvent((spotId: string | undefined) => {
    const spot = map.spots.find(({ id }) => id === spotId);
    const lifted = spot && liftedAboveSheet(map.view, spot);
    if (lifted) map.show(lifted);
  });
  useEffect(() => keepInSight(onlyId), [onlyId]);

  return { spotIds, pins, open, close: () => open([]) };
}
