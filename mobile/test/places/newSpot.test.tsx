import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { centreOf, metresBetween, movedBy } from '@tidyround/core';
import { regionById } from '@tidyround/core/regions';
import { BackHandler, Platform } from 'react-native';
import { fakeMap } from '../support/FakeMap';
import { ANN, HERE, sampleSpot } from '../support/samples';
import { fixAt, held, press, renderOutdoors, spotsReply } from './outdoors';

const EAST = movedBy(HERE, { east: 300 });
const bench = sampleSpot({ ...movedBy(HERE, { north: 10 }), description: 'Behind the bench' });
const hedge = sampleSpot({ ...movedBy(EAST, { east: -5 }), description: 'In the hedge' });

const posted = requests => requests.filter(({ name }) => name === 'POST /spots').map(r => r.body);

async function startAtDevice() {
  await press('New spot');
  await screen.findByText(/^Your position/);
}

async function submit(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Description'), text);
  await press('This is a public place');
  await press('Submit');
}

afterEach(() => jest.restoreAllMocks());

test('a slow answer for where the pin was never replaces the one for where it is', async () => {
  const { replies } = await renderOutdoors();
  const slow = held();
  replies['GET /spots'] = async ({ params }) => {
    if (params.near === `${HERE.lat},${HERE.lng}`) await slow.promise;
    return spotsReply(params.near ? [bench, hedge] : [], params);
  };
  await startAtDevice();
  expect(screen.getByText(/^Looking for spots/)).toBeOnTheScreen();

  fakeMap.dragPinTo(EAST);
  await screen.findByText('In the hedge');
  await act(async () => slow.release());
  expect(screen.getByText(/^5 m west/)).toBeOnTheScreen();
  expect(screen.queryByText('Behind the bench')).toBeNull();
});

test('a match that arrives after Continue is pointed out, and is not counted as ruled out', async () => {
  const { replies, requests } = await renderOutdoors();
  const slow = held();
  replies['GET /spots'] = ({ params }) => slow.promise.then(() => spotsReply([bench], params));
  await startAtDevice();
  await press('Continue');
  slow.release();
  await screen.findByText('There is already a spot within 25 m.');

  await submit('Cans by the bus stop');
  await waitFor(() => expect(posted(requests)[0]).toMatchObject({ different_from: [] }));
});

test('moving the pin to another spot asks again, and only that one is then ruled out', async () => {
  const { requests } = await renderOutdoors({ spots: [bench, hedge] });
  await startAtDevice();
  await press("It's a different place");
  await press('Back');
  fakeMap.tap(EAST);
  await screen.findByText('In the hedge');
  expect(screen.queryByLabelText('Continue')).toBeNull();

  await press("It's a different place");
  await submit('Cans by the bus stop');
  await waitFor(() =>
    expect(posted(requests)[0]).toMatchObject({ ...EAST, different_from: [hedge.id] }),
  );
});

test('a position accurate to 500 m asks for a check of the pin, and lists the spots within it apart', async () => {
  await renderOutdoors({ spots: [bench, hedge], fix: fixAt(HERE, 500) });
  await startAtDevice();
  await screen.findByText('In the hedge');
  expect(screen.getByText('Check the pin')).toBeOnTheScreen();
  const cardsUnder = title => within(screen.getByLabelText(title)).getByRole('button');
  expect(cardsUnder('Is it one of these?')).toHaveTextContent(/Behind the bench/);
  expect(cardsUnder('Also nearby')).toHaveTextContent(/In the hedge/);

  fakeMap.dragPinTo(movedBy(HERE, { east: 100 }));
  await screen.findByText('No spot within 25 m of your pin.');
  expect(screen.queryByText(/Check the pin|Also nearby/)).toBeNull();
});

test('a fix that comes after the map was tapped leaves the pin where it was put', async () => {
  const { device } = await renderOutdoors();
  const fix = held();
  device.location.currentPosition = () => fix.promise;
  await press('New spot');
  await screen.findByText(/^Finding you/);
  fakeMap.tap(EAST);
  fix.release(fixAt());
  expect(await screen.findByText('300 m from you')).toBeOnTheScreen();
});

