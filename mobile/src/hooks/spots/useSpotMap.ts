import { type Bounds, MINUTE_MS, type Point } from '@tidyround/core';
import { useMemo, useRef, useState } from 'react';
import type { MapHandle } from '../../device/map';
import type { ShownSpot } from '../../offline/shown';
import { zoomedTowards } from '../../places/framing';
import { labelled } from '../../places/markers';
import { useHeldWhileCovered } from '../common/useHeldWhileCovered';
import { useMapSpots } from './useMapSpots';
import { useNow } from '../common/useNow';

const NO_SPOTS: ShownSpot[] = [];

export type SpotMap = ReturnType<typeof useSpotMap>;

/** What every map of spots does: it loads what is in view, and zooms into a tapped cluster. */
export function useSpotMap(firstView: Bounds) {
  const ref = useRef<MapHandle>(null);
  const [initialBounds] = useState(firstView);
  const [laidOut, onBoundsChange] = useState<Bounds | null>(null);
  const view = laidOut ?? initialBounds;
  const query = useHeldWhileCovered(useMapSpots(laidOut));
  const counted = query.data?.clusters;
  const clusters = useMemo(() => counted?.map(labelled), [counted]);
  const minute = Math.floor(useNow().getTime() / MINUTE_MS);

  const show = (bounds: Bounds) => ref.current?.show(bounds);
  const zoomTowards = (point: Point) => show(zoomedTowards(view, point));

  return {
    query,
    spots: query.data?.spots ?? NO_SPOTS,
    /** Changes once a minute, because the map indexes its pins again whenever they are rebuilt. */
    now: useMemo(() => new Date(minute * MINUTE_MS), [minute]),
    isReady: laidOut !== null,
    view,
    show,
    zoomTowards,
    props: { ref, initialBounds, clusters, onBoundsChange, onClusterPress: zoomTowards },
  };
}
