import { boundsAround, DUPLICATE_RADIUS_M, type Point } from '@tidyround/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { MapProps } from '../../device/map';
import { doubtOf } from '../../places/candidates';
import type { Place } from '../../places/draft';
import { isTooWideToPlace, placingView, walkingView, WORLD } from '../../places/framing';
import { pinsAround } from '../../places/markers';
import { useChosenRegion } from '../location/useChosenRegion';
import type { NewSpotFlow } from './useNewSpot';
import { useSpotMap } from '../spots/useSpotMap';

function viewOf(place: Place) {
  const doubtM = doubtOf(place);
  return doubtM ? boundsAround(place.point, doubtM + DUPLICATE_RADIUS_M) : placingView(place.point);
}

/** The map on which a new spot's pin is put. Until there is a pin it shows `around`, or the region. */
export function usePlacementMap({ place, pin, check }: NewSpotFlow, around: Point | undefined) {
  const region = useChosenRegion();
  const unpinned = around ? walkingView(around) : (region?.bounds ?? WORLD);
  const map = useSpotMap(place ? viewOf(place) : unpinned);
  const { matches, alsoNearby } = check;
  const pins = useMemo(
    () => pinsAround([...matches, ...alsoNearby], map.spots, map.now),
    [matches, alsoNearby, map.spots, map.now],
  );

  const showFix = useEffectEvent(() => {
    if (place && place.accuracyM !== null) map.show(viewOf(place));
  });
  const { lat, lng } = place?.point ?? {};
  useEffect(() => {
    if (map.isReady) showFix();
  }, [map.isReady, pin.position, lat, lng, place?.accuracyM]);

  function onPress(point: Point) {
    pin.moveTo(point);
    if (isTooWideToPlace(map.view, point)) map.zoomTowards(point);
  }

  const props: MapProps = {
    ...map.props,
    pins,
    position: pin.position,
    placement: place
      ? { point: place.point, radiusM: DUPLICATE_RADIUS_M, onMove: pin.moveTo }
      : undefined,
    onPress,
    // With the pin on a spot, that spot leads "Is it one of these?".
    onPinsPress: ids => {
      const spot = pins.find(({ id }) => ids.includes(id));
      if (spot) onPress(spot);
    },
  };
  const isRough = place?.accuracyM === null && isTooWideToPlace(map.view, place.point);
  return { props, isRough };
}
