import supertest from 'supertest';
import { checkAgainstContract } from './contract';

export interface Reply {
  status: number;
  body: any;
  headers: Record<string, string>;
  bytes: Buffer;
}

/** Returns the reply's body, and says what came instead if its status is another. */
export function bodyOf(reply: Reply, status = 200) {
  if (reply.status !== status) {
    throw new Error(`Expected ${status} but got ${reply.status}: ${reply.bytes}`);
  }
  return reply.body;
}

/** Speaks HTTP to a server, and holds every reply against its route's declaration. */
export function clientFor(url: string, accessToken?: string | (() => Promise<string>)) {
  /** A Buffer goes as a photo upload, a string as it is, and anything else as JSON. */
  async function send(method: string, path: string, body?, headers = {}): Promise<Reply> {
    const token = typeof accessToken === 'function' ? await accessToken() : accessToken;
    const request = supertest(url)[method.toLowerCase()](path).responseType('blob');
    if (token) {
      request.auth(token, { type: 'bearer' });
    }
    if (Buffer.isBuffer(body)) {
      request.attach('photo', body, 'photo.jpg');
    } else if (body !== undefined) {
      request.type('json').send(typeof body === 'string' ? body : JSON.stringify(body));
    }
    const response = await request.set(headers);
    const bytes = Buffer.isBuffer(response.body) ? response.body : Buffer.alloc(0);
    const reply = {
      status: response.status,
      headers: response.headers,
      bytes,
      body: response.type === 'application/json' ? JSON.parse(bytes.toString()) : undefined,
    };
    checkAgainstContract(`${method} ${path}`, reply);
    return reply;
  }
  return { send, get: async (path: string) => bodyOf(await send('GET', path)) };
}
