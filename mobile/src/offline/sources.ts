import { metresBetween, type MapSpot } from '@tidyround/core';
import { radiusOf, type SpotSource } from '../lib/spots';

type Listed = MapSpot & { region_id?: string };

/** Whether the spot is in the source's area, whatever its filters say. */
export function isWithin(source: SpotSource, spot: Listed): boolean {
  if (source.kind === 'region') return spot.region_id === source.regionId;
  return source.kind === 'saved' || metresBetween(source.point, spot) <= radiusOf(source);
}

/** Lower comes first, as on the server. */
export function rankIn(source: SpotSource, spot: Listed): number {
  if (source.kind === 'near') return metresBetween(source.point, spot);
  return Date.parse(spot.last_update_at) * (source.kind === 'saved' ? 1 : -1);
}

export interface ListPage {
  spots: readonly Listed[];
  next_cursor: string | null;
}

/** The rank up to which these pages hold every spot. */
export function reachOf(source: SpotSource, pages: readonly ListPage[]): number {
  const last = pages.at(-1);
  const lastSpot = last?.next_cursor ? last.spots.at(-1) : undefined;
  return lastSpot ? rankIn(source, lastSpot) : Infinity;
}
