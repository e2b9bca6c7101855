import type { Reply } from './client';

/** Starts `count` calls at once. */
export function times<Result>(count: number, call: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}

/** Counts replies by error code, or by status where they succeeded: `{ 201: 1, guild_full: 3 }`. */
export function tally(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of replies) {
    const outcome = body?.error?.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
