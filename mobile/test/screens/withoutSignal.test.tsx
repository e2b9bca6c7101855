import { fireEvent, screen } from '@testing-library/react-native';
import { boundsAround } from '@tidyround/core';
import { fakeMap } from '../support/FakeMap';
import { refusal, renderApp } from '../support/renderApp';
import { HERE, sampleSpot } from '../support/samples';

const spot = sampleSpot();
const POST_UPDATE = `POST /spots/${spot.id}/updates`;
const listed = { 'GET /spots': () => ({ spots: [spot], clusters: [], next_cursor: null }) };

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function sendUpdate() {
  await press(/^Update/);
  await press('Cleared', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Two bags collected');
  await press('Send update');
}

test('when the phone cannot store an update, the form stays and says so', async () => {
  const { device } = await renderApp({ replies: listed });
  device.storage.isFull = true;

  await sendUpdate();

  expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
  expect(screen.getByDisplayValue('Two bags collected')).toBeVisible();
});

test('a spot placed on the map without signal gets a waiting pin and a count on Home', async () => {
  await renderApp({
    settings: { location_mode: 'device' },
    prepare: device => device.connectivity.set(false),
  });
  fakeMap.moveTo(boundsAround(HERE, 300));

  await press('New spot');
  await screen.findByRole('button', { name: 'Continue' });
  fakeMap.tap(HERE);
  await press('Continue');
  fireEvent.changeText(await screen.findByLabelText('Description'), 'Cans by the gate');
  await press('This is a public place', 'checkbox');
  await press('Submit');
  await screen.findByRole('button', { name: 'Add update' });
  await press('Back');

  expect(await screen.findByRole('button', { name: /Has trash.*waiting to send/ })).toBeVisible();
  expect(screen.getByRole('button', { name: '1 waiting to send' })).toBeVisible();
});

test('a report that may have landed offers only its text for editing', async () => {
  const { replies } = await renderApp({ replies: listed });
  const wasSent = new Promise(resolve => {
    replies[POST_UPDATE] = () => Promise.reject(refusal(502, 'bad_gateway')).finally(resolve);
  });
  await sendUpdate();
  await wasSent;

  await press('Edit update');

  expect(await screen.findByText(/only its text can change/)).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});
