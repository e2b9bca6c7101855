import { COMMUNITY_RULES } from '@tidyround/core';
import { useServer } from './support';

const server = useServer();

const read = async path => String((await server.nobody.send('GET', path)).bytes);

test.each(['/rules', '/privacy', '/delete-account'])(
  '%s is a web page for anyone, and says how to reach the operator',
  async path => {
    const { status, headers, bytes } = await server.nobody.send('GET', path);
    expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
    expect(String(bytes)).toContain('href="mailto:help@example.org"');
  },
);

test('the rules page holds the rules that the app shows', async () => {
  const page = await read('/rules');
  COMMUNITY_RULES.forEach(({ text }) => expect(page).toContain(text));
});

test('the contact address stays text', async () => {
  server.restart({ settings: { ...server.context.settings, contactEmail: '"a&b"@example.org' } });
  expect(await read('/privacy')).toContain('href="mailto:&quot;a&amp;b&quot;@example.org"');
});
