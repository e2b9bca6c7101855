import { expect, LONDON, test } from '../support';

const field = (phone, name) => phone.page.getByRole('textbox', { name });

async function askForCode(phone, typedAddress) {
  await phone.tap('I am 18 or older');
  await field(phone, 'Email address').fill(typedAddress);
  await phone.tap('Send code');
  await expect(field(phone, '6-digit code')).toBeVisible();
}

async function enterCode(phone, code) {
  await field(phone, '6-digit code').fill(code);
  await phone.tap('Sign in');
}

async function reachSetup(phone, server, options = {}) {
  await phone.open(options);
  await askForCode(phone, 'bo@example.org');
  await enterCode(phone, await server.codeSentTo('bo@example.org'));
  await field(phone, 'Username').fill('bo_walks');
  await phone.tap('Continue');
  await expect(phone.button('Use map and location')).toBeVisible();
}

test('Acceptance 1: declining the 18+ confirmation never leads to sign-in', async ({ phone }) => {
  await phone.open();
  await phone.tap('Privacy');
  expect(await phone.openedLinks()).toEqual([expect.stringMatching(/\/privacy$/)]);
  await phone.expectAccessible();

  await phone.tap('I am under 18');
  await expect(phone.text('You must be 18 or older')).toBeVisible();
  await expect(phone.page.getByRole('button')).toHaveAccessibleName('Back');
  await phone.expectAccessible();

  await phone.restart();
  await expect(phone.button('I am 18 or older')).toBeVisible();
  await expect(field(phone, 'Email address')).toHaveCount(0);
});

test('Acceptance 2: a mailed code leads to Username, where a taken name is refused', async ({
  phone,
  server,
}) => {
  await server.signUp('ann');
  await phone.open();
  await askForCode(phone, 'bo@example.org');
  await phone.expectAccessible();
  await enterCode(phone, await server.codeSentTo('bo@example.org'));

  await field(phone, 'Username').fill('ANN');
  await expect(phone.text('Username taken')).toBeVisible();
  await phone.expectAccessible();
  await field(phone, 'Username').fill('bo walks');
  await expect(phone.text('Use only the letters A to Z')).toBeVisible();
  await field(phone, 'Username').fill(' bo_walks ');
  await expect(phone.text('That name is free')).toBeVisible();
  await phone.tap('Continue');

  await phone.tap('Use map and location');
  await expect(phone.page.getByRole('region', { name: 'Map' })).toBeVisible();
  await expect(phone.text('Greater London')).toBeVisible();
});

test('Acceptance 3: manual setup shows a list and never asks for location', async ({
  phone,
  server,
}) => {
  const ann = await server.signUp('ann');
  await ann.place({ lat: -23.55, lng: -46.63 }, { text: 'Bottles around the fountain' });
  await reachSetup(phone, server);
  await phone.expectAccessible();

  await phone.tap('Choose region manually');
  await field(phone, 'Region, country or city').fill('sao paulo');
  await phone.expectAccessible();
  await phone.tap(/^São Paulo, Brazil/);

  await expect(phone.text('Bottles around the fountain')).toBeVisible();
  await expect(phone.page.getByRole('region', { name: 'Map' })).toHaveCount(0);
  expect(await phone.locationPrompts()).toBe(0);
});

test('a refused location permission leads to manual mode, with a banner', async ({
  phone,
  server,
}) => {
  await reachSetup(phone, server, { permission: 'denied' });
  await phone.tap('Use map and location');
  await field(phone, 'Region, country or city').fill('Chicago');
  await phone.tap(/^Illinois/);

  await expect(phone.text('No spots here yet')).toBeVisible();
  await expect(phone.text('Location is not allowed')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
});

test('editing spends no attempt, and after five wrong codes a new one can be pasted', async ({
  phone,
  server,
  page,
}) => {
  const attempts = [];
  page.on('request', request => request.url().endsWith('/auth/verify') && attempts.push(request));
  await phone.open();
  await askForCode(phone, 'bo@example.org');
  const first = await server.codeSentTo('bo@example.org');
  const wrong = first === '111111' ? '222222' : '111111';

  await field(phone, '6-digit code').pressSequentially(wrong);
  await field(phone, '6-digit code').press('Backspace');
  await phone.tap('Sign in');
  await expect(phone.text('Enter the 6-digit code')).toBeVisible();
  expect(attempts).toHaveLength(0);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await Promise.all([page.waitForResponse('**/auth/verify'), enterCode(phone, wrong)]);
  }
  await expect(phone.text('Ask for a new one')).toBeVisible();
  await expect(phone.button('Sign in')).toHaveCount(0);

  await phone.tap('Send a new code');
  await expect(phone.text('A new code is on its way')).toBeVisible();
  const second = await server.codeSentTo('bo@example.org');
  await enterCode(phone, `${second.slice(0, 3)} ${second.slice(3)}`);
  await expect(field(phone, 'Username')).toBeVisible();
});

test('a returning user goes straight to Home, and sees nothing of the person before', async ({
  phone,
  server,
  page,
}) => {
  const [ann, cy] = [await server.signUp('ann'), await server.signUp('cyrus')];
  const { spot } = (await cy.place(LONDON, { text: 'Cups behind the bus stop' })).body;
  await cy.send('PUT', `/saved/${spot.id}`);
  await ann.send('PATCH', '/me', { region_id: spot.region_id, location_mode: 'manual' });
  await phone.open({ as: cy, mode: 'manual' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await askForCode(phone, 'Ann@Example.org ');
  await phone.restart();
  await field(phone, 'Email address').fill('ann@example.org');
  await phone.tap('I already have a code');
  await enterCode(phone, await server.codeSentTo('ann@example.org'));
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(phone.text('Save spots to revisit them.')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'ann', exact: true })).toBeVisible();
  await expect(phone.text('will be listed here')).toBeVisible();
});
