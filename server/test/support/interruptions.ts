import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { inTransaction } from '../../src/db/pool';

/** A TCP proxy in front of the test's database or mail server, which the test can break. */
export async function startBreakableLink(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let hanging = false;
  const proxy = createServer(socket => {
    sockets.add(socket.on('error', () => {}));
    if (!hanging) {
      pipeline(socket, connect(Number(port || 5432), hostname), socket, () => {});
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const ownPort = proxy.address().port;
  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${ownPort}` }).href,
    /** Drops every connection and refuses new ones. */
    cut() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
    /** Keeps connections open and passes nothing on. */
    hang() {
      hanging = true;
      sockets.forEach(socket => socket.unpipe());
    },
    async mend() {
      hanging = false;
      if (!proxy.listening) {
        await once(proxy.listen(ownPort, '127.0.0.1'), 'listening');
      }
    },
  };
}

/** Waits until so many connections are held up by the locks of `tx`, or by one that is. */
export async function untilHeldUp(tx, count: number) {
  const heldUp = `WITH RECURSIVE chain (pid) AS (
      SELECT pg_backend_pid()
      UNION SELECT waiter.pid FROM pg_locks waiter, chain
      WHERE NOT granted AND chain.pid = ANY (pg_blocking_pids(waiter.pid)))
    SELECT FROM chain OFFSET 1`;
  while ((await tx.query(heldUp)).rowCount < count) {
    await tx.query('SELECT pg_sleep(0.01)');
  }
}

/**
 * Starts `post`, holds it up after it has written its update and before it has written its points,
 * and runs `interrupt` just then. Gives the post's reply, or its error.
 */
export async function interruptPost(db, post: () => Promise<unknown>, interrupt: () => unknown) {
  const { outcome } = await inTransaction(db, async tx => {
    await tx.query('LOCK TABLE points_entries IN SHARE MODE');
    const posting = post().catch(error => error);
    await untilHeldUp(tx, 1);
    await interrupt();
    return { outcome: posting };
  });
  return outcome;
}
