import { DAY_MS } from '@tidyround/core';
import sharp from 'sharp';
import { bodyOf, expect, LONDON, photoPath, test } from '../support';
import { confirmPhoto, entries, openSpot, statusButton, withPhoto } from '../support/history';

const FACE_CHECK = { timeout: 90_000 };

function photoRequests(page, method: string): string[] {
  const urls = [];
  page.on('request', request => {
    if (request.method() === method && request.url().includes('/api/photos')) {
      urls.push(request.url());
    }
  });
  return urls;
}

async function chooseFile(phone, button: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
}

test('Acceptance 8: a photo with a face is blocked, upright or sideways, and nothing is uploaded', async ({
  server,
  phone,
  page,
}) => {
  const ann = await server.signUp('ann');
  const uploads = photoRequests(page, 'POST');
  await phone.open({ as: ann });
  await phone.tap('New spot');
  await phone.tap('Continue');
  await page.getByRole('textbox', { name: 'Description' }).fill('Cans along the fence');

  for (const portrait of ['portrait', 'portrait-sideways'] as const) {
    await phone.pickPhoto(portrait, phone.button('Choose from gallery'));
    await expect(phone.text('Photos must not show people')).toBeVisible(FACE_CHECK);
    await expect(phone.button('Retake')).toBeVisible();
    await expect(phone.button('Use photo')).toHaveCount(0);
    await phone.tap('Drop photo');
  }

  await page.getByRole('checkbox', { name: 'This is a public place' }).click();
  await phone.tap('Submit');
  await expect(entries(phone, 'Cans along the fence')).toContainText('10 points');
  expect(uploads).toEqual([]);
  expect((await server.db.query('SELECT FROM photos')).rowCount).toBe(0);
});

test('whatever the gallery gives goes out as an upright JPEG, and the next form is empty', async ({
  server,
  phone,
}) => {
  const ann = await server.signUp('ann');
  const { spot } = bodyOf(await ann.place(), 201);
  const scene = () => sharp(photoPath('litter')).resize(2000, 1500);
  const photos = [
    { bytes: await scene().png().toBuffer(), sent: { width: 1600, height: 1200 } },
    {
      bytes: await scene().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      sent: { width: 1200, height: 1600 },
    },
  ];
  await phone.open({ as: ann, mode: 'manual' });
  await phone.tap(/^Update/);
  await chooseFile(phone, 'Choose from gallery', 'notes.jpg', Buffer.from('not a picture'));
  await expect(phone.text('This photo could not be read')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Drop photo');

  for (const [earlier, { bytes, sent }] of photos.entries()) {
    await server.passTime(2 * DAY_MS);
    await chooseFile(phone, 'Choose from gallery', 'photo.jpg', bytes);
    await phone.button('Use photo').click(FACE_CHECK);
    await expect(phone.text('Confirm this, or retake the photo')).toBeVisible();
    await phone.expectAccessible();
    await confirmPhoto(phone);
    await statusButton(phone, 'Has trash').click();
    await expect(phone.text('Earns 7 points')).toBeVisible();
    await phone.tap('Send update');
    await expect(entries(phone, '7 points')).toHaveCount(earlier + 1);

    const { photo_key } = (await ann.get(`/spots/${spot.id}`)).spot;
    const stored = await sharp((await ann.send('GET', `/photos/${photo_key}`)).bytes).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', ...sent });
    expect(stored.exif).toBeUndefined();

    await phone.tap('Add update');
    await expect(phone.button('Last photo')).toBeVisible();
    await expect(phone.text('Photo attached')).toHaveCount(0);
  }
});

test('before and after open in a viewer that swipes and zooms, until a photo is hidden', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob, mod] = await server.crowd(3);
  await server.makeModerator(mod);
  const { spot } = bodyOf(await bob.place(LONDON, await withPhoto(bob, 'litter')), 201);
  await server.passTime(3 * DAY_MS);
  const after = await withPhoto(bob, 'cleared');
  const { update } = bodyOf(await bob.revisit(spot.id, 'cleared', after), 201);
  const downloads = photoRequests(page, 'GET');
  await phone.open({ as: ann, mode: 'manual' });
  await openSpot(phone);
  await expect(phone.button('After: photo of 18 Jun').locator('img')).toBeAttached();
  expect(downloads.filter(url => !url.endsWith('size=thumb'))).toEqual([]);

  await phone.tap('Before: photo of 15 Jun');
  await expect(phone.text('15 Jun, 12:00')).toBeVisible();
  await expect(phone.button('Older photo')).toBeDisabled();
  await phone.tap('Newer photo');
  await expect(phone.text('18 Jun, 12:00')).toBeVisible();
  await expect(phone.text('Cleared')).toBeVisible();
  await phone.expectAccessible();

  await page.mouse.move(370, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 12 });
  await page.mouse.up();
  const shown = page.getByRole('img', { name: 'Photo 2 of 2' }).locator('img').last();
  await expect.poll(async () => (await shown.boundingBox()).x).toBe(0);
  await expect(async () => {
    await page.mouse.dblclick(195, 400);
    await expect
      .poll(async () => (await shown.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(600);
  }).toPass();

  await phone.tap('Newer photo');
  await phone.tap('Flag photo');
  await page.getByRole('radio').first().click();
  await phone.tap('Send flag');
  const flagged = async () => (await mod.get('/moderation/flags')).targets[0]?.target_id;
  await expect.poll(flagged).toBe(update.id);
  const hide = { target_type: 'update', target_id: update.id, action: 'hide' };
  bodyOf(await mod.send('POST', '/moderation/actions', hide), 204);

  await phone.restart();
  await openSpot(phone);
  await expect(phone.text('Not cleared yet · 1 visit')).toBeVisible();
  await phone.tap('Latest photo');
  await expect(page.getByRole('heading', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(phone.text('15 Jun, 12:00')).toBeVisible();
});
