import { createSelector } from '@reduxjs/toolkit';
import type { MapSpot, Spot } from '@tidyround/core';
import type { Cache, Table } from './cacheTables';

export type KnownSpot = Spot & {
  /** Known only from the map, so it has no text, photo or count. */
  pinOnly?: true;
};

/** A spot with nothing but what a pin tells. */
export function bareSpot(pin: MapSpot): Spot {
  return {
    region_id: '',
    created_by: null,
    created_at: pin.last_update_at,
    cleared_at: null,
    hidden: false,
    description: null,
    description_by: null,
    photo_key: null,
    photo_by: null,
    update_count: 0,
    ...pin,
  };
}

export function spotOfPin(pin: MapSpot): KnownSpot {
  return { ...bareSpot(pin), pinOnly: true };
}

function withPin(spot: Spot | null | undefined, pin: MapSpot): KnownSpot {
  if (!spot) return spotOfPin(pin);
  const isSame = spot.status === pin.status && spot.last_update_at === pin.last_update_at;
  return isSame ? spot : { ...spot, ...pin, cleared_at: null };
}

/** The latest word on each spot, from lists, histories and map pins together. */
export const knownSpots = createSelector(
  [(cache: Cache) => cache.spots, (cache: Cache) => cache.pins],
  (spots, pins) => {
    const known: Table<KnownSpot> = { ...spots };
    for (const [id, { at, value }] of Object.entries(pins)) {
      if (value && at > (spots[id]?.at ?? 0)) {
        known[id] = { at, value: withPin(spots[id]?.value, value) };
      }
    }
    return known;
  },
);
