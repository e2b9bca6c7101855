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

/** Callers that overlap share one run of `work`. */
export function shared<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  return () => (running ??= work().finally(() => (running = null)));
}

/** A call during a run of `work` leads to one more run after it. `work` must not reject. */
export function oneAtATime(work: () => Promise<unknown>): () => Promise<void> {
  let running = false;
  let wanted = false;
  return async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted) {
      wanted = false;
      await work();
    }
    running = false;
  };
}
