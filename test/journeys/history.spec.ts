import { DAY_MS, DAY_S, HOUR_MS } from '@tidyround/core';
import { bodyOf, expect, test } from '../support';
import { entries, noteField, openSpot, statusButton } from '../support/history';

test("a spot's page tells its story, and marks what came since the last look", async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob, cy] = await server.crowd(3);
  const { spot } = bodyOf(await bob.place(), 201);
  for (const [days, user, status] of [
    [6, cy, 'cleared'],
    [2, bob, 'unchanged'],
    [2, bob, 'unchanged'],
    [5, bob, 'has_trash'],
  ]) {
    await server.passTime(days * DAY_MS);
    await user.revisit(spot.id, status);
  }
  await cy.send('DELETE', '/me');
  await page.setViewportSize({ width: 390, height: 1400 });
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);

  const story = 'Cleared once · litter came back after 9 days · 5 visits by 2 people';
  await expect(phone.text(story)).toBeVisible();
  await expect(phone.text('Created 15 Jun')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Littered 6 days, Clear 9 days' })).toBeVisible();
  await expect(entries(phone, 'Cleared after 6 days')).toContainText('deleted user');
  await expect(entries(phone, 'No change')).toHaveCount(0);
  await phone.tap('No change on 2 visits, 23 Jun – 25 Jun');
  await expect(entries(phone, 'No change')).toHaveCount(2);
  await expect(phone.text(/^New$/)).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Save' }).click();
  await expect.poll(async () => (await ann.get('/saved')).spots.length).toBe(1);
  await phone.tap('Back');

  await server.passTime(2 * DAY_MS);
  await bob.revisit(spot.id, 'cleared');
  await bob.revisit(spot.id, 'has_trash', { text: 'From the valley', waited_s: DAY_S });
  await openSpot(phone);
  await expect(entries(phone, 'From the valley')).toContainText(
    'Seen 1 Jul, 12:00 · sent 2 Jul, 12:00',
  );
  await expect(phone.text(/^Cleared$/)).toBeVisible();
  await expect(phone.text(/^New$/)).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Saved' })).toBeChecked();
  await phone.expectAccessible();

  await phone.restart();
  await openSpot(phone);
  await expect(entries(phone, 'From the valley')).toBeVisible();
  await expect(phone.text(/^New$/)).toHaveCount(0);
});

test('an author edits for 24 hours, and is told what each deletion will do', async ({
  server,
  phone,
}) => {
  const ann = await server.signUp('ann');
  const { spot } = bodyOf(await ann.place(), 201);
  await server.passTime(25 * HOUR_MS);
  await ann.revisit(spot.id, 'cleared', { text: 'Two bgas' });
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);
  await expect(phone.button('Delete update')).toHaveCount(2);

  await phone.tap('Edit update');
  await noteField(phone).fill('Two bags');
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.airplaneMode(true);
  await phone.tap('Save changes');
  await expect(phone.text('No connection')).toBeVisible();
  await phone.airplaneMode(false);
  await phone.tap('Save changes');
  await expect(entries(phone, 'Two bags')).toContainText('edited');

  await entries(phone, 'Two bags').getByRole('button', { name: 'Delete update' }).click();
  await expect(phone.text('goes back to “Has trash”. You lose the 5 points')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text('Not cleared yet · 1 visit')).toBeVisible();

  await phone.tap('Delete update');
  await expect(phone.text('the spot is deleted too. You lose the 10 points')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.text('This spot is no longer here')).toBeVisible();
  await phone.tap('Go back');
  await expect(phone.text('No spots here yet')).toBeVisible();
  expect((await ann.get('/me')).profile.points_total).toBe(0);
});

test('a long history loads page by page, and a page of "No change" waits to be asked', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob] = await server.crowd(2);
  const { spot } = bodyOf(await bob.place(), 201);
  for (let visit = 1; visit <= 105; visit++) {
    await bob.revisit(spot.id, 'unchanged', { text: visit <= 55 ? `Visit ${visit}` : '' });
  }
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);
  await expect(phone.text('No change on 50+ visits')).toBeVisible();

  await phone.tap('Show more');
  await expect(phone.text('No change on 50 visits')).toBeVisible();
  await entries(phone, 'Visit 55').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(entries(phone, 'Trash first reported')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await entries(phone).count()).toBeLessThan(40);

  await server.passTime(HOUR_MS);
  await phone.tap('Add update');
  await statusButton(phone, 'Cleared').click();
  await phone.tap('Send update');
  await expect(entries(phone, 'Cleared after')).toBeInViewport();
});
