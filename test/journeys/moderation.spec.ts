import {
  flag,
  flagByAll,
  signUpModerator,
  theSpot,
  theUpdate,
  theUser,
} from '../../server/test/support/flagging';
import { bodyOf, expect, type Phone, test } from '../support';
import { entries, openSpot, statusButton, withPhoto } from '../support/history';

const NOTE = 'The man at number 12 dumps this';

const choose = (phone: Phone, name: string) => phone.page.getByRole('radio', { name }).click();

/** Ann's spot, which Bob has marked as cleared with a note and a photo. */
async function bobsUpdate(server) {
  const [ann, bob] = await Promise.all([server.signUp('ann'), server.signUp('bob')]);
  const { spot } = bodyOf(await ann.place(), 201);
  const more = { text: NOTE, ...(await withPhoto(bob, 'cleared')) };
  return { ann, bob, ...bodyOf(await bob.revisit(spot.id, 'cleared', more), 201) };
}

async function moderatorsPhone({ server, newPhone }) {
  const phone = await newPhone({ as: await signUpModerator(server), mode: 'manual' });
  await phone.openTab('Profile');
  await phone.tap('Moderation');
  return phone;
}

test('Acceptance 11: three flags hide an update from others and put it in the moderator queue', async ({
  server,
  phone,
  newPhone,
}) => {
  const { ann, update } = await bobsUpdate(server);
  await flagByAll(await server.crowd(2), theUpdate(update.id), { reason: 'private_info' });
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);

  await phone.tap('Flag update');
  await phone.tap('Send flag');
  await expect(phone.text('Choose a reason')).toBeVisible();
  await choose(phone, 'Other');
  await phone.tap('Send flag');
  await expect(phone.text('Say what is wrong')).toBeVisible();
  await phone.page.getByRole('textbox', { name: 'What is wrong?' }).fill('It names my neighbour');
  await phone.expectAccessible();

  await test.step('neither lost signal nor closing the sheet loses the text', async () => {
    await phone.airplaneMode(true);
    await phone.tap('Send flag');
    await expect(phone.page.getByRole('dialog')).toContainText('No connection');
    await phone.tap('Close');
    await phone.airplaneMode(false);
    await phone.tap('Flag update');
    await phone.tap('Send flag');
  });
  await expect(phone.text('Flag sent')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(entries(phone)).toHaveText([/Bottles behind/]);

  const moderator = await moderatorsPhone({ server, newPhone });
  for (const words of ['3 flags', 'Private info × 2', 'It names my neighbour', NOTE, /^Hidden$/]) {
    await expect(moderator.text(words)).toBeVisible();
  }
  await expect(moderator.page.getByLabel('The flagged photo').locator('img')).toBeAttached();
  await moderator.expectAccessible();

  await moderator.tap('Hide');
  await expect(moderator.text('No open flags')).toBeVisible();
  await choose(moderator, 'Recent');
  await expect(moderator.button('Restore')).toBeVisible();
  await moderator.expectAccessible();
  await moderator.tap('Restore');
  await expect(moderator.button('Restore')).toHaveCount(0);
  expect((await ann.get(`/updates/${update.id}`)).update.text).toBe(NOTE);

  await test.step('a hidden spot offers no update, which the server would refuse', async () => {
    await flagByAll(
      await Promise.all(['cyd', 'dee', 'eve'].map(server.signUp)),
      theSpot(update.spot_id),
    );
    await choose(moderator, 'Open flags');
    await moderator.tap(/Spot by ann$/);
    await expect(moderator.text('This spot is hidden')).toBeVisible();
    await expect(moderator.button('Add update')).toHaveCount(0);
  });
});

test("blocking folds a person's text and photos away, also offline, until they are unblocked", async ({
  server,
  phone,
}) => {
  const { ann } = await bobsUpdate(server);
  const folded = entries(phone, 'You blocked this person');
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);
  await expect(entries(phone, NOTE).locator('img')).toHaveCount(1);

  await phone.tap('bob: flag or block');
  await phone.tap('Block bob');
  await expect(folded).toContainText('Cleared');
  await expect(phone.text(NOTE)).toHaveCount(0);
  await expect(phone.page.locator('img')).toHaveCount(0);

  await phone.airplaneMode(true);
  await phone.restart();
  await phone.openTab('Profile');
  await expect(phone.button('Settings')).toBeVisible();
  await expect(phone.button('Moderation')).toHaveCount(0);
  await phone.tap('Settings');
  await phone.tap('Blocked users');
  await expect(phone.button('Unblock bob')).toBeVisible();
  await phone.expectAccessible();

  await phone.airplaneMode(false);
  await phone.tap('Unblock bob');
  await expect(phone.text('Nobody is blocked')).toBeVisible();
  await phone.restart();
  await openSpot(phone);
  await expect(entries(phone, NOTE)).toBeVisible();
});

test('a suspended user reads on, learns why posting is off, and keeps a queued update as a draft', async ({
  server,
  phone,
  newPhone,
}) => {
  const { ann, bob, spot } = await bobsUpdate(server);
  await flag(ann, theUser(bob.id), { reason: 'harassment' });
  await phone.open({ as: bob, mode: 'manual' });
  await openSpot(phone);
  await expect(entries(phone)).toHaveCount(2);
  await phone.airplaneMode(true);
  await phone.tap('Add update');
  await statusButton(phone, 'Has trash').click();
  await phone.tap('Send update');
  await expect(entries(phone, 'waiting to send')).toBeVisible();

  const moderator = await moderatorsPhone({ server, newPhone });
  await moderator.tap('Suspend user');
  await moderator.tap('Suspend');
  await expect(moderator.text('No open flags')).toBeVisible();

  await phone.airplaneMode(false);
  await expect(entries(phone, 'Your account is suspended')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Posting is off')).toBeVisible();
  await expect(phone.text('write to help@example.org')).toBeVisible();
  await phone.expectAccessible();
  await phone.openTab('Guild');
  await expect(phone.text('Tidy up together')).toBeVisible();
  await expect(phone.button('Create a guild')).toHaveCount(0);
  await phone.openTab('Home');

  await choose(moderator, 'Recent');
  await moderator.tap('Unsuspend');
  await expect(moderator.button('Unsuspend')).toHaveCount(0);
  await openSpot(phone);
  await entries(phone)
    .getByRole('button', { name: /^Retry/ })
    .click();
  await expect.poll(async () => (await ann.get(`/spots/${spot.id}`)).spot.update_count).toBe(3);
  await phone.tap('Back');
  await expect(phone.button('New spot')).toBeVisible();
  await expect(phone.text('Posting is off')).toHaveCount(0);
});
