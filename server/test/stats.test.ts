import { DAY_MS, DAY_S } from '@tidyround/core';
import { searchRegions } from '@tidyround/core/regions';
import { outcomeOf, useServer } from './support';
import { placed, revisited } from './support/spots';
import { useTimeZone } from './support/timeZone';

useTimeZone('Europe/Helsinki');
const server = useServer();

let ann;
beforeAll(async () => {
  ann = await server.signUp('ann');
});
const statsOf = (city: string) => ann.get(`/stats?region=${searchRegions(city)[0].id}`);

it('shows six empty months and no average for a region without spots', async () => {
  server.clock.set('2026-03-31T12:00:00Z');

  expect(await statsOf('Mumbai')).toEqual({
    total_spots: 0,
    open_spots: 0,
    cleared_spots: 0,
    updates_this_month: 0,
    months: ['2025-10', '2025-11', '2025-12', '2026-01', '2026-02', '2026-03'].map(month => ({
      month,
      reports: 0,
    })),
    average_days_to_clear: null,
  });
  expect(outcomeOf(await ann.send('GET', '/stats?region=atlantis'))).toBe('unknown_region');
});

it('averages every finished clear-up, each from the first sight of its litter', async () => {
  const id = await placed(ann);
  await placed(ann);
  const visits = { 1: 'has_trash', 2: 'cleared', 3: 'cleared', 10: 'has_trash', 15: 'cleared' };
  const start = server.clock.now().getTime();
  for (const [day, status] of Object.entries(visits)) {
    server.clock.set(start + Number(day) * DAY_MS);
    await revisited(ann, id, status);
  }
  // Long enough for both pins to have turned grey, which statistics ignore.
  server.clock.advance(100 * DAY_MS);

  expect(await statsOf('London')).toMatchObject({
    total_spots: 2,
    open_spots: 1,
    cleared_spots: 1,
    average_days_to_clear: 3.5,
  });
});

it('counts an update in the UTC month in which it was received', async () => {
  server.clock.set('2027-02-01T00:30:00+02:00');
  const id = await placed(ann, { lat: 41.88, lng: -87.63 });
  expect((await statsOf('Chicago')).months.at(-1)).toEqual({ month: '2027-01', reports: 1 });

  server.clock.set('2027-02-01T00:00:00Z');
  await revisited(ann, id, 'unchanged', { waited_s: DAY_S });
  await revisited(ann, id, 'cleared');

  const { months, updates_this_month } = await statsOf('Chicago');
  expect(months.map(({ reports }) => reports)).toEqual([0, 0, 0, 0, 1, 2]);
  expect(updates_this_month).toBe(2);
});
