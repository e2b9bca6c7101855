import { expect, LONDON, test } from '../support';

test('Profile lists contributions, and follows an edit and a deletion', async ({
  phone,
  server,
  page,
}) => {
  const ann = await server.signUp('ann');
  const { spot } = (await ann.place(LONDON, { text: 'Cups behind the bus stop' })).body;
  await ann.revisit(spot.id, 'cleared', { text: 'Two bags' });
  await phone.open({ as: ann, mode: 'manual' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  const total = phone.text('Points in total').locator('..');
  await expect(total).toContainText('15');
  await expect(phone.text('At: Cups behind the bus stop')).toBeVisible();
  await phone.expectAccessible();

  await phone.button(/^Edit/).first().click();
  await page.getByRole('textbox').fill('Three bags');
  await phone.tap(/^Save/);
  await expect(phone.button(/edited, Three bags/)).toBeVisible();

  await phone
    .button(/^Delete/)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(total).toContainText('10');
  await expect(phone.text('Three bags')).toHaveCount(0);
});

test('Settings change the theme, the region and the mode, and outlast a restart', async ({
  phone,
  server,
  page,
}) => {
  const ann = await server.signUp('ann');
  await phone.open({ as: ann });
  const openSettings = async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await phone.tap('Settings');
  };
  await openSettings();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Choose region manually' }).click();
  await phone.tap(/^Region, Greater London/);
  await page.getByRole('textbox').fill('Mumbai');
  await phone.tap(/^Maharashtra/);
  await expect.poll(async () => (await ann.get('/me')).profile.location_mode).toBe('manual');
  await phone.expectAccessible();

  await phone.restart();
  await expect(phone.text('No spots here yet')).toBeVisible();
  await openSettings();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(244, 247, 246)',
  );
  await expect(phone.button('Region, Maharashtra, India')).toBeVisible();
});
