import { spendLimit } from '../src/services/limits';
import { tally, times, useServer } from './support';
import { foundGuild, join } from './support/guilds';

const server = useServer();

test('a burst of tries with the right invite code uses up none of the ten wrong ones', async () => {
  const [ann, bob] = await server.crowd(2);
  const { invite_code: code } = await foundGuild(ann, 'Gatekeepers');
  await times(40, () => bob.send('POST', '/guilds/preview', { code }));
  expect(tally(await times(12, () => join(bob, 'ZZZZZZZZ')))).toEqual({
    unknown_code: 10,
    too_many_requests: 2,
  });
});

test('a use given back after its window has ended adds nothing to the next one', async () => {
  const cal = await server.signUp('cal');
  const refund = await spendLimit(server.context, 'unknownInviteCodes', cal.id);
  await server.endLimitWindows();
  await refund();
  expect(tally(await times(11, () => join(cal, 'ZZZZZZZZ')))).toEqual({
    unknown_code: 10,
    too_many_requests: 1,
  });
});
