import type { Reply } from './client';

/** Starts `count` calls at once. */
export function times<Result>(count: number, call: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}

/** A refusal's code, or the status of a success. */
export const outcomeOf = ({ status, body }: Reply) => body?.error?.code ?? status;

/** Counts replies by outcome: `{ 201: 1, guild_full: 3 }`. */
export function tally(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const outcome of replies.map(outcomeOf)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
