import { runInThisContext } from 'node:vm';

/** Runs the file's tests, and so its server, in another time zone. */
export function useTimeZone(zone: string) {
  // Jest gives tests a copy of `process`, whose TZ the engine never reads.
  const { env } = runInThisContext('process');
  const before = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
    expect(new Date(0).getTimezoneOffset()).not.toBe(0);
  });
  afterAll(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
}
