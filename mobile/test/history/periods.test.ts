import { legendOf, stretchesOf } from '../../src/history/periods';
import { NOW } from '../support/samples';
import { historyOf } from './samples';

function stripOf(...visits) {
  const { spot, summary } = historyOf(...visits);
  return stretchesOf(summary.periods, spot.last_update_at, NOW);
}

const shares = strip => strip.map(({ status, share }) => [status, share]);

test('each period takes its share of the time up to now', () => {
  const strip = stripOf([20, 'has_trash'], [15, 'cleared'], [9, 'unchanged'], [2, 'has_trash']);
  expect(shares(strip)).toEqual([
    ['has_trash', 0.25],
    ['cleared', 0.65],
    ['has_trash', 0.1],
  ]);
  expect(legendOf(strip)).toEqual([
    { status: 'has_trash', words: 'Littered 7 days' },
    { status: 'cleared', words: 'Clear 13 days' },
  ]);
});

test('the strip turns unknown 90 days after the last visit', () => {
  expect(shares(stripOf([200, 'has_trash'], [190, 'cleared']))).toEqual([
    ['has_trash', 0.05],
    ['cleared', 0.45],
    ['unknown', 0.5],
  ]);
});

test('a spot of no age, or one ahead of a slow phone clock, still fills the strip', () => {
  expect(shares(stripOf([0, 'has_trash']))).toEqual([['has_trash', 1]]);
  expect(legendOf(stripOf([0, 'has_trash']))[0].words).toBe('Just reported');
  expect(shares(stripOf([1, 'has_trash'], [-1, 'cleared']))).toEqual([
    ['has_trash', 1],
    ['cleared', 0],
  ]);
});
