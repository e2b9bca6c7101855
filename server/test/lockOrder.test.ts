import { inTransaction } from '../src/db/pool';
import { bodyOf, outcomeOf, type Reply, useServer } from './support';
import { act, flag, signUpModerator, theSpot, theUpdate } from './support/flagging';
import { findSpot, foundGuild, leave } from './support/guilds';
import { untilHeldUp } from './support/interruptions';

const server = useServer();
beforeEach(() => server.reset());

/** Starts each call once the one before waits for a lock, then lets go of `heldRows`. */
async function queueBehind(heldRows: string, ...calls: (() => Promise<Reply>)[]) {
  const replies = [];
  await inTransaction(server.db, async tx => {
    await tx.query(`SELECT FROM ${heldRows} FOR UPDATE`);
    for (const call of calls) {
      await untilHeldUp(tx, replies.push(call()));
    }
  });
  return (await Promise.all(replies)).map(outcomeOf);
}

describe('deleting an account', () => {
  let leaver, bob, mod, spotId;
  const deleteAccount = () => leaver.send('DELETE', '/me');

  // The guild ends with the leaver's account, and holds the points of Bob's spot.
  beforeEach(async () => {
    [leaver, bob] = await server.crowd(2);
    mod = await signUpModerator(server);
    await foundGuild(leaver, 'Gatekeepers', bob);
    spotId = await findSpot(bob);
    await leave(bob);
  });

  test('while a spot that it flagged is hidden', async () => {
    bodyOf(await flag(leaver, theSpot(spotId)), 201);
    const hide = () => act(mod, 'hide', theSpot(spotId));
    expect(await queueBehind('guild_months', deleteAccount, hide)).toEqual([204, 204]);
  });

  test.each([
    ['saved', () => leaver.send('PUT', `/saved/${spotId}`)],
    ['flagged', () => flag(leaver, theUpdate(spotId))],
    ['reviewed', () => act(leaver, 'dismiss', theSpot(spotId))],
  ])('while a report that it %s is deleted', async (_, touch) => {
    await server.makeModerator(leaver);
    await touch();
    const deleteSpot = () => bob.send('DELETE', `/updates/${spotId}`);
    expect(await queueBehind('guild_months', deleteAccount, deleteSpot)).toEqual([204, 204]);
  });

  test('while its owner signs in on another phone', async () => {
    const { email } = leaver;
    await server.nobody.send('POST', '/auth/code', { email });
    const signIn = () =>
      server.nobody.send('POST', '/auth/verify', { email, code: server.codeSentTo(email) });
    expect(await queueBehind('accounts', signIn, deleteAccount)).toEqual([200, 204]);
  });
});
