import type { Context } from '../../src/context';
import { startTestServer, type TestServer } from './testServer';

export { bodyOf, type Reply } from './client';
export { TEST_START } from './clock';
export { outcomeOf, tally, times } from './many';
export { plainImage, smallJpeg } from './photos';
export type { TestServer } from './testServer';
export { LONDON, type TestUser } from './users';

/** One server and database for the whole file. It is ready inside tests and hooks. */
export function useServer(overrides?: Partial<Context>): TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(overrides);
  }, 180_000);
  afterAll(() => server?.stop());
  return new Proxy({} as TestServer, { get: (_, name) => server[name] });
}
