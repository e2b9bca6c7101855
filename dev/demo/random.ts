import { createHash } from 'node:crypto';

/** Repeatable chance: the same seed gives the same demo on every machine. */
export function seededRandom(seed: string) {
  let draws = 0;
  const next = () =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (probability: number) => next() < probability,
    oneOf: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)] as Item,
  };
}

export type Random = ReturnType<typeof seededRandom>;
