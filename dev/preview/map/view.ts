import { longitudeSpan, wrapLongitude, type Bounds, type Point } from '@tidyround/core';
import L from 'leaflet';

export const MAX_ZOOM = 20;

/** The map at rest. A new one is made after each move, so that layers can follow it. */
export interface View {
  map: L.Map;
  zoom: number;
  centreLng: number;
  bounds: Bounds;
  /** The bounds with a margin, which a drag brings into sight. */
  surroundings: Bounds;
}

function fromLeaflet(box: L.LatLngBounds): Bounds {
  const wholeWorld = box.getEast() - box.getWest() >= 360;
  return {
    west: wholeWorld ? -180 : wrapLongitude(box.getWest()),
    east: wholeWorld ? 180 : wrapLongitude(box.getEast()),
    south: Math.max(-90, box.getSouth()),
    north: Math.min(90, box.getNorth()),
  };
}

export function toLeaflet(bounds: Bounds): L.LatLngBounds {
  const { west, south, north } = bounds;
  return L.latLngBounds([south, west], [north, west + longitudeSpan(bounds)]);
}

export function viewOf(map: L.Map): View {
  return {
    map,
    zoom: map.getZoom(),
    centreLng: map.getCenter().lng,
    bounds: fromLeaflet(map.getBounds()),
    surroundings: fromLeaflet(map.getBounds().pad(1)),
  };
}

export const pointOf = ({ lat, lng }: L.LatLng): Point => ({ lat, lng: wrapLongitude(lng) });

/** Leaflet's longitudes run on past the 180th meridian. This gives the copy that is in sight. */
export const lngInSight = ({ centreLng }: View, lng: number) =>
  lng + 360 * Math.round((centreLng - lng) / 360);
