import { metresBetween, MINUTE_MS, movedBy } from '@tidyround/core';
import { expect, LONDON, test } from '../support';
import { entries } from '../support/history';
import {
  coordinatesOn,
  describeSpot,
  descriptionOn,
  histories,
  matchesOn,
} from '../support/reporting';

test('Acceptance 4: a first spot shows on the map as has trash and earns 10 points', async ({
  server,
  phone,
}) => {
  const ann = await server.signUp('ann');
  await phone.open({ as: ann });
  await expect(phone.text('No spots here yet. Add the first one.')).toBeVisible();

  await phone.tap('New spot');
  await expect(phone.text('Your position, accurate to 8 m')).toBeVisible();
  await expect(phone.text('No spot within 25 m of your pin.')).toBeVisible();
  await phone.tap('Continue');
  await phone.tap('Submit');
  await expect(phone.text('Write at least 10 characters')).toBeVisible();
  await expect(phone.text('Confirm that this is a public place')).toBeVisible();
  await phone.expectAccessible();

  await describeSpot(phone, 'Cans by the bus stop');
  await expect(phone.text(/^Earns 10 points/)).toBeVisible();
  await phone.tap('Submit');
  await expect(entries(phone)).toContainText('Cans by the bus stop');
  await phone.tap('Back');
  await expect(phone.button(/^Has trash spot/)).toBeVisible();
  expect((await ann.get('/me')).profile.points_total).toBe(10);
});

test('Submit tapped twice posts once, and the next report starts empty where the person now is', async ({
  server,
  phone,
}) => {
  const ann = await server.signUp('ann');
  await phone.open({ as: ann });
  await phone.tap('New spot');
  await phone.tap('Continue');
  await describeSpot(phone, 'Cans by the bus stop', { photo: true });
  await phone.button('Submit').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect.poll(() => histories(server)).toEqual([['Cans by the bus stop']]);
  await phone.tap('Back');

  const further = movedBy(LONDON, { east: 400 });
  await phone.moveTo(further);
  await phone.tap('New spot');
  await phone.tap('Continue');
  await expect(descriptionOn(phone)).toHaveValue('');
  await expect(phone.text('Photo attached')).toBeHidden();
  await describeSpot(phone, 'Bags in the hedge');
  await phone.tap('Submit');

  await expect
    .poll(() => histories(server))
    .toEqual([['Cans by the bus stop'], ['Bags in the hedge']]);
  const { spots } = await ann.get(`/spots?near=${further.lat},${further.lng}`);
  expect(metresBetween(spots[0], further)).toBeLessThan(1);
  expect((await ann.get('/me')).profile.points_total).toBe(12 + 10);
});

test('an unfinished report outlasts a killed app, at its own place, until it is given up', async ({
  server,
  phone,
}) => {
  await phone.open({ as: await server.signUp('ann') });
  await phone.tap('New spot');
  await phone.tap('Continue');
  await describeSpot(phone, 'Cans by the bus stop', { photo: true });
  await phone.moveTo(movedBy(LONDON, { north: 400 }));
  await phone.restart();

  await phone.tap('New spot');
  await expect(phone.text('This draft is 400 m from you')).toBeVisible();
  await phone.tap('Continue');
  await expect(descriptionOn(phone)).toHaveValue('Cans by the bus stop');
  await expect(phone.text('Photo attached')).toBeVisible();
  await expect(phone.text('51.50740° N, 0.12780° W')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Start over');
  await phone.tap('Discard it');
  await expect(phone.text('Your position, accurate to 8 m')).toBeVisible();
  await phone.tap('Continue');
  await expect(descriptionOn(phone)).toHaveValue('');
});

test('manual mode does the whole job with no location prompt and no map', async ({
  server,
  phone,
  page,
}) => {
  await page.addInitScript(() => {
    const noteMaps = () => (window.sawMap ||= !!document.querySelector('[aria-label="Map"]'));
    new MutationObserver(noteMaps).observe(document, { childList: true, subtree: true });
  });
  await phone.open({ as: await server.signUp('ann'), mode: 'manual' });
  await expect(phone.text('No spots here yet. Add the first one.')).toBeVisible();

  await phone.tap('New spot');
  await coordinatesOn(phone).fill('51,5074');
  await expect(page.getByRole('alert')).toContainText('This reads as one number');
  await coordinatesOn(phone).fill('40, -40');
  await expect(page.getByRole('alert')).toContainText('This point is outside every region');
  await expect(phone.button('Continue')).toBeDisabled();
  await coordinatesOn(phone).fill('51,5074; -0,1278');
  await expect(phone.text('51.50740° N, 0.12780° W')).toBeVisible();
  await expect(phone.text('Greater London, United Kingdom')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Continue');
  await describeSpot(phone, 'Cans by the bus stop');
  await phone.tap('Submit');
  await page.getByRole('checkbox', { name: 'Save' }).click();
  await phone.tap('Back');

  await phone.tap('Update');
  await page.getByRole('radio', { name: 'Cleared' }).click();
  await phone.tap('Send update');
  await expect(entries(phone)).toHaveCount(2);
  await phone.tap('Back');
  await expect(phone.button('Cleared, Cans by the bus stop')).toBeVisible();

  await server.passTime(MINUTE_MS);
  await phone.tap('New spot');
  await expect(coordinatesOn(phone)).toHaveValue('');
  await coordinatesOn(phone).fill('51°30′26.9″N 0°07′40.1″W');
  await expect(matchesOn(phone)).toContainText([/8 m south.*Litter is back\?/]);
  await matchesOn(phone).click();
  await phone.tap('Send update');
  await expect(entries(phone)).toHaveCount(3);
  await phone.tap('Back');
  await phone.openTab('Saved');
  await expect(phone.button('Has trash, Cans by the bus stop')).toBeVisible();

  expect(await histories(server)).toEqual([['Cans by the bus stop', '', '']]);
  expect(await phone.locationPrompts()).toBe(0);
  expect(await page.evaluate(() => window.sawMap)).toBe(false);
});
