import { movedBy } from '@tidyround/core';
import { expect, LONDON, type Phone, test } from '../support';
import { entries, openSpot, withPhoto } from '../support/history';

const DESCRIPTIONS = ['Cans by the north gate', 'Cups under the bridge'];

async function reachDeleteAccount(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tap('Settings');
  await phone.tap('Delete account');
}

async function confirmDeletion(phone: Phone) {
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');
}

test('Acceptance 12: after deleting the account sign-in is required, and its spots show "deleted user" with no photos', async ({
  server,
  phone,
  newPhone,
}) => {
  const ann = await server.signUp('ann_picks');
  for (const [index, text] of DESCRIPTIONS.entries()) {
    await ann.place(movedBy(LONDON, { north: index * 100 }), {
      text,
      ...(await withPhoto(ann, 'litter')),
    });
  }
  const traces = new RegExp([ann.id, ann.username, ...DESCRIPTIONS, '/cache/'].join('|'));
  await phone.open({ as: ann, mode: 'manual' });
  await expect(phone.page.locator('img')).toHaveCount(2);
  expect(await phone.everythingStored()).toContain('/cache/');

  await reachDeleteAccount(phone);
  await expect(phone.page.getByRole('heading', { name: /^What (goes|stays)/ })).toHaveCount(2);
  await phone.expectAccessible();
  await phone.tap('Delete my account');
  await phone.tap('Keep my account');
  expect((await ann.send('GET', '/me')).status).toBe(200);

  await confirmDeletion(phone);
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await phone.restart();
  await expect(phone.button('I am 18 or older')).toBeVisible();
  expect(await phone.everythingStored()).not.toMatch(traces);

  const reader = await newPhone({ as: await server.signUp('bob'), mode: 'manual' });
  for (const text of DESCRIPTIONS) {
    await openSpot(reader, new RegExp(`^(?!Update).*${text}`));
    await expect(entries(reader, text)).toContainText('deleted user');
    await expect(reader.page.locator('img')).toHaveCount(0);
    await expect(reader.button(/photo/i)).toHaveCount(0);
    await reader.tap('Back');
  }
});

test('a deletion whose reply was lost still clears the phone', async ({ server, phone, page }) => {
  const ann = await server.signUp('ann_picks');
  await phone.open({ as: ann, mode: 'manual' });
  await reachDeleteAccount(phone);
  await phone.airplaneMode(true);
  await confirmDeletion(phone);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await phone.airplaneMode(false);

  let lost = false;
  await page.route('**/api/me', async route => {
    if (lost || route.request().method() !== 'DELETE') return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await confirmDeletion(phone);
  await expect(phone.button('I am 18 or older')).toBeVisible();
  await expect.poll(() => phone.everythingStored()).not.toContain(ann.id);
});
