import L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { MapProps } from '../../../mobile/src/device/map';
import { MAX_ZOOM, pointOf, toLeaflet, viewOf, type View } from './view';

function createMap(container: HTMLElement): L.Map {
  const map = L.map(container, {
    attributionControl: false,
    zoomControl: false,
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
    zoomSnap: 0.25,
    minZoom: 1,
    maxZoom: MAX_ZOOM,
  });
  map.createPane('ground');
  map.createPane('plan');
  L.gridLayer({ tileSize: 128, className: 'grid' }).addTo(map);
  L.control.scale({ imperial: false }).addTo(map);
  return map;
}

/** Runs a Leaflet map in `container`. `view` is null until the map has been laid out. */
export function useLeaflet({ ref, initialBounds, onBoundsChange, onPress }: MapProps) {
  const container = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<View | null>(null);
  // A screen under another has no size, so bounds asked for meanwhile wait here.
  const wanted = useRef<typeof initialBounds | null>(initialBounds);
  const layOut = useRef(() => {});

  const cameToRest = useEffectEvent((map: L.Map) => {
    const resting = viewOf(map);
    setView(resting);
    onBoundsChange?.(resting.bounds);
  });
  const pressed = useEffectEvent(({ latlng, originalEvent }: L.LeafletMouseEvent) => {
    if (!(originalEvent.target as Element).closest('.marker')) onPress?.(pointOf(latlng));
  });

  useEffect(() => {
    const element = container.current!;
    const map = createMap(element);
    map.on('moveend', () => cameToRest(map)).on('click', event => pressed(event));
    layOut.current = () => {
      if (element.clientHeight === 0) return;
      map.invalidateSize({ animate: false });
      const bounds = wanted.current;
      wanted.current = null;
      if (bounds) map.fitBounds(toLeaflet(bounds), { animate: false });
    };
    const observer = new ResizeObserver(layOut.current);
    observer.observe(element);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      show(bounds) {
        wanted.current = bounds;
        layOut.current();
      },
    }),
    [],
  );

  return { container, view };
}
