import fc from 'fast-check';
import { routes } from '../src/routes';
import { bodyOf, outcomeOf, useServer } from './support';
import { awkwardJson, awkwardText, forgedCursor } from './support/awkwardValues';
import { nameOf, sendCall, setScene } from './support/sampleCalls';

const server = useServer();

/** No field takes any of these. */
const ALWAYS_WRONG = {
  params: ['nul \0 in the middle'],
  query: ['nul \0 in the middle', 'not a cursor', ['1', '1']],
  body: ['nul \0 in the middle', 'half a \ud83d surrogate', { nested: [{}] }, [[1]]],
};

const fieldsOf = route =>
  Object.keys(ALWAYS_WRONG).flatMap(part =>
    Object.keys(route[part]?.shape ?? {}).map(field => ({ part, field })),
  );

function valuesFor({ part, field }) {
  if (field === 'cursor') {
    return fc.sample(forgedCursor, { seed: 25, numRuns: 60 });
  }
  // An empty or dotted segment would make it another route's path.
  const texts = part === 'params' ? awkwardText.filter(text => /[^.]/.test(text)) : awkwardText;
  return fc.sample(part === 'body' ? awkwardJson : texts, { seed: 25, numRuns: 25 });
}

const withInput = routes.filter(route => fieldsOf(route).length > 0);

describe.each(withInput.map(route => [nameOf(route), route]))('%s', (name, route) => {
  /** Sends well-formed calls with one field at a time replaced. */
  async function forEachChange(values, check) {
    const { author, moderator, callsTo } = await setScene(server);
    const caller = /flags|moderation/.test(name) ? moderator : author;
    for (const variant of callsTo(route).keys()) {
      for (const { part, field } of fieldsOf(route)) {
        await server.endLimitWindows();
        for (const value of values({ part, field })) {
          const call = callsTo(route)[variant];
          const changed = { ...call, [part]: { ...call[part], [field]: value } };
          const { status, body } = await sendCall(caller, route, changed);
          check({ field, changed, status, message: body?.error?.message });
        }
      }
    }
  }

  test('refuses a malformed field by name', async () => {
    const missed = [];
    await forEachChange(
      ({ part }) => ALWAYS_WRONG[part],
      result =>
        (result.status === 400 && result.message.startsWith(result.field)) || missed.push(result),
    );
    expect(missed).toEqual([]);
  });

  test('fails on no extreme value', async () => {
    const failures = [];
    await forEachChange(valuesFor, result => result.status < 500 || failures.push(result));
    expect(failures).toEqual([]);
  });
});

test.each([
  ['cut-off JSON', '{"text": "Cans', {}, 'invalid_request'],
  ['a bare value', 'null', {}, 'invalid_request'],
  ['deep nesting', `${'['.repeat(15_000)}${']'.repeat(15_000)}`, {}, 'invalid_request'],
  ['no body', undefined, {}, 'invalid_request'],
  ['another type', 'a=1', { 'content-type': 'text/plain' }, 'invalid_request'],
  ['a false encoding', '{}', { 'content-encoding': 'gzip' }, 'invalid_request'],
  [
    'a cut-off form',
    '--x\r\n',
    { 'content-type': 'multipart/form-data; boundary=x' },
    'invalid_request',
  ],
  ['over 32 KB', JSON.stringify({ text: 'x'.repeat(32 * 1024) }), {}, 'too_large'],
])('every route with a body refuses %s', async (_kind, body, headers, code) => {
  const { moderator, callsTo } = await setScene(server);
  for (const route of routes.filter(each => each.body ?? each.form)) {
    const reply = await sendCall(moderator, route, { ...callsTo(route)[0], body }, headers);
    expect([route.path, outcomeOf(reply)]).toEqual([
      route.path,
      route.form ? 'invalid_request' : code,
    ]);
  }
});

test('an unknown or undecodable path gets an error in the usual form', async () => {
  expect(bodyOf(await server.nobody.send('GET', '/nowhere'), 404).error.code).toBe('not_found');
  expect(bodyOf(await server.nobody.send('GET', '/spots/%E0%A4'), 400).error.message).toMatch(
    /^path/,
  );
});
