import { once } from 'node:events';
import express from 'express';
import { previewHost } from '../../dev/previewHost';
import { startTestServer } from '../../server/test/support/testServer';

/** The real server on a throwaway database, and the built preview in front of it. */
export async function startStack() {
  const server = await startTestServer();
  const listener = previewHost({
    api: (request, response) => server.app(request, response),
    db: server.db,
    mails: server.mail.mails,
    pages: express.static(process.env.PREVIEW_BUILD),
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    server,
    url: `http://127.0.0.1:${listener.address().port}`,
    async stop() {
      listener.close().closeAllConnections();
      await server.stop();
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
