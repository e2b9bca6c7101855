import { DAY_MS, MAX_MAP_ITEMS, MINUTE_MS, movedBy, PAGE_SIZE } from '@tidyround/core';
import { bodyOf, expect, LONDON, test, type Phone } from '../support';
import { entries, statusButton } from '../support/history';

const PARIS = { lat: 48.8566, lng: 2.3522 };

const rowsOn = (phone: Phone) => phone.button(/^(Has trash|Cleared|Unknown), /);
const placed = async (user, point, more) => bodyOf(await user.place(point, more), 201).spot;

test('the map previews a spot, parts two on one point, and follows the region and Near me', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  await placed(bob, movedBy(LONDON, { north: -600 }), { text: 'Tyres in the brook' });
  await server.passTime(91 * DAY_MS);
  const bridge = movedBy(LONDON, { north: 200 });
  const upper = await placed(bob, bridge, { text: 'On the footbridge' });
  await placed(bob, bridge, { text: 'Under the footbridge', different_from: [upper.id] });
  const quay = await placed(bob, PARIS, { text: 'Corks along the quay' });
  await bob.revisit(quay.id, 'cleared');
  await phone.open({ as: ann });

  const sheet = page.getByRole('dialog');
  const greyPin = phone.button(/^Unknown spot/);
  await greyPin.click();
  await expect(sheet).toContainText(/Unknown, had trash.*Tyres in the brook.*600 m away/);
  await phone.expectAccessible();
  // Fails if the sheet covers the pin.
  await greyPin.click({ trial: true });
  await phone.tap('Add update');
  await statusButton(phone, 'No change').click();
  await phone.tap('Send update');
  await expect(entries(phone)).toHaveCount(2);
  await phone.tap('Back');
  await expect(phone.button(/^Has trash spot/)).toBeVisible();
  await phone.tap('Close');
  await expect(sheet).toBeHidden();

  await phone.tap('Region: Greater London');
  await page.getByRole('textbox').fill('paris');
  await phone.tap(/^Paris, .*France/);
  await expect(phone.button(/^Cleared spot/)).toBeInViewport();

  await phone.tap('Near me');
  await expect(phone.button('Region: Greater London')).toBeVisible();
  await phone.tap('2 spots');
  await expect(sheet).toContainText('On the footbridge');
  await phone.tap('Has trash, Under the footbridge');
  await expect(entries(phone)).toContainText('Under the footbridge');

  await test.step('a history leads to its pin, and the same region frames the map again', async () => {
    const brook = phone.button(/^Has trash spot/);
    await phone.tap('Show on map');
    await expect(phone.button('2 spots')).toBeInViewport();
    await expect(brook).not.toBeInViewport();
    await phone.tap('Region: Greater London');
    await page.getByRole('textbox').fill('greater london');
    await phone.expectAccessible();
    await phone.tap(/^Greater London/);
    await expect(phone.button('3 spots')).toBeInViewport();
  });
});

test("a wide view counts every spot in the server's clusters, and taps zoom in to the pins", async ({
  server,
  phone,
  page,
}) => {
  const side = Math.ceil(Math.sqrt(MAX_MAP_ITEMS + 1));
  const crowd = await server.crowd(side);
  await Promise.all(
    crowd.map(async (user, row) => {
      for (let column = 0; column < side; column++) {
        await placed(user, movedBy(LONDON, { north: row * 100, east: column * 100 }));
      }
    }),
  );
  await phone.open({ as: crowd[0], at: PARIS });
  await phone.tap('Region: Paris');
  await page.getByRole('textbox').fill('greater london');
  await phone.tap(/^Greater London/);

  const clusters = phone.button(/^\d+ spots?, \d+ with trash$/);
  const pins = phone.button(/^Has trash spot/);
  const counted = async () => {
    const counts = await clusters.or(phone.button(/^\d+ spots$/)).allTextContents();
    return counts.reduce((sum, count) => sum + Number(count), await pins.count());
  };
  await expect(clusters.first()).toBeVisible();
  await expect.poll(counted).toBe(side * side);

  await expect(async () => {
    await phone
      .button(/^\d+ spots?/)
      .first()
      .dispatchEvent('click');
    await expect(clusters).toHaveCount(0, { timeout: 500 });
  }).toPass();
  await expect.poll(counted).toBeGreaterThan(0);
  expect(await counted()).toBeLessThanOrEqual(MAX_MAP_ITEMS);
});

test('the lists sort by distance or by latest update, filter, and page', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  const spots = [];
  for (let n = 1; n <= PAGE_SIZE + 2; n++) {
    spots.push(await placed(bob, movedBy(LONDON, { east: 60 * n }), { text: `Lamp post ${n}.` }));
    await server.passTime(MINUTE_MS);
  }
  await bob.revisit(spots[1].id, 'cleared');
  await ann.send('PUT', `/saved/${spots[2].id}`);
  await server.passTime(MINUTE_MS);
  await placed(bob, movedBy(LONDON, { north: 5100 }), { text: 'Beyond walking distance' });
  await phone.open({ as: ann });

  await phone.tap('List');
  await expect(phone.text('Lamp post 1.')).toBeInViewport();
  await expect(phone.text(/^60 m away/)).toBeInViewport();
  await phone.expectAccessible();
  await rowsOn(phone).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(phone.text(`Lamp post ${PAGE_SIZE + 2}.`)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(phone.text('Beyond walking distance')).toBeHidden();

  await page.getByRole('radio', { name: 'Region' }).click();
  await expect(phone.text('Beyond walking distance')).toBeInViewport();
  await expect(phone.text('Lamp post 2.')).toBeInViewport();
  await page.getByRole('radio', { name: 'Cleared' }).click();
  await expect(rowsOn(phone)).toHaveText([/Lamp post 2\./]);
  await page.getByRole('checkbox', { name: 'Saved only' }).click();
  await expect(phone.text('No spots match these filters.')).toBeVisible();
  await page.getByRole('radio', { name: 'Has trash' }).click();
  await expect(rowsOn(phone)).toHaveText([/Lamp post 3\./]);
});

test('Saved lists the longest unchecked first, with its days, and an update sends it last', async ({
  server,
  phone,
  page,
}) => {
  const ann = await server.signUp('ann');
  const older = await placed(ann, LONDON, { text: 'Tyres in the brook' });
  await server.passTime(9 * DAY_MS);
  const newer = await placed(ann, PARIS, { text: 'Corks along the quay' });
  await server.passTime(3 * DAY_MS);
  await phone.open({ as: ann });
  const isAbove = async (upper: string, lower: string) =>
    (await phone.text(upper).boundingBox()).y < (await phone.text(lower).boundingBox()).y;

  await phone.openTab('Saved');
  await expect(phone.text('Save spots to revisit them.')).toBeVisible();
  await phone.openTab('Home');
  for (const spot of [older, newer]) await ann.send('PUT', `/saved/${spot.id}`);
  await phone.openTab('Saved');
  await expect
    .poll(() => isAbove('12 days since last update', '3 days since last update'))
    .toBe(true);
  await phone.expectAccessible();

  await phone.button('Update').first().click();
  await page.getByRole('radio', { name: 'Cleared' }).click();
  await phone.tap('Send update');
  await expect(entries(phone)).toHaveCount(2);
  await phone.tap('Back');
  await expect(phone.button('Cleared, Tyres in the brook')).toBeVisible();
  await expect.poll(() => isAbove('3 days since last update', 'Updated ')).toBe(true);
});
