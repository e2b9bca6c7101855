import { formatInviteCode, inviteLink } from '@tidyround/core';
import { findSpot, foundGuild, guildOf, join, leave } from '../../server/test/support/guilds';
import { expect, type Phone, test } from '../support';
import { statusButton } from '../support/history';

const field = (phone: Phone, name: string) => phone.page.getByRole('textbox', { name });
const show = (phone: Phone, name: string) => phone.page.getByRole('radio', { name }).click();

async function openGuildTab(phone: Phone) {
  await phone.openTab('Saved');
  await phone.openTab('Guild');
}

async function enterCode(phone: Phone, text: string) {
  await phone.openTab('Guild');
  await phone.tap('Join with a code');
  await field(phone, 'Invite code').fill(text);
}

test('Acceptance 9: the code of a guild of seven gives "Guild is full"', async ({
  phone,
  server,
}) => {
  const [owner, eighth, ...six] = await server.crowd(8);
  const { invite_code } = await foundGuild(owner, 'Full House', ...six);
  await phone.open({ as: eighth, mode: 'manual' });
  await enterCode(phone, invite_code);
  await expect(phone.text('Guild is full')).toBeVisible();
  await expect(phone.text('7 members')).toBeVisible();
  await phone.expectAccessible();

  await test.step('also when the last seat goes after the preview', async () => {
    await leave(six[0]);
    await phone.tap('Check code');
    await expect(phone.text('6 members, 1 free seat')).toBeVisible();
    await join(six[0], invite_code);
    await phone.tap('Join guild');
    await expect(phone.text('Guild is full')).toBeVisible();
  });
  expect((await guildOf(owner)).members).toHaveLength(7);
  expect(await guildOf(eighth)).toBeNull();
});

test('a guild is created, joined and earned for, loses a member and passes on', async ({
  phone: anns,
  newPhone,
  server,
}) => {
  const [ann, bob, cat] = await Promise.all(['ann', 'bob', 'cat'].map(server.signUp));
  await findSpot(bob);
  await anns.open({ as: ann, mode: 'manual' });
  const bobs = await newPhone({ as: bob, mode: 'manual' });

  const invitation = await test.step('ann creates it and sends an invitation', async () => {
    await anns.openTab('Guild');
    await expect(anns.text('Tidy up together')).toBeVisible();
    await anns.expectAccessible();
    await anns.tap('Create a guild');
    await field(anns, 'Guild name').fill('CC');
    await anns.tap('Create guild');
    await expect(anns.text('Write at least 3 characters')).toBeVisible();
    await anns.expectAccessible();
    await field(anns, 'Guild name').fill(' Canal Crew ');
    await anns.tap('Create guild');
    await expect(anns.text('6 free seats')).toBeVisible();
    await anns.tap('Send invitation');
    return (await anns.sharedMessages())[0];
  });
  const { invite_code } = await guildOf(ann);
  expect(invitation).toContain(`tidyround://join/${invite_code}`);
  await findSpot(ann, { text: 'Cans along the towpath' });

  await test.step('bob pastes it, joins, and clears the spot that ann found', async () => {
    await enterCode(bobs, invitation);
    await expect(field(bobs, 'Invite code')).toHaveValue(formatInviteCode(invite_code));
    await expect(bobs.text('1 member, 6 free seats')).toBeVisible();
    await bobs.tap('Join guild');
    await expect(bobs.text('2 of 7 seats')).toBeVisible();
    await expect(bobs.text('Invite code')).toHaveCount(0);

    await show(bobs, 'Activity');
    await bobs.tap('New spot, Cans along the towpath');
    await bobs.tap('Add update');
    await statusButton(bobs, 'Cleared').click();
    await bobs.tap('Send update');
    await expect(bobs.button('Add update')).toBeVisible();
    await bobs.tap('Back');
    await expect(bobs.button('Cleared, Cans along the towpath')).toBeVisible();
    await bobs.expectAccessible();
    await show(bobs, 'Overview');
    await expect(bobs.button('bob, You, 15 this month, 5 points for guild')).toBeVisible();
  });

  await test.step('ann removes bob, whose points stay and whose code is dead', async () => {
    await openGuildTab(anns);
    await expect(anns.text('1st place')).toBeVisible();
    await expect(anns.text('1Clear-ups')).toBeVisible();
    await anns.expectAccessible();
    await anns.tap(/^bob,/);
    await anns.tap('Remove member');
    await anns.tap('Remove');
    await expect(anns.text('Former members5')).toBeVisible();
    await expect(anns.text('Guild total15')).toBeVisible();

    await openGuildTab(bobs);
    await expect(bobs.text('You are no longer in Canal Crew')).toBeVisible();
    await bobs.tap('Dismiss');
    await expect(bobs.text('You are no longer in Canal Crew')).toHaveCount(0);
    await bobs.openLink(inviteLink(invite_code));
    await expect(bobs.text('No guild has this code')).toBeVisible();
  });

  await test.step('ann leaves, and cat, who has only just joined, inherits and ends it', async () => {
    await join(cat, (await guildOf(ann)).invite_code);
    await anns.tap('Leave guild');
    await expect(anns.text('cat will become the owner')).toBeVisible();
    await anns.tap('Leave');
    await expect(anns.button('Create a guild')).toBeVisible();

    const cats = await newPhone({ as: cat, mode: 'manual' });
    await cats.openTab('Guild');
    await expect(cats.text(formatInviteCode((await guildOf(cat)).invite_code))).toBeVisible();
    await cats.tap('Leave guild');
    await expect(cats.text('the guild will end')).toBeVisible();
    await cats.tap('Leave');
    await expect(cats.button('Create a guild')).toBeVisible();
  });
});

