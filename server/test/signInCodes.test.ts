import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { MINUTE_MS } from '@tidyround/core';
import { smsGateway } from '../src/messaging/sms';
import { bodyOf, tally, times, useServer } from './support';
import { wholeDatabase } from './support/database';

const server = useServer();
const email = 'ann@example.org';

beforeEach(async () => {
  server.restart();
  await server.endLimitWindows();
});

const ask = (body = { email }, headers?) => server.nobody.send('POST', '/auth/code', body, headers);
const verify = (code, who = { email }) =>
  server.nobody.send('POST', '/auth/verify', { ...who, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function mailedCode(typed = email) {
  bodyOf(await ask({ email: typed }), 204);
  return server.codeSentTo(typed.trim().toLowerCase());
}

test('a mailed code signs in once, and the mail says what it is for', async () => {
  const code = await mailedCode();
  const { subject, text, html } = server.mail.mails.at(-1);
  expect(subject).toBe(`${code} is your Tidyround code`);
  expect(text).toContain(code);
  expect(text).toContain('10 minutes');
  expect(html).toContain(code);

  expect(tally(await times(6, () => verify(code)))).toEqual({ 200: 1, code_expired: 5 });
});

test('an address is one account however it is typed, and a pasted code works', async () => {
  const code = await mailedCode(' Bea@Example.org ');
  const pasted = `${code.slice(0, 3)} ${code.slice(3)}`;
  const first = bodyOf(await verify(pasted, { email: 'BEA@example.org' }));
  expect(first.profile).toBeNull();
  const created = await server
    .withToken(first.access_token)
    .send('POST', '/me', { username: 'bea', is_adult_confirmed: true });

  const again = await verify(await mailedCode('bea@example.org'), { email: 'bea@example.org' });
  expect(again.body.profile).toEqual(created.body.profile);
});

test('four wrong codes leave the code live, and a malformed one spends no attempt', async () => {
  const code = await mailedCode();
  await times(4, () => verify(otherThan(code)));
  expect((await verify('12345')).body.error.message).toBe('code: Enter the 6-digit code');
  expect((await verify(code)).status).toBe(200);
});

test('the fifth wrong code ends it, however many come at once, and a new one works', async () => {
  const code = await mailedCode();
  const guesses = await times(20, () => verify(otherThan(code)));
  expect(tally(guesses)).toEqual({ wrong_code: 5, code_expired: 15 });
  expect(guesses.find(({ body }) => body.attempts_left === 0).body.error.message).toMatch(/new/);
  expect((await verify(code)).body.error.code).toBe('code_expired');
  expect((await verify(await mailedCode())).status).toBe(200);
});

test('a code lasts ten minutes, for its own address, until a newer one is sent', async () => {
  const older = await mailedCode();
  const newer = await mailedCode();
  expect((await verify(older)).status).toBe(401);
  expect((await verify(newer, { email: 'cal@example.org' })).status).toBe(401);
  server.clock.advance(10 * MINUTE_MS - 1);
  expect((await verify(newer)).status).toBe(200);

  const late = await mailedCode();
  server.clock.advance(10 * MINUTE_MS);
  expect((await verify(late)).body.error.code).toBe('code_expired');
});

test('codes and tokens are stored hashed, and addresses and positions are never logged', async () => {
  const unused = await mailedCode('passer.by@example.org');
  const tokens = bodyOf(await verify(await mailedCode()));
  await server.withToken(tokens.access_token).send('GET', '/regions/at?point=51.4321,-0.1234');

  const stored = await wholeDatabase(server.db);
  expect(stored).toContain(email);
  expect(stored).not.toMatch(new RegExp(`passer\\.by|"${unused}"|${tokens.refresh_token}`));
  expect(server.logLines.join()).toContain('/regions/at');
  expect(server.logLines.join()).not.toMatch(/example\.org|51\.4321|127\.0\.0\.1|Bearer/);
});

describe('limits', () => {
  test('an address gets 5 codes in 15 minutes and 20 in a day', async () => {
    const burst = await times(8, () => ask());
    expect(tally(burst)).toEqual({ 204: 5, too_many_requests: 3 });
    const refused = burst.find(({ status }) => status === 429);
    expect(refused.body.error.message).toBe('Too many codes requested. Try again in 15 minutes.');
    expect(Number(refused.headers['retry-after'])).toBeLessThanOrEqual(900);

    for (let quarter = 1; quarter < 4; quarter++) {
      await server.endLimitWindows('codesPerAddress:');
      expect(tally(await times(5, () => ask()))).toEqual({ 204: 5 });
    }
    await server.endLimitWindows('codesPerAddress:');
    expect((await ask()).body.error.message).toMatch(/in 24 hours/);
  });

  test('an IP address gets 100 codes an hour, and only a trusted proxy can name it', async () => {
    const askAs = n => ask({ email: `p${n}@example.org` }, { 'x-forwarded-for': `192.0.2.${n}` });
    expect(tally(await times(102, askAs))).toEqual({ 204: 100, too_many_requests: 2 });

    server.restart({ settings: { ...server.context.settings, trustProxy: 1 } });
    expect((await askAs(1)).status).toBe(204);
  });
});

describe('SMS', () => {
  const phone = '+44 (0)7700 900-123';

  test('without a gateway, numbers are refused and not offered', async () => {
    expect(await server.nobody.get('/config')).toEqual({
      sms_enabled: false,
      contact_email: 'help@example.org',
    });
    expect(bodyOf(await ask({ phone }), 400).error.message).toMatch(/cannot send SMS/);
  });

  test('the gateway is sent the code, and its refusal becomes a 503', async () => {
    const received = [];
    const gateway = createServer(async (request, response) => {
      received.push(await json(request));
      response.writeHead(received.length === 1 ? 200 : 402).end();
    }).unref();
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    server.restart({ sms: smsGateway(`http://127.0.0.1:${gateway.address().port}`) });

    expect((await server.nobody.get('/config')).sms_enabled).toBe(true);
    bodyOf(await ask({ phone }), 204);
    expect(bodyOf(await ask({ phone }), 503).error.code).toBe('delivery_failed');

    const [{ to, text }] = received;
    expect(to).toBe('+447700900123');
    expect((await verify(text.match(/\d{6}/)[0], { phone: '00447700900123' })).status).toBe(200);
    gateway.close();
  });
});
