import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const tap = async name => fireEvent.press(await screen.findByRole('button', { name }));

async function openSignIn(sms_enabled, replies = {}) {
  const config = { sms_enabled, contact_email: 'help@example.org' };
  const app = await renderApp({ as: null, replies: { 'GET /config': () => config, ...replies } });
  await tap('I am 18 or older');
  return app;
}

test('a phone number is taken as people write it, where the server has SMS', async () => {
  const { requests } = await openSignIn(true, { 'POST /auth/code': () => '' });
  await tap('Use a phone number');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '07700 900123');
  await tap('Send code');
  await screen.findByText(/with its country code/);

  fireEvent.changeText(screen.getByLabelText('Phone number'), '0044 (0)7700-900 123');
  await tap('Send code');
  await screen.findByText(/We sent it to \+447700900123/);
  const sent = requests.filter(request => request.name === 'POST /auth/code');
  expect(sent.map(request => request.body)).toEqual([{ phone: '+447700900123' }]);
});

test('without SMS no number is offered, and a failed request keeps the address', async () => {
  await openSignIn(false);
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'bo@example.org');
  await tap('Send code');
  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('bo@example.org');
  expect(screen.queryByText('Use a phone number')).toBeNull();
});
