export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs the work that it is given one piece at a time, in the order given. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
