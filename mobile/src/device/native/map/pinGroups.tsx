import { boundsAround, metresBetween, type Bounds, type Point } from '@tidyround/core';
import { countOf } from '../../../text/counts';
import type { MapPin } from '../../map';
import { ClusterMarker } from './SpotMarkers';

/** Overlapping pins, as the clustering library hands them over. Its own types say otherwise. */
export interface PinGroup {
  geometry: { coordinates: [lng: number, lat: number] };
  properties: { point_count: number };
}

export interface GroupedPin {
  properties: { pin: MapPin };
}

/** Pins this close to their middle still overlap at the map's greatest zoom. */
const INSEPARABLE_M = 4;

function middleOf({ geometry: { coordinates } }: PinGroup): Point {
  return { lng: coordinates[0], lat: coordinates[1] };
}

export function renderPinGroup(group: PinGroup & { onPress(): void }) {
  const count = group.properties.point_count;
  return (
    <ClusterMarker
      key={group.geometry.coordinates.join()}
      centre={middleOf(group)}
      count={count}
      label={countOf(count, 'spot')}
      onPress={group.onPress}
    />
  );
}

/** The view in which a group comes apart, or null when there is none. */
export function boundsThatPart(group: PinGroup, pins: MapPin[]): Bounds | null {
  const middle = middleOf(group);
  const spreadM = Math.max(...pins.map(pin => metresBetween(middle, pin)));
  return spreadM < INSEPARABLE_M ? null : boundsAround(middle, spreadM * 2);
}
