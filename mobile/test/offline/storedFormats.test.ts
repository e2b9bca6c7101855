import { z } from 'zod';
import { updateDraftSchema } from '../../src/history/draft';
import { recordFormat } from '../../src/lib/records';
import { selectQueue } from '../../src/offline/outbox';
import { draftSchema } from '../../src/places/draft';
import { createStore } from '../../src/store';
import { restoreSignIn } from '../../src/store/signIn';
import { fakeDevice } from '../support/fakeDevice';
import { NOW } from '../support/samples';
// What a phone held under that release. Never edit a sample: add one for a new format.
import sample from './stored/1.0.0.json';

test('all that release 1.0.0 stored still opens', async () => {
  const device = fakeDevice({ now: () => NOW });
  await device.vault.write(JSON.stringify(sample.vault));
  for (const [key, value] of Object.entries(sample.storage)) {
    await device.storage.set(key, JSON.stringify(value));
  }
  const store = createStore({ ...device, transport: {} });

  await store.dispatch(restoreSignIn());

  const { account, settings, values, outbox, cache } = store.getState();
  expect(account.profile).toMatchObject({ username: 'ann', points_total: 5 });
  expect(settings).toMatchObject({ theme: 'dark', location_mode: 'device', unsynced: true });
  expect(outbox.finished).toHaveLength(1);
  expect(selectQueue(store.getState())).toMatchObject([
    { text: 'Nets on the rocks', place: { lat: 35 }, reason: { code: 'outside_regions' } },
    { state: 'choice', photo: expect.stringMatching(/jpg$/), matches: [{ status: 'cleared' }] },
    { discarded: true, delivery: 'unanswered' },
    { state: 'waiting', text: 'Wieder Müll 🗑️', status_reported: 'has_trash' },
  ]);
  const [spotId] = Object.keys(cache.spots);
  expect(draftSchema.parse(values['new-spot-draft']).text).toBe('Half typed');
  expect(updateDraftSchema.parse(values[`update-draft-${spotId}`]).form.text).toBe('Still here');
  expect(cache).toMatchObject({
    pins: { [spotId]: { value: { id: spotId } } },
    saved: { [spotId]: { value: true } },
    histories: { [spotId]: { value: { updates: [{ text: 'Two bags collected' }, {}] } } },
    scored: { value: [{ kind: 'revisit' }] },
  });
});

test('a record passes through each upgrade that came after it was written', () => {
  const wrap = note => ({ note });
  const first = recordFormat(z.string());
  const second = recordFormat(z.object({ note: z.string() }), [wrap]);
  const third = recordFormat(z.array(z.string()), [wrap, ({ note }) => [note]]);

  expect(third.decode(first.encode('Cans'))).toEqual(['Cans']);
  expect(third.decode(second.encode({ note: 'Cans' }))).toEqual(['Cans']);
});
