import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BOB, historyOf } from '../history/samples';
import { held, press, renderOutdoors } from '../places/outdoors';
import { renderApp } from '../support/renderApp';
import { ANN, NOW, sampleSpot, sampleUpdate } from '../support/samples';

/** A read that is answered once, so nothing is refreshed after a write. */
const once = reply => jest.fn(() => held().promise).mockReturnValueOnce(reply);

async function startReport(text: string) {
  await press('New spot');
  await screen.findByText(/^Your position/);
  await press('Continue');
  fireEvent.changeText(await screen.findByLabelText('Description'), text);
}

describe('an error that stops the screens', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  test('offers a way back, to the report that was being written', async () => {
    const { replies } = await renderOutdoors();
    await startReport('Cans by the bus stop');
    await press('Back');
    await press('Back');
    replies['GET /stats'] = () => ({});

    await press('Community');
    await press('Try again');

    await press('New spot');
    await press('Continue');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Cans by the bus stop');
  });

  test('is shown when storage cannot be read, in place of an empty outbox', async () => {
    await renderApp({
      prepare: ({ storage }) => jest.spyOn(storage, 'keys').mockRejectedValueOnce(new Error()),
    });
    await press('Try again');
    expect(await screen.findByLabelText('New spot')).toBeOnTheScreen();
  });
});

test('signing out says first that an unfinished report will be lost', async () => {
  await renderOutdoors();
  await startReport('Cans by the bus stop');
  for (const label of ['Back', 'Back', 'Profile', 'Settings', 'Sign out']) await press(label);
  expect(await screen.findByText(/discards 1 unfinished report/)).toBeOnTheScreen();
});

test('a block folds posts away at once on a weak signal', async () => {
  const detail = historyOf([9, 'has_trash', { text: 'Rude words from Bob' }]);
  await renderApp({
    replies: {
      'GET /spots': once({ spots: [detail.spot], next_cursor: null }),
      [`GET /spots/${detail.spot.id}`]: once(detail),
      'GET /blocks': once({ users: [] }),
      [`PUT /blocks/${BOB.id}`]: () => '',
    },
  });
  for (const label of [/^Has trash,/, 'Flag update', `Block ${BOB.username}`]) await press(label);
  expect(await screen.findByText(/You blocked this person/)).toBeOnTheScreen();
});

describe('on Profile with a weak signal', () => {
  const contribution = (description: string) =>
    sampleUpdate(sampleSpot({ description, created_at: NOW.toISOString() }), { author: ANN });
  const [cans, bags] = ['Cans by the gate', 'Bags in the hedge'].map(contribution);
  const effects = { points_lost: 10, status_becomes: null, spot_deleted: true };

  async function openProfile(replies) {
    await renderApp({
      replies: {
        'GET /me/updates': once({ updates: [cans, bags], next_cursor: null }),
        [`GET /updates/${cans.id}`]: once({ update: cans }),
        ...replies,
      },
    });
    await press('Profile');
    await screen.findByText(cans.text);
  }

  const pressNth = (label, index) => fireEvent.press(screen.getAllByLabelText(label)[index]);

  test('an edit shows at once, and the next edit starts from it', async () => {
    const text = 'Cans and glass by the gate';
    await openProfile({ [`PATCH /updates/${cans.id}`]: () => ({ update: { ...cans, text } }) });
    pressNth('Edit update', 0);
    fireEvent.changeText(await screen.findByLabelText('Description'), text);
    await press('Save changes');

    await screen.findByText(text);
    pressNth('Edit update', 0);
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(text);
  });

  test('a deleted update leaves the list at once', async () => {
    await openProfile({
      [`GET /updates/${cans.id}/deletion`]: () => effects,
      [`DELETE /updates/${cans.id}`]: () => '',
    });
    pressNth('Delete update', 0);
    await press('Delete');

    await screen.findByText('Update deleted');
    await waitFor(() => expect(screen.queryAllByText(cans.text).length).toBe(0));
    expect(screen.getByText(bags.text)).toBeOnTheScreen();
  });

  test('a question that comes late neither replaces the open one nor spins for ever', async () => {
    const late = held();
    await openProfile({
      [`GET /updates/${cans.id}/deletion`]: () => late.promise,
      [`GET /updates/${bags.id}/deletion`]: () => effects,
    });
    pressNth('Delete update', 0);
    pressNth('Delete update', 1);
    await screen.findByText(/lose the 10 points/);

    await act(async () => late.release({ ...effects, points_lost: 12 }));
    expect(screen.getByText(/lose the 10 points/)).toBeOnTheScreen();
    await press('Cancel');
    await waitFor(() =>
      screen.getAllByLabelText('Delete update').forEach(button => expect(button).toBeEnabled()),
    );
  });
});
