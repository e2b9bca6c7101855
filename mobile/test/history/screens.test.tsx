import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderApp } from '../support/renderApp';
import { ANN } from '../support/samples';
import { BOB, historyOf } from './samples';

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const note = () => screen.getByLabelText('Note (optional)');

/** The app on Home, listing one spot. Nothing answers an update, so it stays in the outbox. */
function appWith(detail, { replies = {}, ...options } = {}) {
  return renderApp({
    ...options,
    replies: {
      'GET /spots': () => ({ spots: [detail.spot], next_cursor: null }),
      [`GET /spots/${detail.spot.id}`]: () => detail,
      ...replies,
    },
  });
}

async function writeUpdate(text: string) {
  await tap(/^Update/);
  await tap('Cleared', 'radio');
  fireEvent.changeText(note(), text);
}

const storedIn = (device, part: string) =>
  [...device.storage.values].filter(([key]) => key.includes(part));

function restartWith(detail, entries) {
  screen.unmount();
  const prepare = device => entries.forEach(entry => device.storage.values.set(...entry));
  return appWith(detail, { prepare });
}

describe('Add update', () => {
  const detail = historyOf([3, 'has_trash']);
  const sentIds = ({ requests }) =>
    requests.filter(({ name }) => name.startsWith('POST /spots')).map(({ body }) => body.id);

  /** Sends an update, and gives its stored draft as it was just before. */
  async function sendOne() {
    const app = await appWith(detail);
    await writeUpdate('Two bags');
    await waitFor(() => expect(storedIn(app.device, 'update-draft')).toHaveLength(1));
    const draft = storedIn(app.device, 'update-draft');
    await tap('Send update');
    await waitFor(() => expect(sentIds(app)).not.toEqual([]));
    return { ...app, draft, id: sentIds(app)[0] };
  }

  test('stays filled in when the phone cannot store the update, and then sends it', async () => {
    const { device } = await appWith(detail);
    await writeUpdate('Two bags');
    device.storage.isFull = true;
    await tap('Send update');
    expect(await screen.findByText(/could not (be )?(save|store)/i)).toBeOnTheScreen();
    expect(note()).toHaveDisplayValue('Two bags');

    device.storage.isFull = false;
    await tap('Send update');
    expect(await screen.findByText('Your report is safe on this phone')).toBeOnTheScreen();
  });

  test('starts empty after a kill between queueing an update and clearing its draft', async () => {
    const { device, draft } = await sendOne();
    await restartWith(detail, [...device.storage.values, ...draft]);
    await tap(/^Update/);
    expect(note()).toHaveDisplayValue('');
  });

  test.each([
    ['repeats its id when sent as it is', () => {}, true],
    ['is a new report once reworded', () => fireEvent.changeText(note(), 'Three bags'), false],
  ])('a draft that the outbox no longer remembers %s', async (_, change, isRepeat) => {
    const { draft, id } = await sendOne();
    const app = await restartWith(detail, draft);
    await tap(/^Update/);
    change();
    await tap('Send update');
    await waitFor(() => expect(sentIds(app)).not.toEqual([]));
    expect(sentIds(app)[0] === id).toBe(isRepeat);
  });

  test('lets a resumed draft be discarded', async () => {
    const { device } = await appWith(detail);
    await writeUpdate('Two bags');
    await tap('Back');
    await tap(/^Update/);
    await tap('Discard draft');
    expect(note()).toHaveDisplayValue('');
    await waitFor(() => expect(storedIn(device, 'update-draft')).toEqual([]));
  });

  test('gives the keyboard the room of the status buttons, and keeps their choice', async () => {
    const frame = { endCoordinates: { screenX: 0, screenY: 300, width: 320, height: 268 } };
    await appWith(detail);
    await writeUpdate('Two bags');
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', frame));
    expect(screen.queryByRole('radio', { name: 'No change' })).toBeNull();
    await tap('Done');
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', frame));
    expect(screen.getByRole('radio', { name: 'Cleared' })).toBeChecked();
  });

  test('leads to the settings when the camera is refused, and keeps the note', async () => {
    const { device } = await appWith(detail);
    device.picker.result = { outcome: 'denied' };
    await writeUpdate('Two bags');
    await tap(/^Take a photo/);
    await tap('Open settings');
    expect(device.links.opened).toEqual(['app-settings:']);
    expect(note()).toHaveDisplayValue('Two bags');
  });
});

test("Spot detail folds a blocked person's posts away and marks one's own hidden entry", async () => {
  const detail = historyOf(
    [9, 'has_trash', { text: 'Rude words from Bob', photo_key: 'bobs' }],
    [5, 'cleared', { author: ANN, photo_key: 'anns', points_awarded: 7 }],
    [2, 'cleared', { author: ANN, text: 'Flagged', hidden: true, points_awarded: 5 }],
  );
  await appWith(detail, { replies: { 'GET /blocks': () => ({ users: [BOB] }) } });
  await tap(/^Cleared/);

  expect(await screen.findByText(/You blocked this person/)).toBeOnTheScreen();
  expect(screen.queryByText('Rude words from Bob')).toBeNull();
  expect(screen.getAllByRole('button', { name: /photo of/i })).toHaveLength(1);
  expect(screen.getByText('Hidden from others')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ points$/)).toHaveTextContent('7 points');
});
