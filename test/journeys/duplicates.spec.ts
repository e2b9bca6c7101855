import { DAY_MS, movedBy } from '@tidyround/core';
import { expect, LONDON, test, type Phone } from '../support';
import { entries, noteField } from '../support/history';
import { describeSpot, descriptionOn, histories, matchesOn } from '../support/reporting';

const FIRST = 'Bottles behind the bench';
const SECOND = 'Cans and crisp packets';
const DIFFERENT = "It's a different place";

const question = (phone: Phone) => phone.page.getByRole('heading', { name: 'Is it one of these?' });

test('Acceptance 5: a new spot 10 m from another is offered that one, which opens Add update', async ({
  server,
  phone,
  page,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  await bob.place(LONDON, { text: FIRST });
  await server.passTime(2.5 * DAY_MS);
  await phone.open({ as: ann, at: movedBy(LONDON, { east: 10 }) });

  await phone.tap('New spot');
  await expect(question(phone)).toBeVisible();
  await expect(matchesOn(phone)).toHaveAccessibleName(
    `A, Has trash, ${FIRST}, 10 m west · 2 days ago, Yes, add to this spot`,
  );
  await expect(phone.button(/^A: Has trash spot/)).toBeVisible();
  await phone.expectAccessible();

  await matchesOn(phone).click();
  await expect(page.getByRole('heading', { name: 'Add update' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Has trash' })).toBeChecked();
  await phone.tap('Send update');
  await expect(entries(phone)).toHaveCount(2);
  await phone.tap('Back');
  await expect(phone.button('Near me')).toBeVisible();
  await expect.poll(() => histories(server)).toEqual([[FIRST, '']]);
});

test('text and photo are kept when the pin is dragged, a match is picked, or Back is pressed', async ({
  server,
  phone,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  const { spot } = (await bob.place(movedBy(LONDON, { east: 40 }), { text: FIRST })).body;
  await phone.open({ as: ann });
  await phone.tap('New spot');
  await phone.tap('Continue');
  await describeSpot(phone, SECOND, { photo: true });
  await phone.tap('Back');

  await phone
    .button('New spot pin')
    .dragTo(phone.button(/^Has trash spot/), { steps: 5, force: true });
  await matchesOn(phone).click();
  await expect(noteField(phone)).toHaveValue(SECOND);
  await expect(phone.text('Photo attached')).toBeVisible();

  await phone.tap('Back');
  await phone.tap(DIFFERENT);
  await expect(descriptionOn(phone)).toHaveValue(SECOND);
  await expect(phone.text('Photo attached')).toBeVisible();
  await phone.tap('Back');
  await matchesOn(phone).click();
  await phone.tap('Send update');

  await expect.poll(() => histories(server)).toEqual([[FIRST, SECOND]]);
  expect((await ann.get(`/spots/${spot.id}`)).updates[0].photo_key).not.toBeNull();
  await phone.tap('Back');
  await phone.tap('New spot');
  await phone.tap('Continue');
  await expect(descriptionOn(phone)).toHaveValue('');
});

test('two people who place one spot at once end with one history that holds both reports', async ({
  server,
  phone,
  newPhone,
}) => {
  await phone.open({ as: await server.signUp('ann') });
  const other = await newPhone({
    as: await server.signUp('bob'),
    at: movedBy(LONDON, { north: 6 }),
  });
  const phones = [phone, other];
  let uploads = 0;
  await Promise.all(
    phones.map(async (each, index) => {
      each.page.on(
        'request',
        request => (uploads += Number(request.url().endsWith('/api/photos'))),
      );
      await each.tap('New spot');
      await each.tap('Continue');
      await describeSpot(each, [FIRST, SECOND][index], { photo: true });
    }),
  );
  await Promise.all(phones.map(each => each.tap('Submit')));

  await expect.poll(() => histories(server)).toHaveLength(1);
  const [[earlier]] = await histories(server);
  const [late, later] = earlier === FIRST ? [other, SECOND] : [phone, FIRST];
  await expect(question(late)).toBeVisible();
  await expect(late.text(later)).toBeVisible();
  await expect(matchesOn(late)).toContainText([earlier]);
  await late.expectAccessible();
  await matchesOn(late).click();

  await expect(entries(late)).toContainText([later, earlier]);
  await expect.poll(() => histories(server)).toEqual([[earlier, later]]);
  const { rows } = await server.db.query('SELECT count(photo_key) AS photos FROM updates');
  expect({ ...rows[0], uploads }).toEqual({ photos: 2, uploads: 2 });
});

test('"a different place" covers the spots shown, and one that was not seen asks again', async ({
  server,
  phone,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  await bob.place(movedBy(LONDON, { east: 20 }), { text: FIRST });
  await phone.open({ as: ann });
  await phone.tap('New spot');
  await expect(matchesOn(phone)).toContainText([FIRST]);
  await expect(phone.button('Continue')).toBeHidden();
  await phone.tap(DIFFERENT);
  await describeSpot(phone, SECOND);

  await bob.place(movedBy(LONDON, { east: -20 }), { text: 'A mattress in the hedge' });
  await phone.tap('Submit');
  await expect(matchesOn(phone).filter({ hasText: 'A mattress in the hedge' })).toBeVisible();
  await phone.tap(DIFFERENT);
  await expect
    .poll(() => histories(server))
    .toEqual([[FIRST], ['A mattress in the hedge'], [SECOND]]);
  await expect(entries(phone)).toContainText([SECOND]);
});

test('without signal, cached spots and the ones still waiting are offered as matches', async ({
  server,
  phone,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  await bob.place(movedBy(LONDON, { north: 20 }), { text: FIRST });
  await phone.open({ as: ann });
  await phone.tap('List');
  await expect(phone.text(FIRST)).toBeVisible();
  await phone.airplaneMode(true);

  await phone.tap('New spot');
  await expect(matchesOn(phone)).toContainText([FIRST]);
  await expect(phone.text(/checked for duplicates when it is sent/)).toBeVisible();
  await phone.tap(DIFFERENT);
  await describeSpot(phone, SECOND);
  await phone.tap('Submit');
  await expect(entries(phone)).toContainText('waiting to send');
  await phone.tap('Back');
  await expect(phone.button(`Has trash, waiting to send, ${SECOND}`)).toBeVisible();

  await phone.tap('New spot');
  await expect(matchesOn(phone)).toContainText([SECOND, FIRST]);
  await expect(phone.button(/^A: .*waiting to send$/)).toBeVisible();
  await matchesOn(phone).first().click();
  await noteField(phone).fill('More behind the wall');
  await phone.tap('Send update');
  await phone.airplaneMode(false);
  await expect.poll(() => histories(server)).toEqual([[FIRST], [SECOND, 'More behind the wall']]);
});

test('a spot just across the 180th meridian is on the map and is a match', async ({
  server,
  phone,
}) => {
  const [ann, bob] = [await server.signUp('ann'), await server.signUp('bob')];
  await bob.place({ lat: -16.8, lng: -179.9999 }, { text: FIRST });
  await phone.open({ as: ann, at: { lat: -16.8, lng: 179.9999 } });
  await expect(phone.button(/^Has trash spot/)).toBeInViewport();
  await phone.tap('New spot');
  await expect(matchesOn(phone)).toContainText(['21 m east']);
  await expect(phone.button(/^A: Has trash spot/)).toBeInViewport();
});
