import type { Point } from '@tidyround/core';
import L from 'leaflet';
import { useEffect } from 'react';
import { lngInSight, type View } from './view';

interface Props {
  view: View;
  point: Point;
  radiusM: number;
  color: string;
}

export function Circle({ view, point, radiusM, color }: Props) {
  const lng = lngInSight(view, point.lng);
  useEffect(() => {
    const look = { radius: radiusM, color, weight: 1.5, fillOpacity: 0.12, interactive: false };
    const circle = L.circle([point.lat, lng], look).addTo(view.map);
    return () => {
      circle.remove();
    };
  }, [view.map, point.lat, lng, radiusM, color]);
  return null;
}