test('with no fix the pin is put by hand, and a withdrawn permission leaves the coordinates field', async () => {
  const { device } = await renderOutdoors({ fix: { outcome: 'unavailable' } });
  await press('New spot');
  await screen.findByText(/^Your position was not found/);
  expect(screen.getByLabelText('Continue')).toBeDisabled();
  fakeMap.tap(HERE);
  await screen.findByText('No spot within 25 m of your pin.');
  expect(screen.queryByText(/^Your position was not found/)).toBeNull();

  device.location.result = { outcome: 'denied' };
  await press(/^Use my position/);
  expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('51.50740° N, 0.12780° W');
  expect(screen.getByLabelText('Continue')).toBeEnabled();
});

test('in manual mode "Pick on a map" frames the region, and each tap zooms in on the pin', async () => {
  const { device } = await renderOutdoors({ settings: { location_mode: 'manual' } });
  await press('New spot');
  await press('Pick on a map');
  expect(fakeMap.bounds()).toEqual(regionById(ANN.region_id).bounds);

  fakeMap.tap(HERE);
  await screen.findByText('Tap again to place it exactly');
  for (let taps = 0; taps < 3; taps++) fakeMap.tap(EAST);
  await screen.findByText('No spot within 25 m of your pin.');
  expect(screen.queryByText('Tap again to place it exactly')).toBeNull();
  expect(metresBetween(centreOf(fakeMap.bounds()), EAST)).toBeLessThan(1);
  expect(device.location.prompts).toBe(0);
});

test("Android's Back steps from the details to the place", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderOutdoors();
  await startAtDevice();
  await press('Continue');
  await screen.findByLabelText('Description');
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.getByLabelText('Continue')).toBeOnTheScreen();
});

test('a report that cannot be stored stays on the form, and goes once it can be', async () => {
  const { device, requests } = await renderOutdoors();
  await startAtDevice();
  await press('Continue');
  device.storage.isFull = true;
  await submit('Cans by the bus stop');
  await screen.findByText(/could not be (saved|stored)/i);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cans by the bus stop');
  expect(posted(requests)).toEqual([]);

  device.storage.isFull = false;
  await press('Submit');
  await waitFor(() => expect(posted(requests)[0]).toMatchObject({ text: 'Cans by the bus stop' }));
});

test('a kill between queueing a report and clearing its draft neither repeats it nor swallows the next', async () => {
  const killed = (await renderOutdoors()).device.storage;
  await startAtDevice();
  await press('Continue');
  const write = killed.set;
  killed.set = (key, value) =>
    key.endsWith('new-spot-draft') && !value.includes('Cans') ? held().promise : write(key, value);
  await submit('Cans by the bus stop');
  await screen.findByLabelText('Add update');
  screen.unmount();

  const { device } = await renderOutdoors({
    fix: fixAt(EAST),
    prepare: ({ storage }) => killed.values.forEach((value, key) => storage.values.set(key, value)),
  });
  // Gone at once, since the outbox remembers only its latest ids.
  await waitFor(() =>
    expect([...device.storage.values.keys()].join()).not.toContain('new-spot-draft'),
  );
  await startAtDevice();
  await press('Continue');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  await submit('Bags in the hedge');
  await screen.findByLabelText('Add update');
  await press('Back');
  expect(await screen.findByText('2 waiting to send')).toBeOnTheScreen();
});

test('what was written for the wrong match goes along to the right one, or to a new spot', async () => {
  const gate = sampleSpot({ ...movedBy(HERE, { east: 20 }), description: 'At the gate' });
  await renderOutdoors({ spots: [bench, gate] });
  await startAtDevice();
  await press(/Behind the bench.*add to this spot/);
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Two bags of cans');
  await press('Cleared');
  await press(/^Take a photo/);
  await press(/^No number plates/);
  await press('Use photo');
  await screen.findByText('Photo attached');

  await press('Back');
  await press(/At the gate.*add to this spot/);
  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('Two bags of cans');
  expect(screen.getByLabelText('Cleared')).toBeChecked();

  await press('Back');
  await press("It's a different place");
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Two bags of cans');
  expect(screen.getByText('Photo attached')).toBeOnTheScreen();
});

test('a pin is no longer called "your position" after a walk with the phone put away', async () => {
  const { device } = await renderOutdoors();
  await startAtDevice();
  device.location.result = fixAt(EAST);
  await act(async () => device.lifecycle.returnToApp());
  expect(await screen.findByText('300 m from you')).toBeOnTheScreen();
});