test('an invitation link waits through the age gate, a restart and signing up', async ({
  phone,
  server,
}) => {
  const { invite_code } = await foundGuild(await server.signUp('ann'), 'Canal Crew');
  await phone.open({ link: inviteLink(invite_code) });
  await phone.tap('I am 18 or older');
  await expect(field(phone, 'Email address')).toBeVisible();
  await phone.expectAccessible();
  await phone.restart();

  await field(phone, 'Email address').fill('bob@example.org');
  await phone.tap('Send code');
  await expect(field(phone, '6-digit code')).toBeVisible();
  await field(phone, '6-digit code').fill(server.codeSentTo('bob@example.org'));
  await phone.tap('Sign in');
  await field(phone, 'Username').fill('bob');
  await phone.tap('Continue');
  await phone.tap('Use map and location');

  await expect(phone.text('Canal Crew')).toBeVisible();
  await phone.tap('Join guild');
  await expect(phone.text('2 of 7 seats')).toBeVisible();

  await phone.restart();
  await phone.openTab('Saved');
  await phone.openLink(inviteLink(invite_code));
  await expect(phone.text('You are already in Canal Crew')).toBeVisible();
  await phone.tap('Open my guild');
  await expect(phone.text('2 of 7 seats')).toBeVisible();
});

test('a short code, no connection and too many tries each have their own message', async ({
  phone,
  server,
}) => {
  const bob = await server.signUp('bob');
  await phone.open({ as: bob, mode: 'manual' });
  await enterCode(phone, 'abcd 234');
  await phone.tap('Check code');
  await expect(phone.text('An invite code has 8 letters and digits')).toBeVisible();

  await phone.airplaneMode(true);
  await field(phone, 'Invite code').fill('abcd 2345');
  await expect(phone.text('No connection. Try again')).toBeVisible();

  for (let tries = 0; tries < 10; tries++) await join(bob, 'AAAAAAAA');
  await phone.airplaneMode(false);
  await expect(phone.text('Too many wrong invite codes')).toBeVisible();
});

test('the owner regenerates the code, renames the guild and hands it over', async ({
  phone,
  server,
}) => {
  const [ann, bob] = await Promise.all(['ann', 'bob'].map(server.signUp));
  const first = await foundGuild(ann, 'Canal Crew', bob);
  await phone.open({ as: ann, mode: 'manual' });
  await phone.openTab('Guild');
  await phone.tap('Regenerate code');
  await phone.tap('Regenerate');
  await expect(phone.text(formatInviteCode(first.invite_code))).toHaveCount(0);
  await expect(phone.text(formatInviteCode((await guildOf(ann)).invite_code))).toBeVisible();

  await phone.tap('Guild settings');
  await field(phone, 'Guild name').fill('Towpath Team');
  await phone.expectAccessible();
  await phone.airplaneMode(true);
  await phone.tap('Save name');
  await expect(phone.text('No connection. Try again')).toBeVisible();
  await phone.airplaneMode(false);
  expect((await guildOf(ann)).name).toBe('Canal Crew');
  await phone.tap('Save name');
  await expect(phone.page.getByRole('heading', { name: 'Towpath Team' })).toBeVisible();

  await phone.tap('Guild settings');
  await phone.tap('Hand over to bob');
  await phone.tap('Hand over');
  await expect(phone.button(/^bob, Owner/)).toBeVisible();
  await expect(phone.button('Regenerate code')).toHaveCount(0);
  await expect(phone.button('Guild settings')).toHaveCount(0);
});

test('blocking a member from the roster folds their words in the activity', async ({
  phone,
  server,
}) => {
  const [ann, bob] = await Promise.all(['ann', 'bob'].map(server.signUp));
  await foundGuild(ann, 'Canal Crew', bob);
  await findSpot(ann, { text: 'Words that bob would rather not read' });
  await phone.open({ as: bob, mode: 'manual' });
  await phone.openTab('Guild');
  await phone.tap(/^ann, Owner/);
  await expect(phone.text('Earned for this guild10')).toBeVisible();
  await expect(phone.button('Remove member')).toHaveCount(0);
  await expect(phone.page.getByRole('tab').or(phone.button('Leave guild'))).toHaveCount(0);
  await phone.expectAccessible();
  await phone.tap('Flag or block');
  await phone.tap('Block ann');

  await show(phone, 'Activity');
  await expect(phone.button('New spot, You blocked this person.')).toBeVisible();
});
