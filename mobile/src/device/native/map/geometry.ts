import { centreOf, longitudeSpan, wrapLongitude, type Bounds, type Point } from '@tidyround/core';
import type { LatLng, Region } from 'react-native-maps';

export function toCoordinate({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

/** Google takes the short way between two corners, so it cannot frame half the globe or more. */
const WIDEST_FRAME = 179;

export function toViewport(bounds: Bounds): Region {
  return {
    ...toCoordinate(centreOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: Math.min(longitudeSpan(bounds), WIDEST_FRAME),
  };
}

/** Across the 180th meridian Android reports a negative width, and iOS a centre beyond 180. */
export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: wrapLongitude(longitude - width / 2),
    south: latitude - latitudeDelta / 2,
    east: wrapLongitude(longitude + width / 2),
    north: latitude + latitudeDelta / 2,
  };
}

/** Google leaves the padding out of the view that it reports, though the map shows there too. */
export function withPadding(inner: Bounds, height: number, { top = 0, bottom = 0 } = {}): Bounds {
  const innerHeight = height - top - bottom;
  if (innerHeight <= 0) return inner;
  const degreesPerPoint = (inner.north - inner.south) / innerHeight;
  return {
    ...inner,
    south: Math.max(-90, inner.south - bottom * degreesPerPoint),
    north: Math.min(90, inner.north + top * degreesPerPoint),
  };
}
