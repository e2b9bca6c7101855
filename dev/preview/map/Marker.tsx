import type { Point } from '@tidyround/core';
import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { lngInSight, pointOf, type View } from './view';

interface Props {
  view: View;
  point: Point;
  /** The part of the drawing that stands on the point, in fractions of its size. */
  anchor?: { x: number; y: number };
  layer?: number;
  onDragEnd?(point: Point): void;
  children: ReactNode;
}

const LAYER_STEP = 10_000;

/** Lets React draw inside a Leaflet marker. */
export function Marker({
  view,
  point,
  anchor = { x: 0.5, y: 0.5 },
  layer = 0,
  onDragEnd,
  children,
}: Props) {
  const [html] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker(point, {
      icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
      draggable: Boolean(onDragEnd),
      keyboard: false,
    }),
  );
  const dragEnded = useEffectEvent(() => onDragEnd?.(pointOf(marker.getLatLng())));
  const lng = lngInSight(view, point.lng);

  useEffect(() => {
    marker.setLatLng([point.lat, lng]).setZIndexOffset(layer * LAYER_STEP);
  }, [marker, point.lat, lng, layer]);

  useEffect(() => {
    marker.addTo(view.map).on('dragend', () => dragEnded());
    return () => {
      marker.off('dragend').remove();
    };
  }, [marker, view.map]);

  const offset = { translate: `${-100 * anchor.x}% ${-100 * anchor.y}%` };
  return createPortal(
    <div className="marker" style={offset}>
      {children}
    </div>,
    html,
  );
}
