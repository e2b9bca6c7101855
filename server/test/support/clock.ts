/** Mid-day and mid-month, so that only a test that means to cross a boundary does. */
export const TEST_START = '2026-06-15T12:00:00.000Z';

/** Stands still until it is moved. */
export function settableClock() {
  let time = Date.parse(TEST_START);
  return {
    now: () => new Date(time),
    set(to: string | number | Date) {
      time = new Date(to).getTime();
    },
    advance(ms: number) {
      time += ms;
    },
  };
}
