import {
  COASTAL_WATERS_M,
  DUPLICATE_RADIUS_M,
  metresBetween,
  type Point,
  type Region,
} from '@tidyround/core';
import { regionById } from '@tidyround/core/regions';
import type { Position } from '../device/location';
import { formatDistance } from '../text/distances';
import type { Place } from './draft';

export const OUTSIDE_REGIONS = {
  title: 'This point is outside every region',
  message: `Choose a place on land, or within ${formatDistance(COASTAL_WATERS_M)} of a coast.`,
};

/** Only the server knows a point's region, so without signal the pin has no name yet. */
export function regionWords(region: Region | undefined): string {
  if (!region) return 'Your pin';
  return [region.name, regionById(region.id)?.country_name].filter(Boolean).join(', ');
}

export function accuracyWords(accuracyM: number): string {
  return formatDistance(Math.max(accuracyM, 1));
}

/** A pin that the device put counts as "your position" until the person has left it behind. */
export function originOf({ point, accuracyM }: Place, position: Point | undefined): string | null {
  const awayM = position ? metresBetween(position, point) : 0;
  if (accuracyM !== null && awayM <= accuracyM) {
    return `Your position, accurate to ${accuracyWords(accuracyM)}`;
  }
  return position ? `${formatDistance(awayM)} from you` : null;
}

/** How far the person is from the pin of a draft that they come back to, if that is another place. */
export function leftBehind(place: Place | null, position: Position | undefined): string | null {
  if (!place || !position) return null;
  const awayM = metresBetween(position, place.point);
  return awayM > DUPLICATE_RADIUS_M + position.accuracyM ? formatDistance(awayM) : null;
}
