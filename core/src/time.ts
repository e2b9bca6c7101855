export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_S = DAY_MS / 1000;

/** Every rule reads the time from a clock that is handed in. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function secondsBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / 1000;
}

/** The UTC month, as YYYY-MM. */
export function monthOf(time: Date): string {
  return time.toISOString().slice(0, 7);
}

/** The first instant of the UTC month that lies `offset` months from the one holding `time`. */
export function monthStart(time: Date, offset = 0): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth() + offset, 1));
}

/** The last `count` UTC months, oldest first, ending with the live one. */
export function recentMonths(now: Date, count: number): string[] {
  return Array.from({ length: count }, (_, index) => monthOf(monthStart(now, index + 1 - count)));
}
