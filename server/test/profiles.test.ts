import { bodyOf, tally, times, useServer } from './support';

const server = useServer();

const choose = (person, username, is_adult_confirmed = true) =>
  person.send('POST', '/me', { username, is_adult_confirmed });

test('a newcomer checks a username, takes it, and may repeat the request', async () => {
  const newcomer = await server.newcomer();
  expect(bodyOf(await newcomer.send('GET', '/me'), 403).error.code).toBe('profile_required');
  expect(await newcomer.get('/usernames/check?name=Iris_9')).toEqual({ available: true });

  const { profile } = bodyOf(await choose(newcomer, ' Iris_9 '), 201);
  expect(profile).toMatchObject({ username: 'Iris_9', role: 'user', points_total: 0 });
  expect(await newcomer.get('/usernames/check?name=iRIS_9')).toEqual({ available: false });
  expect((await choose(newcomer, 'Iris_9')).body).toEqual({ profile });
  expect(bodyOf(await choose(newcomer, 'second'), 409).error.code).toBe('profile_exists');
});

test('of those who take one username at once, in any case, one gets it', async () => {
  const rivals = await times(6, () => server.newcomer());
  const replies = await times(6, n => choose(rivals[n], n % 2 ? 'robin' : 'ROBIN'));
  expect(tally(replies)).toEqual({ 201: 1, username_taken: 5 });
  expect(replies.find(({ status }) => status === 409).body.error.message).toBe('Username taken');
});

test.each([
  ['ab', true, 'username: Use at least 3 characters'],
  ['a'.repeat(21), true, 'username: Use at most 20 characters'],
  ['ann lee', true, 'username: Use only the letters A to Z, digits and underscores'],
  ['young', false, 'is_adult_confirmed: Tidyround is for adults aged 18 and over'],
])('the profile %j, adult %s, is refused by name', async (username, adult, message) => {
  const reply = await choose(await server.newcomer(), username, adult);
  expect(bodyOf(reply, 400).error).toEqual({ code: 'invalid_request', message });
});

test('settings change one at a time, and nothing else about a profile can be set', async () => {
  const ann = await server.signUp('ann');
  const { region } = await ann.get('/regions/at?point=51.5,-0.12');
  const change = changes => ann.send('PATCH', '/me', changes);

  await change({ region_id: region.id });
  await change({ location_mode: 'device', role: 'moderator', username: 'boss' });
  expect(bodyOf(await change({ region_id: 'atlantis' }), 400).error.message).toMatch(/^region_id/);
  expect((await ann.get('/me')).profile).toEqual({
    ...ann.profile,
    region_id: region.id,
    location_mode: 'device',
  });
  expect((await change({ region_id: null })).body.profile.region_id).toBeNull();
});
