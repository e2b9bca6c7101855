import { countOf } from '../src/text/counts';
import { formatAgo, formatDuration, formatMonth } from '../src/text/dates';
import { formatDistance } from '../src/text/distances';

test('rounding never shows a full unit in the smaller one', () => {
  expect([24.6, 994, 996, 9949, 9950].map(formatDistance)).toEqual([
    '25 m',
    '990 m',
    '1.0 km',
    '9.9 km',
    '10 km',
  ]);
  expect([59, 3590, 86_000, 9.4 * 86_400].map(formatDuration)).toEqual([
    'less than a minute',
    '1 hour',
    '1 day',
    '9 days',
  ]);
});

test('a time ahead of a slow phone clock reads as just now', () => {
  expect(formatAgo('2030-01-01T12:05:00Z', new Date('2030-01-01T12:00:00Z'))).toBe('just now');
});

test('counts and months are put in words', () => {
  expect([countOf(1, 'visit'), countOf(1200, 'person', 'people')]).toEqual([
    '1 visit',
    '1,200 people',
  ]);
  expect(formatMonth('2030-01')).toBe('January 2030');
});
