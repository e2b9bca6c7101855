import { DAY_MS, monthStart, type ReportedStatus } from '@tidyround/core';
import { VOLUNTEERS, type Username } from './people';
import { NOTES, type Habit } from './places';
import type { Random } from './random';

export interface Visit {
  at: number;
  by: Username;
  status: ReportedStatus;
  note: string;
  withPhoto: boolean;
}

/** In days: how long ago it was found, the usual gap between visits, and how long ago they end. */
const HABITS = {
  busy: { found: [160, 180], gap: 9, until: 0, returns: 0.7 },
  steady: { found: [40, 170], gap: 18, until: 0, returns: 0.45 },
  recent: { found: [0.2, 6], gap: 12, until: 0, returns: 0 },
  forgotten: { found: [130, 170], gap: 40, until: 100, returns: 0 },
} as const;

/** One place's visits, oldest first. The first is the one that found it. */
export function inventVisits(habit: Habit, now: Date, random: Random): Visit[] {
  const { found, gap, until, returns } = HABITS[habit];
  const times: number[] = [];
  for (
    let days = random.between(found[0], found[1]);
    days > until;
    days -= gap * random.between(0.2, 1.4)
  ) {
    times.push(now.getTime() - days * DAY_MS);
  }
  if (habit === 'busy') {
    // Keeps this month's rankings alive even on its first day.
    const since = Math.max(monthStart(now).getTime(), ...times);
    times.push(random.between(since, now.getTime()));
  }

  let littered = false;
  return times.map((at, index) => {
    const turns = index === 0 || random.chance(littered ? 0.65 : returns);
    if (turns) littered = !littered;
    const turnedTo = littered ? 'has_trash' : 'cleared';
    const status = turns ? turnedTo : 'unchanged';
    return {
      at,
      by: random.oneOf(VOLUNTEERS),
      status,
      note: random.oneOf(NOTES[status]),
      withPhoto: turns && random.chance(0.85),
    };
  });
}
