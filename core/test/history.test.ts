import fc from 'fast-check';
import {
  DAY_MS,
  DAY_S,
  displayStatus,
  isEditable,
  observedAt,
  PERIODS_KEPT,
  replayHistory,
} from '../src';

const start = Date.UTC(2030, 0, 1);
const day = n => new Date(start + n * DAY_MS).toISOString();
const seen = (n, status_reported, more = {}) => ({
  author_id: 'ann',
  status_reported,
  observed_at: day(n),
  text: '',
  photo_key: null,
  ...more,
});
const replay = (...entries) => replayHistory(day(0), entries);

test('counts clear-ups and returns, and a second "cleared" keeps the first time', () => {
  const { state, turns } = replay(
    seen(0, 'has_trash'),
    seen(2, 'has_trash'),
    seen(6, 'cleared', { author_id: 'bo' }),
    seen(15, 'has_trash'),
    seen(16, 'cleared'),
    seen(17, 'cleared'),
    seen(18, 'unchanged'),
  );
  expect(state).toMatchObject({
    status: 'cleared',
    cleared_at: day(16),
    last_update_at: day(18),
    update_count: 7,
    visitor_count: 2,
    clear_count: 2,
    littered_s: 7 * DAY_S,
    return_count: 1,
    clear_s: 9 * DAY_S,
  });
  expect(turns.map(turn => turn && turn.after_s / DAY_S)).toEqual([
    null,
    null,
    6,
    9,
    1,
    null,
    null,
  ]);
});

test('a clearing with no visible report of litter before it is no clear-up', () => {
  const { state, turns } = replay(seen(1, 'unchanged'), seen(3, 'cleared'));
  expect(state).toMatchObject({ status: 'cleared', cleared_at: day(3), clear_count: 0 });
  expect(turns[1]).toEqual({ to: 'cleared', after_s: null, before: null });
});

test('the "before" photo comes from the littered period that the clear-up ends', () => {
  const { turns } = replay(
    seen(0, 'has_trash', { photo_key: 'a' }),
    seen(1, 'cleared', { photo_key: 'b' }),
    seen(2, 'has_trash'),
    seen(3, 'cleared', { photo_key: 'c' }),
  );
  expect([turns[1].before.photo_key, turns[3].before]).toEqual(['a', null]);
});

test('status is the last one stated, and periods alternate and stay few', () => {
  const statuses = fc.array(fc.constantFrom('has_trash', 'cleared', 'unchanged'), {
    maxLength: 150,
    size: 'max',
  });
  fc.assert(
    fc.property(statuses, reported => {
      const { state } = replay(...reported.map((status, n) => seen(n, status)));
      expect(state.status).toBe(reported.findLast(status => status !== 'unchanged') ?? 'has_trash');
      expect(state.cleared_at === null).toBe(state.status === 'has_trash');
      expect(state.periods.length).toBeLessThanOrEqual(PERIODS_KEPT);
      expect(
        state.periods.filter((period, n) => period.status === state.periods[n - 1]?.status),
      ).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('the observed time is clamped', () => {
  const now = new Date(day(400));
  expect(observedAt(now, -5)).toEqual(now);
  expect(observedAt(now, DAY_S).toISOString()).toBe(day(399));
  expect(observedAt(now, 1e300).toISOString()).toBe(day(35));
  expect(observedAt(now, 9 * DAY_S, new Date(day(398))).toISOString()).toBe(day(398));
});

test('a spot turns unknown at 90 days, and editing ends at 24 hours', () => {
  const justBefore = n => new Date(Date.parse(day(n)) - 1);
  const spot = { status: 'cleared', last_update_at: day(0) };
  expect(displayStatus(spot, justBefore(90))).toBe('cleared');
  expect(displayStatus(spot, new Date(day(90)))).toBe('unknown');
  expect(isEditable({ created_at: day(0) }, justBefore(1))).toBe(true);
  expect(isEditable({ created_at: day(0) }, new Date(day(1)))).toBe(false);
});
