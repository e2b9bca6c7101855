import { randomBytes, randomUUID } from 'node:crypto';
import type { Route } from '../../src/routes/route';
import { bodyOf } from './client';
import type { TestServer } from './testServer';
import { smallJpeg } from './photos';
import { LONDON } from './users';

export interface Call {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: any;
}

export const nameOf = ({ method, path }: Route) => `${method.toUpperCase()} ${path}`;

/** An array in `query` becomes a repeated parameter. */
export function sendCall(caller, route: Route, { params, query = {}, body }: Call, headers?) {
  const encoded = value => encodeURIComponent(String(value).toWellFormed());
  const path = route.path.replace(/:(\w+)/g, (_, name) => encoded(params[name]));
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${encoded(value)}`),
  );
  return caller.send(route.method.toUpperCase(), `${path}?${pairs.join('&')}`, body, headers);
}

let placesTaken = 0;

/** The next point of a grid over London, well beyond the duplicate radius of every earlier one. */
export function emptyPlace() {
  const n = ++placesTaken;
  return { lat: LONDON.lat + Math.floor(n / 200) / 1000, lng: LONDON.lng - (n % 200) / 1000 };
}

const unusedName = () => `n${randomBytes(6).toString('hex')}`;

/**
 * A spot with a photo and a guild, both `author`'s, and for each route a well-formed call that
 * concerns them. A route that takes no input needs no entry.
 */
export async function setScene(server: TestServer) {
  const [author, guildMate, moderator] = await server.crowd(3);
  await server.makeModerator(moderator);
  const photo = await smallJpeg();
  const { photo_key } = bodyOf(await author.upload(photo), 201);
  const { spot } = bodyOf(await author.place(emptyPlace(), { photo_key }), 201);
  const { guild } = bodyOf(await author.send('POST', '/guilds', { name: 'Canal crew' }), 201);
  const invitation = { body: { code: guild.invite_code } };
  bodyOf(await guildMate.send('POST', '/guilds/join', invitation.body));

  const point = `${spot.lat},${spot.lng}`;
  const byId = { params: { id: spot.id } };
  const signIn = { body: { refresh_token: guildMate.tokens.refresh_token } };
  const target = { target_type: 'update', target_id: spot.id };
  const text = 'Cans in the hedge';
  const samples = (): Record<string, Call | Call[]> => ({
    'POST /auth/code': { body: { email: `${unusedName()}@example.org` } },
    'POST /auth/verify': { body: { email: author.email, code: '123456' } },
    'POST /auth/refresh': signIn,
    'POST /auth/sign-out': signIn,
    'GET /usernames/check': { query: { name: 'robin' } },
    'POST /me': { body: { username: unusedName(), is_adult_confirmed: true } },
    'PATCH /me': { body: { location_mode: 'device' } },
    'GET /regions/at': { query: { point } },
    'GET /spots': [{ near: point }, { region: spot.region_id }, { bbox: '-1,51,1,53' }].map(
      query => ({ query }),
    ),
    'POST /spots': { body: { id: randomUUID(), ...emptyPlace(), text, is_public_place: true } },
    'GET /spots/:id': byId,
    'GET /spots/:id/updates': byId,
    'POST /spots/:id/updates': { ...byId, body: { id: randomUUID(), status_reported: 'cleared' } },
    'GET /updates/:id': byId,
    'PATCH /updates/:id': { ...byId, body: { text } },
    'DELETE /updates/:id': byId,
    'GET /updates/:id/deletion': byId,
    'PUT /saved/:spotId': { params: { spotId: spot.id } },
    'DELETE /saved/:spotId': { params: { spotId: spot.id } },
    'POST /photos': { body: photo },
    'GET /photos/:key': { params: { key: photo_key } },
    'GET /stats': { query: { region: spot.region_id } },
    'POST /guilds': { body: { name: 'Park people' } },
    'POST /guilds/preview': invitation,
    'POST /guilds/join': invitation,
    'PATCH /guilds/mine': { body: { name: 'Towpath crew' } },
    'PUT /guilds/mine/owner': { body: { user_id: guildMate.id } },
    'DELETE /guilds/mine/members/:userId': { params: { userId: guildMate.id } },
    'POST /flags': { body: { ...target, reason: 'spam' } },
    'POST /moderation/actions': { body: { ...target, action: 'hide' } },
    'PUT /blocks/:userId': { params: { userId: guildMate.id } },
    'DELETE /blocks/:userId': { params: { userId: guildMate.id } },
  });
  return {
    author,
    moderator,
    callsTo: (route: Route): Call[] => [samples()[nameOf(route)] ?? {}].flat(),
  };
}
