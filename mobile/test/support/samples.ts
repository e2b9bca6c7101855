import { randomUUID } from 'node:crypto';
import {
  replayHistory,
  type Profile,
  type Spot,
  type SpotDetail,
  type Update,
} from '@tidyround/core';
import { searchRegions } from '@tidyround/core/regions';

export const NOW = new Date('2027-03-10T12:00:00.000Z');
export const HERE = { lat: 51.5074, lng: -0.1278 };
const YESTERDAY = '2027-03-09T12:00:00.000Z';

export const ANN: Profile = {
  id: '0b9d6c1e-5a53-4d0a-8f0e-3c1f6a7b2d41',
  username: 'ann',
  role: 'user',
  suspended: false,
  region_id: searchRegions('london')[0].id,
  location_mode: 'manual',
  points_total: 0,
  points_month: 0,
};

export function sampleSpot(changes: Partial<Spot> = {}): Spot {
  return {
    id: randomUUID(),
    ...HERE,
    region_id: ANN.region_id,
    status: 'has_trash',
    created_by: null,
    created_at: YESTERDAY,
    last_update_at: YESTERDAY,
    cleared_at: null,
    hidden: false,
    description: 'Bottles behind the bench',
    description_by: null,
    photo_key: null,
    photo_by: null,
    update_count: 1,
    ...changes,
  };
}

export function sampleUpdate(spot: Spot, changes: Partial<Update> = {}): Update {
  return {
    id: spot.id,
    spot_id: spot.id,
    author: null,
    kind: 'initial',
    status_reported: 'has_trash',
    text: spot.description,
    photo_key: null,
    points_awarded: 10,
    hidden: false,
    observed_at: spot.created_at,
    created_at: spot.created_at,
    edited_at: null,
    turn: null,
    ...changes,
  };
}

/** What `GET /spots/:id` gives for these updates, newest first. */
export function sampleDetail(spot: Spot, updates = [sampleUpdate(spot)]): SpotDetail {
  const entries = updates.map(update => ({ ...update, author_id: update.author?.id ?? null }));
  const { state } = replayHistory(spot.created_at, entries.reverse());
  return {
    spot: { ...spot, ...state },
    summary: state,
    saved: false,
    visited: false,
    updates,
    next_cursor: null,
  };
}
