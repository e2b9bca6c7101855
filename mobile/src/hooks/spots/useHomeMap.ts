import { useIsFocused } from '@react-navigation/native';
import { type Bounds, boundsContain, type Point } from '@tidyround/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shouldFollow, streetInView, walkingView, WORLD } from '../../places/framing';
import { useChosenRegion } from '../location/useChosenRegion';
import { useMapRequests } from './useMapRequests';
import { useOnline } from '../common/useOnline';
import { usePosition } from '../location/usePosition';
import { useRegionLookup } from '../location/useRegionAt';
import { useSettings } from '../account/useSettings';
import { useSpotMap } from './useSpotMap';
import { useSpotPreview } from './useSpotPreview';

/** Home's map, which follows the person's position and their choice of region. */
export function useHomeMap() {
  const region = useChosenRegion();
  const { change } = useSettings();
  const regionAt = useRegionLookup();
  const { position, locating, failed, locate } = usePosition({ onFocus: true });
  const map = useSpotMap(region?.bounds ?? WORLD);
  const preview = useSpotPreview(map);
  const canMove = useIsFocused() && map.isReady;
  const online = useOnline();
  // A fix that fails unasked is no news.
  const [askedInVain, setAskedInVain] = useState(false);

  const followed = useRef<Point>(undefined);
  const follow = useEffectEvent((fix: Point) => {
    const previous = followed.current;
    followed.current = fix;
    if (shouldFollow({ position: fix, previous, view: map.view, region: region?.bounds })) {
      map.show(walkingView(fix));
    }
  });
  useEffect(() => {
    if (canMove && position) follow(position);
  }, [canMove, position]);

  function frame(bounds: Bounds) {
    preview.close();
    map.show(bounds);
  }
  useMapRequests(canMove, frame);

  const framedRegionId = useRef(region?.id);
  const frameRegion = useEffectEvent(() => {
    if (!region || region.id === framedRegionId.current) return;
    framedRegionId.current = region.id;
    frame(region.bounds);
  });
  useEffect(() => {
    if (canMove) frameRegion();
  }, [canMove, region]);

  /** Without signal, or out at sea, the region stays as it was. */
  async function adoptRegionAt(point: Point) {
    const found = await regionAt(point).catch(() => null);
    if (!found) return;
    framedRegionId.current = found.id;
    change({ region_id: found.id });
  }
  const adoptFirstRegion = useEffectEvent(adoptRegionAt);
  useEffect(() => {
    if (!region && position && online) void adoptFirstRegion(position);
  }, [region, position, online]);

  async function goNearMe() {
    const fix = await locate();
    setAskedInVain(!fix);
    if (!fix) return;
    followed.current = fix;
    map.show(walkingView(fix));
    await adoptRegionAt(fix);
  }

  return {
    props: {
      ...map.props,
      position,
      pins: preview.pins,
      onPinsPress: preview.open,
      onPress: preview.close,
    },
    query: map.query,
    position,
    /** The list that matches what the map shows. */
    listScope:
      position && boundsContain(map.view, position) ? ('nearby' as const) : ('region' as const),
    lookingAt: streetInView(map.view),
    nearMe: {
      go: goNearMe,
      locating,
      failed: askedInVain && failed,
      dismiss: () => setAskedInVain(false),
    },
    preview,
  };
}
