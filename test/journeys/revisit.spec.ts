import { DAY_MS, HOUR_MS, movedBy } from '@tidyround/core';
import { bodyOf, expect, LONDON, test } from '../support';
import { entries, noteField, openSpot, statusButton } from '../support/history';

async function annAndBobsSpot(server) {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  const { spot } = bodyOf(await bob.place(), 201);
  return { ann, bob, spotId: spot.id, detail: () => bob.get(`/spots/${spot.id}`) };
}

test('Acceptance 6: a "cleared" update turns the pin green, sets cleared_at and scores 5', async ({
  server,
  phone,
}) => {
  const { ann, detail } = await annAndBobsSpot(server);
  await server.passTime(6 * DAY_MS);
  await phone.open({ as: ann });
  await phone.tap(/^Has trash spot/);

  await phone.tap('Add update');
  await expect(phone.text('Earns 5 points')).toBeVisible();
  await statusButton(phone, 'Cleared').click();
  await phone.expectAccessible();
  await phone.tap('Send update');

  await expect(entries(phone, 'Cleared after 6 days')).toContainText('5 points');
  await phone.tap('Back');
  await expect(phone.button(/^Cleared spot/).locator('[fill="#1B7A3A"]')).toBeVisible();
  const { spot, updates } = await detail();
  expect(spot).toMatchObject({ status: 'cleared', cleared_at: updates[0].observed_at });
  expect((await ann.get('/me')).profile.points_total).toBe(5);
});

test('Acceptance 7: a second revisit after 2 hours is saved with 0 points', async ({
  server,
  phone,
}) => {
  const { ann, spotId, detail } = await annAndBobsSpot(server);
  await ann.revisit(spotId, 'has_trash');
  await server.passTime(2 * HOUR_MS);
  await phone.open({ as: ann, mode: 'manual' });

  await phone.tap(/^Update/);
  await expect(phone.text(/No points until 16 Jun, 12:00.*still welcome/)).toBeVisible();
  await statusButton(phone, 'No change').click();
  await phone.tap('Send update');

  await expect(entries(phone, 'No change')).toContainText('0 points');
  expect((await detail()).updates.map(update => update.points_awarded)).toEqual([0, 5, 10]);
  expect(await phone.locationPrompts()).toBe(0);
});

test('litter found at a cleared spot turns it red, with a warning from 300 m that never blocks', async ({
  server,
  phone,
}) => {
  const { ann, bob, spotId, detail } = await annAndBobsSpot(server);
  await bob.revisit(spotId, 'cleared');
  await server.passTime(9 * DAY_MS);
  await phone.open({ as: ann, at: movedBy(LONDON, { north: 20 }) });
  await phone.tap(/^Cleared spot/);
  await phone.tap('Add update');
  await statusButton(phone, 'Has trash').click();
  await expect(phone.text('Earns 5 points')).toBeVisible();
  await expect(phone.text('from this spot')).toHaveCount(0);

  await phone.moveTo(movedBy(LONDON, { north: 300 }));
  await phone.tap('Send update');
  await expect(phone.text('You are 300 m from this spot')).toBeVisible();
  await expect(entries(phone, 'Litter is back')).toContainText('5 points');
  await expect(phone.text('Cleared once · litter came back after 9 days')).toBeVisible();
  expect((await detail()).spot).toMatchObject({ status: 'has_trash', cleared_at: null });

  await phone.tap('Add update');
  await expect(phone.text('You can still send your update.')).toBeVisible();
  await expect(phone.button('Send update')).toBeEnabled();
});

test('a note outlasts Back, a killed app and its own mistakes, and then posts once', async ({
  server,
  phone,
}) => {
  const { ann, detail } = await annAndBobsSpot(server);
  const note = 'Два мешка 🧹 <b>by the gate</b>';
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);
  await phone.tap('Add update');
  await noteField(phone).fill('🧹'.repeat(501));
  await phone.tap('Send update');
  await expect(phone.text('Choose how it looks now')).toBeVisible();
  await expect(phone.text('Write at most 500 characters')).toBeVisible();

  await noteField(phone).fill(note);
  await phone.tap('Back');
  await phone.tap('Add update');
  await expect(noteField(phone)).toHaveValue(note);
  await statusButton(phone, 'Cleared').click();
  await phone.restart();
  await openSpot(phone);
  await phone.tap('Add update');
  await expect(noteField(phone)).toHaveValue(note);
  await expect(statusButton(phone, 'Cleared')).toBeChecked();

  await phone.button('Send update').evaluate((send: HTMLElement) => [send.click(), send.click()]);
  await expect(entries(phone, note)).toContainText('5 points');
  expect((await detail()).spot.update_count).toBe(2);

  await phone.tap('Add update');
  await expect(noteField(phone)).toHaveValue('');
  await expect(statusButton(phone, 'Cleared')).not.toBeChecked();
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.button('New spot')).toBeVisible();
});

test('without signal an update waits in its place, where it can be discarded', async ({
  server,
  phone,
}) => {
  const { ann, detail } = await annAndBobsSpot(server);
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);
  await expect(entries(phone)).toHaveCount(1);
  await phone.airplaneMode(true);
  for (const status of ['Cleared', 'No change'] as const) {
    await phone.tap('Add update');
    await statusButton(phone, status).click();
    await phone.tap('Send update');
    await expect(entries(phone, status)).toContainText('waiting to send');
  }
  await expect(phone.text('Your report is safe on this phone')).toBeVisible();
  await phone.expectAccessible();

  await entries(phone, 'Cleared').getByRole('button', { name: 'Discard update' }).click();
  await phone.tap('Discard');
  await expect(phone.text('Not cleared yet · 2 visits by 2 people')).toBeVisible();
  await phone.airplaneMode(false);
  await expect(entries(phone, 'No change')).toContainText('5 points');
  expect((await detail()).spot).toMatchObject({ status: 'has_trash', update_count: 2 });
});
