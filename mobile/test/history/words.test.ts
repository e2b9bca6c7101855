import { describeAward } from '../../src/history/awardWords';
import { deleteQuestion } from '../../src/history/deletion';
import { footnotesOf, headlineOf } from '../../src/history/entryWords';
import { lastCheckOf, storyOf } from '../../src/history/story';
import { formatDateTime } from '../../src/text/dates';
import { ANN, NOW } from '../support/samples';
import { daysAgo, historyOf } from './samples';

describe("a spot's story", () => {
  const visits = [
    [60, 'has_trash'],
    [54, 'cleared'],
    [46, 'has_trash', { author: ANN }],
    [40, 'cleared'],
    [30, 'has_trash'],
    [20, 'cleared'],
  ];

  test.each([
    [1, 'Not cleared yet · 1 visit'],
    [2, 'Cleared once · 2 visits by 1 person'],
    [3, 'Cleared once · litter came back after 8 days · 3 visits by 2 people'],
    [4, 'Cleared twice · litter came back after 8 days · 4 visits by 2 people'],
    [6, 'Cleared 3 times · litter comes back after about 9 days · 6 visits by 2 people'],
  ])('after %i visits is "%s"', (count, story) => {
    const { spot, summary } = historyOf(...visits.slice(0, count));
    expect(storyOf(spot, summary)).toBe(story);
  });

  test('still names the last known status once the spot has gone grey', () => {
    expect(lastCheckOf(historyOf([3, 'has_trash']).spot, NOW)).toBe('Last checked 3 days ago');
    const { spot } = historyOf([100, 'has_trash'], [90, 'cleared']);
    expect(lastCheckOf(spot, NOW)).toMatch(/^Last checked \d+ Dec 2026: cleared$/);
  });
});

test('only a change of status gets a headline of its own', () => {
  const { updates } = historyOf(
    [20, 'has_trash'],
    [18, 'has_trash'],
    [14, 'cleared'],
    [12, 'cleared'],
    [10, 'unchanged'],
    [5, 'has_trash'],
    [5, 'cleared'],
  );
  expect(updates.map(headlineOf).reverse()).toEqual([
    'Trash first reported',
    'Has trash',
    'Cleared after 6 days',
    'Cleared',
    'No change',
    'Litter is back',
    'Cleared',
  ]);
});

test('a late entry gives both its times, and a short wait is not late', () => {
  const notes = more => footnotesOf(historyOf([3, 'has_trash', more]).updates[0], NOW);
  const [seen, sent] = [3, 1].map(days => formatDateTime(daysAgo(days), NOW));
  expect(notes({ created_at: daysAgo(2.995) })).toBe('');
  expect(notes({ edited_at: daysAgo(2.5) })).toBe('edited');
  expect(notes({ created_at: daysAgo(1) })).toBe(`Seen ${seen} · sent ${sent}`);
});

test('an award says what is earned, or why nothing and until when', () => {
  const until = new Date(daysAgo(-0.5));
  const withheld = reason => describeAward({ points: 0, withheld: { reason, until } }, true, NOW);
  expect(describeAward({ points: 5, withheld: null }, false, NOW)).toBe(
    'Earns 5 points · a photo adds 2',
  );
  expect(describeAward({ points: 7, withheld: null }, true, NOW)).toBe(
    'Earns 7 points, photo included',
  );
  expect(withheld('daily_limit')).toBe(
    `No points until ${formatDateTime(until, NOW)}: you have scored 20 times today. Your update is still welcome.`,
  );
  expect(withheld('revisited_recently')).toContain('you scored here in the last 24 hours');
});

test.each([
  [{}, 'This cannot be undone.'],
  [
    { points_lost: 7, status_becomes: 'has_trash' },
    'The spot goes back to “Has trash”. You lose the 7 points it earned. This cannot be undone.',
  ],
  [
    { spot_deleted: true, status_becomes: 'has_trash' },
    "It is the spot's only update, so the spot is deleted too. This cannot be undone.",
  ],
])('deleting with the effects %j says what follows', (effects, message) => {
  const none = { points_lost: 0, status_becomes: null, spot_deleted: false };
  expect(deleteQuestion({ ...none, ...effects }).message).toBe(message);
});
