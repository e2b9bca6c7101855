import { metresBetween, movedBy } from '@tidyround/core';
import { sortCandidates, toCandidates } from '../../src/places/candidates';
import { HERE, sampleSpot } from '../support/samples';

function spotAt(metres, more = {}) {
  const point = movedBy(HERE, metres);
  return sampleSpot({ ...point, distance_m: metresBetween(HERE, point), ...more });
}

test.each([
  [{ north: 0.4 }, 'At your pin'],
  [{ north: 12, east: -1 }, '12 m north'],
  [{ north: 10, east: 10 }, '14 m north-east'],
  [{ north: -10, east: 10 }, '14 m south-east'],
  [{ east: -240 }, '240 m west'],
])('a spot at %j reads "%s"', (metres, words) => {
  expect(toCandidates([spotAt(metres)], HERE)[0].whereabouts).toBe(words);
});

test('24.9 m is a match and 25.1 m is not; cleared spots count and hidden ones do not', () => {
  const hidden = spotAt({ east: 3 }, { hidden: true });
  const inside = spotAt({ east: 24.9 }, { status: 'cleared' });
  const outside = spotAt({ east: 25.1 });
  expect(sortCandidates([hidden, inside, outside], HERE)).toMatchObject({
    matches: [{ spot: inside, tag: 'A' }],
    alsoNearby: [{ spot: outside, tag: 'B' }],
  });
});
