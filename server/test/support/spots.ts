import { movedBy } from '@tidyround/core';
import { bodyOf } from './client';
import { LONDON, type TestUser } from './users';

let placesGiven = 0;

/** A point in London that no other test in the file has used. */
export function freePlace() {
  placesGiven += 1;
  return movedBy(LONDON, {
    north: 200 * (placesGiven % 30),
    east: 200 * Math.floor(placesGiven / 30),
  });
}

/** Gives the new spot's id, which is also its initial report's. */
export async function placed(user: TestUser, more = {}): Promise<string> {
  return bodyOf(await user.place(freePlace(), more), 201).spot.id;
}

export async function revisited(user: TestUser, spotId: string, status: string, more = {}) {
  return bodyOf(await user.revisit(spotId, status, more), 201);
}

export async function withPhoto(user: TestUser) {
  return bodyOf(await user.upload(), 201);
}

export async function deleted(user: TestUser, updateId: string) {
  bodyOf(await user.send('DELETE', `/updates/${updateId}`), 204);
}

export async function pointsOf(user: TestUser): Promise<number> {
  return (await user.get('/me')).profile.points_total;
}

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

/** Every item of a paged list. `between` runs after each page. */
export async function allPages(user: TestUser, path: string, between = async () => {}) {
  const items = [];
  let query = '';
  do {
    const page = await user.get(path + query);
    items.push(...(page.spots ?? page.updates));
    query = page.next_cursor && `${path.includes('?') ? '&' : '?'}cursor=${page.next_cursor}`;
    await between();
  } while (query);
  return items;
}
