import { HOUR_MS, movedBy } from '@tidyround/core';
import { expect, LONDON, test, type Phone } from '../support';
import { entries, noteField, statusButton, withPhoto } from '../support/history';
import { describeSpot } from '../support/reporting';

const BENCH = /Bottles behind the bench/;

async function queueSpot(phone: Phone, { lat, lng }, text: string) {
  await phone.tap('New spot');
  await phone.page.getByRole('textbox', { name: 'Coordinates' }).fill(`${lat}, ${lng}`);
  await phone.tap('Continue');
  await describeSpot(phone, text);
  await phone.tap('Submit');
  await expect(entries(phone)).toContainText('waiting to send');
  await phone.tap('Back');
}

test('Acceptance 10: an update made in airplane mode waits, outlasts a restart and posts once', async ({
  server,
  phone,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  const { spot } = (await bob.place()).body;
  await phone.open({ as: ann, mode: 'manual' });
  await phone.tap(BENCH);
  await expect(entries(phone)).toHaveCount(1);

  await phone.airplaneMode(true);
  await phone.tap('Add update');
  await statusButton(phone, 'Cleared').click();
  await noteField(phone).fill('Two bags collected');
  await phone.tap('Send update');
  const entry = entries(phone, 'Two bags collected');
  await expect(entry).toContainText('waiting to send');

  await phone.restart();
  await expect(phone.button('1 waiting to send')).toBeVisible();
  await expect(phone.button(BENCH)).toContainText(/Cleared.*waiting to send/);
  await phone.tap(BENCH);
  await expect(entry).toContainText('waiting to send');
  expect((await bob.get(`/spots/${spot.id}`)).updates).toHaveLength(1);

  await phone.airplaneMode(false);
  await expect(entry).not.toContainText('waiting to send');
  await expect(entries(phone)).toHaveCount(2);
  expect((await bob.get(`/spots/${spot.id}`)).updates).toMatchObject([
    { text: 'Two bags collected', points_awarded: 5 },
    { kind: 'initial' },
  ]);
});

test('the Outbox edits, discards, mends a draft and settles a duplicate', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  await phone.open({ as: ann, mode: 'manual', airplaneMode: true });
  await queueSpot(phone, movedBy(LONDON, { north: 300 }), 'Reported by mistake');
  await queueSpot(phone, { lat: 51.5074, lng: -30.1278 }, 'Nets on the towpath');
  await queueSpot(phone, LONDON, 'Glas by the bench');
  const { spot } = (await bob.place()).body;

  const tapOn = (card: string, name: string) =>
    entries(phone, card).getByRole('button', { name, exact: true }).click();
  await phone.tap('3 waiting to send');
  await tapOn('by mistake', 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(entries(phone)).toHaveCount(2);
  await tapOn('Glas by', 'Edit');
  await page.getByRole('textbox', { name: 'Description' }).fill('Glass by the bench');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save changes');
  await expect(phone.button(/Glass by the bench/)).toBeVisible();

  await phone.airplaneMode(false);
  await expect(phone.button('Choose')).toBeVisible();
  await expect(entries(phone, 'Nets on')).toContainText(/Draft, not sent.*outside every region/);
  await phone.expectAccessible();

  await tapOn('Nets on', 'Edit');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('51,52; -0,1278');
  await phone.expectAccessible();
  await phone.tap('Save and send');
  await phone.tap('Choose');
  await phone.tap(/Yes, add to this spot/);

  await expect
    .poll(async () => (await ann.get('/me/updates')).updates)
    .toMatchObject([
      { text: 'Glass by the bench', spot_id: spot.id },
      { text: 'Nets on the towpath', kind: 'initial' },
    ]);
  await phone.tap('Back');
  await expect(phone.text('Nothing to send')).toBeVisible();
});

test('a cold start without signal has spots, histories and thumbnails that were never opened', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  const { spot } = (await bob.place(LONDON, await withPhoto(bob, 'litter'))).body;
  await bob.revisit(spot.id, 'has_trash', { text: 'Worse after the match' });
  const brighton = { lat: 50.8225, lng: -0.1372 };
  const faraway = (await bob.place(brighton, { text: 'Chip forks on the pier' })).body.spot;
  await ann.send('PUT', `/saved/${faraway.id}`);
  await phone.open({ as: ann });
  const cachedPhotos = () => page.evaluate(async () => (await window.caches.open('cache')).keys());
  await expect.poll(cachedPhotos).toHaveLength(1);

  await phone.airplaneMode(true);
  await server.passTime(3.5 * HOUR_MS);
  await phone.restart();
  await expect(phone.text(/Loaded 3 h/)).toBeVisible();
  await expect(
    page.getByRole('region', { name: 'Map' }).getByRole('button', { name: /Has trash/ }),
  ).toBeVisible();

  await phone.tap('New spot');
  await expect(phone.text('Is it one of these?')).toBeVisible();
  await expect(phone.text(BENCH)).toBeVisible();
  await phone.tap('Back');

  await phone.tap('List');
  await phone.tap(BENCH);
  await expect(entries(phone)).toContainText(['Worse after the match', BENCH]);
  await expect(entries(phone).locator('img')).toHaveAttribute('src', /^blob:/);
  await expect(phone.text(/No connection. Loaded 3 h/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Save' }).click();
  await expect(phone.text(/Try again when you have signal/)).toBeVisible();

  await phone.restart();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await phone.tap(/Chip forks on the pier/);
  await expect(entries(phone)).toContainText('Chip forks on the pier');
});

test('a slow call shows a spinner, then Retry, which asks afresh', async ({
  server,
  phone,
  page,
}) => {
  const ann = await server.signUp('ann');
  await ann.place();
  let isSlow = true;
  await page.route('**/api/spots?*', route => (isSlow ? undefined : route.continue()));
  await phone.open({ as: ann, mode: 'manual' });

  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(phone.text('This is taking longer than usual.')).toBeVisible();
  isSlow = false;
  await phone.tap('Retry');

  await expect(phone.button(BENCH)).toBeVisible();
});
