import { DAY_MS } from '@tidyround/core';
import { findSpot, foundGuild } from '../../server/test/support/guilds';
import { expect, test } from '../support';

test.use({ timezoneId: 'America/Chicago' });

test('Rankings show the top 50, one’s own place outside it, guilds and earlier months', async ({
  page,
  phone,
  server,
}) => {
  const choice = name => page.getByRole('radio', { name });
  const row = name => page.getByRole('group', { name });
  server.clock.set('2026-05-20T12:00:00Z');
  const [ann, bob, gone] = await Promise.all(['ann', 'bob', 'gone'].map(server.signUp));
  await foundGuild(ann, 'Canal Crew');
  await foundGuild(bob, 'Park Rangers');
  const spot = await findSpot(gone);
  server.clock.set('2026-06-15T12:00:00Z');
  await gone.send('DELETE', '/me');
  await Promise.all([bob, bob, ...(await server.crowd(50))].map(user => findSpot(user)));
  await ann.revisit(spot, 'cleared');

  await phone.open({ as: ann, mode: 'manual' });
  await phone.openTab('Community');
  await choice('Rankings').click();
  await expect(phone.text('Ends 30 Jun, 19:00 your time')).toBeVisible();
  await expect(row('bob, 1st · 20 points')).toBeVisible();
  await expect(row('2nd · 10 points')).toHaveCount(49);
  await expect(choice('You: 52nd, 5 points')).toBeChecked();
  await phone.tap('bob: flag or block');
  await expect(phone.button('Block bob')).toBeVisible();
  await phone.tap('Close');

  await choice('Guilds').click();
  await expect(row('Canal Crew, Your guild, 2nd · 5 points')).toBeVisible();
  await phone.expectAccessible();

  await expect(page.getByRole('radiogroup', { name: 'Month' }).getByRole('radio')).toHaveCount(6);
  await choice('May').click();
  await expect(phone.text('No guild earned points in this month')).toBeVisible();
  await choice('People').click();
  await expect(phone.text('Final standings of May 2026')).toBeVisible();
  await expect(row('deleted user, 1st · 10 points')).toBeVisible();

  await phone.airplaneMode(true);
  await choice('Apr').click();
  await expect(phone.text('This needs a connection')).toBeVisible();
  await phone.airplaneMode(false);
  await expect(phone.text('Nobody earned points in this month')).toBeVisible();
});

test('Stats give the chosen region’s figures and a chart that a screen reader can read', async ({
  page,
  phone,
  server,
}) => {
  server.clock.set('2026-04-10T12:00:00Z');
  const ann = await server.signUp('ann');
  const spot = await findSpot(ann);
  server.clock.advance(3.5 * DAY_MS);
  await ann.revisit(spot, 'cleared');
  server.clock.set('2026-06-15T12:00:00Z');
  await ann.revisit(await findSpot(ann), 'unchanged');
  await findSpot(ann);

  await phone.open({ as: ann, mode: 'manual' });
  await phone.openTab('Community');
  const figures = [
    'Total spots3',
    'Open (has trash)2',
    'Cleared1',
    'Average days to clear3.5',
    'Updates this month3',
  ];
  await expect(phone.text(figures.join(''))).toBeVisible();
  await expect(page.getByRole('img', { name: /2026: \d+ reports/ })).toHaveCount(6);
  for (const name of ['April 2026: 2 reports', 'May 2026: 0 reports', 'June 2026: 3 reports']) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await phone.expectAccessible();

  await phone.tap('Region: Greater London');
  await page.getByRole('textbox', { name: 'Region, country or city' }).fill('Chicago');
  await phone.tap(/^Illinois/);
  await expect(phone.text('Total spots0')).toBeVisible();
  await expect(phone.text('None yet')).toBeVisible();
});
