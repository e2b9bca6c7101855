import type { AppDispatch, AppState, AppStore, StoreContext } from './types';

/** What a background job works with. All that it starts through these ends with `signal`. */
export interface JobTools extends StoreContext {
  dispatch: AppDispatch;
  getState(): AppState;
  signal: AbortSignal;
  onStop(cleanUp: () => unknown): void;
  /** Calls `react` now, and whenever the selected value changes. */
  watch<Value>(select: (state: AppState) => Value, react: (value: Value) => unknown): void;
  /** Returns a way to call it off. */
  after(delayMs: number, act: () => unknown): () => void;
}

export type Job = (tools: JobTools) => void;

export function startJobs(jobs: readonly Job[], store: AppStore, signal: AbortSignal): void {
  const { dispatch, getState } = store;
  const cleanUps = new Set<() => unknown>();
  const onStop = (cleanUp: () => unknown) => cleanUps.add(cleanUp);
  signal.addEventListener('abort', () => cleanUps.forEach(cleanUp => cleanUp()));

  const tools: JobTools = {
    ...dispatch((_, __, context) => context),
    dispatch,
    getState,
    signal,
    onStop,
    watch(select, react) {
      let last = select(getState());
      const unsubscribe = store.subscribe(() => {
        const value = select(getState());
        if (value === last || signal.aborted) return;
        last = value;
        react(value);
      });
      onStop(unsubscribe);
      react(last);
    },
    after(delayMs, act) {
      const timer = setTimeout(() => {
        callOff();
        act();
      }, delayMs);
      function callOff() {
        clearTimeout(timer);
        cleanUps.delete(callOff);
      }
      onStop(callOff);
      if (signal.aborted) callOff();
      return callOff;
    },
  };
  jobs.forEach(job => job(tools));
}
