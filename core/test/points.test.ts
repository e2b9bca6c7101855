import { awardFor } from '../src';

const revisit = { kind: 'revisit', spot_id: 'pier', has_photo: true };
const scoredAt = (created_at, more = {}) => ({
  kind: 'revisit',
  spot_id: 'pier',
  created_at,
  ...more,
});

test('placing a spot and then clearing it both score', () => {
  const now = new Date('2030-01-01T10:00:00Z');
  expect(awardFor({ ...revisit, kind: 'initial', has_photo: false }, [], now).points).toBe(10);
  expect(awardFor(revisit, [scoredAt(now.toISOString(), { kind: 'initial' })], now).points).toBe(7);
});

test('a revisit scores again exactly 24 hours after the last that scored', () => {
  const scored = [scoredAt('2030-01-01T10:00:00Z')];
  const until = new Date('2030-01-02T10:00:00Z');
  expect(awardFor(revisit, scored, new Date(until - 1))).toEqual({
    points: 0,
    withheld: { reason: 'revisited_recently', until },
  });
  expect(awardFor(revisit, scored, until)).toEqual({ points: 7, withheld: null });
});

test('twenty contributions score in a UTC day', () => {
  const scored = Array.from({ length: 20 }, (_, n) =>
    scoredAt('2030-01-01T00:00:00Z', { spot_id: `${n}` }),
  );
  const until = new Date('2030-01-02T00:00:00Z');
  expect(awardFor(revisit, scored.slice(1), new Date(until - 1)).points).toBe(7);
  expect(awardFor(revisit, scored, new Date(until - 1)).withheld).toEqual({
    reason: 'daily_limit',
    until,
  });
  expect(awardFor(revisit, scored, until).points).toBe(7);
});
