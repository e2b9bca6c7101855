import fc from 'fast-check';
import { describeRun } from '../../src/history/entryWords';
import { marksAfterSeeing, seenUpTo } from '../../src/history/seenMarks';
import { endsInLongFold, timelineRows } from '../../src/history/timeline';
import { ANN, NOW } from '../support/samples';
import { daysAgo, historyOf } from './samples';

function rowsOf({ spot, updates }, reading = {}) {
  const usual = { status: spot.status, readerId: ANN.id, unfolded: new Set(), hasMore: false };
  return timelineRows(updates, { ...usual, ...reading });
}

const shape = rows => rows.map(row => (row.type === 'run' ? row.ids.length : 'entry'));
const noChange = (count: number) => Array.from({ length: count }, () => [5, 'unchanged']);

describe('folding', () => {
  test('two or more bare "No change" in a row become one row', () => {
    const history = historyOf([9, 'has_trash'], ...noChange(1), [5, 'cleared'], ...noChange(3));
    expect(shape(rowsOf(history))).toEqual([3, 'entry', 'entry', 'entry']);
  });

  test.each([
    { text: 'Same bags' },
    { photo_key: 'key' },
    { hidden: true },
    { pending: 'waiting' },
  ])('one with %j stays in view', more => {
    const visits = [...noChange(2), [5, 'unchanged', more], ...noChange(2)];
    const history = historyOf([9, 'has_trash'], ...visits);
    expect(shape(rowsOf(history))).toEqual([2, 'entry', 2, 'entry']);
  });

  test("the reader's own stays in view while it is the newest", () => {
    const history = historyOf([9, 'has_trash'], ...noChange(2), [0, 'unchanged', { author: ANN }]);
    expect(shape(rowsOf(history))).toEqual(['entry', 2, 'entry']);
  });

  test('an opened run stays open as it grows', () => {
    const rows = rowsOf(historyOf([9, 'has_trash'], ...noChange(3)), {
      unfolded: new Set(['visit-1', 'visit-2']),
    });
    expect(shape(rows)).toEqual([3, 'entry', 'entry', 'entry', 'entry']);
  });

  test('a page that folds whole admits that there is more, and stops loading on sight', () => {
    const { spot, updates } = historyOf([9, 'has_trash'], ...noChange(60));
    const page = { spot, updates: updates.slice(0, 50) };
    const rows = rowsOf(page, { hasMore: true });
    expect(describeRun(rows[0], NOW).title).toBe('No change on 50+ visits');
    expect(endsInLongFold(rows)).toBe(true);
    const opened = rowsOf(page, { hasMore: true, unfolded: new Set(rows[0].ids) });
    expect(endsInLongFold(opened)).toBe(false);
  });
});

describe('new marks', () => {
  const history = historyOf(
    [9, 'has_trash'],
    [8, 'has_trash', { created_at: daysAgo(1) }],
    [6, 'cleared'],
    [3, 'cleared', { author: null }],
    [2, 'cleared', { author: ANN }],
  );
  const marked = reading => rowsOf(history, reading).flatMap(row => (row.isNew ? row.key : []));

  test("go by arrival, so a late entry is new, and never fall on the reader's own", () => {
    expect(marked({ seenUpTo: daysAgo(6) })).toEqual(['visit-3', 'visit-1']);
  });

  test('a first look marks nothing', () => {
    expect(marked({})).toEqual([]);
  });

  test("a look is remembered by the server's times, and only moves forward", () => {
    const waiting = { ...history.updates[0], created_at: daysAgo(-30), pending: 'waiting' };
    const marks = marksAfterSeeing(undefined, 'spot', [waiting, ...history.updates]);
    expect(seenUpTo(marks, 'spot')).toBe(daysAgo(1));
    expect(marksAfterSeeing(marks, 'spot', history.updates.slice(-1))).toBeNull();
  });

  test('the oldest of over 500 spots is forgotten', () => {
    let marks;
    for (let spot = 0; spot <= 500; spot++) {
      marks = marksAfterSeeing(marks, `spot-${spot}`, history.updates);
    }
    expect([seenUpTo(marks, 'spot-0'), seenUpTo(marks, 'spot-1')]).toEqual([undefined, daysAgo(1)]);
  });
});

test('any history keeps each entry once, in order, on an unbroken rail', () => {
  const status = fc.constantFrom('has_trash', 'cleared', 'unchanged', 'unchanged');
  fc.assert(
    fc.property(fc.array(status, { maxLength: 30 }), statuses => {
      const history = historyOf([40, 'has_trash'], ...statuses.map((each, i) => [30 - i, each]));
      const rows = rowsOf(history);
      expect(rows.flatMap(row => row.ids ?? row.key)).toEqual(history.updates.map(({ id }) => id));
      expect([null, ...rows.map(row => row.rail.before)]).toEqual([
        ...rows.map(row => row.rail.after),
        null,
      ]);
      const definite = rows
        .slice(1)
        .filter(row => row.update?.status_reported.match(/trash|clear/));
      expect(definite.map(row => row.rail.after)).toEqual(
        definite.map(row => row.update.status_reported),
      );
    }),
    { seed: 3, numRuns: 100 },
  );
});
