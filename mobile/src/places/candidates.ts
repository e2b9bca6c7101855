import { bearingBetween, DUPLICATE_RADIUS_M, metresBetween, type Point } from '@tidyround/core';
import type { NearbySpot, ShownSpot } from '../offline/shown';
import { formatDistance } from '../text/distances';
import type { Place } from './draft';

/** A spot that a new report might belong to. */
export interface Candidate {
  spot: ShownSpot;
  /** The letter that its card and its pin share. */
  tag: string;
  /** "12 m north-east", as seen from the new pin. */
  whereabouts: string;
}

export const MATCH_QUESTION = 'Is it one of these?';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

function whereaboutsOf(spot: Point, pin: Point): string {
  const metres = metresBetween(pin, spot);
  if (metres < 1) return 'At your pin';
  const direction = COMPASS[Math.round(bearingBetween(pin, spot) / 45) % COMPASS.length];
  return `${formatDistance(metres)} ${direction}`;
}

export function toCandidates(spots: readonly ShownSpot[], pin: Point): Candidate[] {
  return spots.map((spot, index) => ({
    spot,
    tag: LETTERS[index] ?? `${index + 1}`,
    whereabouts: whereaboutsOf(spot, pin),
  }));
}

/** How far off the pin may be, when that is enough to miss a duplicate. */
export function doubtOf(place: Place | null): number | null {
  return place?.accuracyM && place.accuracyM > DUPLICATE_RADIUS_M ? place.accuracyM : null;
}

/** Parts the spots around a pin, given nearest first, into those within the rule and the rest. */
export function sortCandidates(around: readonly NearbySpot[], pin: Point) {
  const visible = around.filter(spot => !spot.hidden);
  const matchCount = visible.filter(spot => spot.distance_m <= DUPLICATE_RADIUS_M).length;
  const candidates = toCandidates(visible, pin);
  return { matches: candidates.slice(0, matchCount), alsoNearby: candidates.slice(matchCount) };
}

export function joinLabel({ status }: ShownSpot): string {
  return status === 'cleared' ? 'Litter is back?' : 'Yes, add to this spot';
}
