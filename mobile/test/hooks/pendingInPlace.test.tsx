import { act, waitFor } from '@testing-library/react-native';
import { boundsAround, movedBy } from '@tidyround/core';
import { useMapSpots } from '../../src/hooks/spots/useMapSpots';
import { useOutbox } from '../../src/hooks/outbox/useOutbox';
import { useSaveToggle } from '../../src/hooks/spots/useSaveToggle';
import { useSpotHistory } from '../../src/hooks/history/useSpotHistory';
import { useSpotList } from '../../src/hooks/spots/useSpotList';
import { useSpotsAround } from '../../src/hooks/newSpot/useSpotsAround';
import { refusal, renderAppHook } from '../support/renderApp';
import { ANN, HERE, NOW, sampleDetail, sampleSpot, sampleUpdate } from '../support/samples';

const ID = '7c0f3a52-9a41-4b7e-b1d2-6e5f4a3b2c10';
const SENT_AT = NOW.toISOString();
const REPORT = {
  id: ID,
  ...HERE,
  text: 'Cans by the gate',
  photo: null,
  different_from: [],
  region_id: null,
};
const never = () => new Promise(() => {});
const listing = (...spots) => ({ spots, clusters: [], next_cursor: null });

function useEverywhere(spotId: string) {
  return {
    outbox: useOutbox(),
    history: useSpotHistory(spotId),
    list: useSpotList({ kind: 'region', regionId: ANN.region_id }).data,
    pins: useMapSpots(boundsAround(HERE, 500)).data?.spots,
  };
}

test('an update shows once in every render, from Submit until long after it has landed', async () => {
  const spot = sampleSpot();
  const update = sampleUpdate(spot, {
    id: ID,
    kind: 'revisit',
    status_reported: 'cleared',
    observed_at: SENT_AT,
    created_at: SENT_AT,
  });
  const after = sampleDetail(spot, [update, sampleUpdate(spot)]);
  const { result, history, replies, device } = await renderAppHook(() => useEverywhere(spot.id), {
    replies: {
      'GET /spots': () => listing(spot),
      [`GET /spots/${spot.id}`]: () => sampleDetail(spot),
    },
  });
  await waitFor(() => expect(result.current.history.data?.updates).toHaveLength(1));

  // A refresh that set out before the update, and comes back after it.
  let answerStaleRefresh;
  replies[`GET /spots/${spot.id}`] = () => new Promise(resolve => (answerStaleRefresh ??= resolve));
  replies['GET /spots'] = never;
  replies[`POST /spots/${spot.id}/updates`] = () => ({ spot: after.spot, update });
  await act(async () => {
    result.current.history.refetch();
  });
  await waitFor(() => expect(answerStaleRefresh).toBeDefined());
  await act(async () => device.connectivity.set(false));
  const report = { id: ID, spot_id: spot.id, status_reported: 'cleared', text: '', photo: null };
  await act(() => result.current.outbox.queueUpdate(report));
  const submitted = history.length - 1;
  expect(result.current.history.data.updates[0]).toMatchObject({
    pending: 'waiting',
    turn: { to: 'cleared', after_s: 86_400 },
  });

  await act(async () => device.connectivity.set(true));
  await waitFor(() => expect(result.current.history.data.spot.pending).toBeUndefined());
  await act(async () => answerStaleRefresh(sampleDetail(spot)));

  for (const shown of history.slice(submitted)) {
    expect(shown.history.data.updates.map(({ id }) => id)).toEqual([ID, spot.id]);
    expect(shown.history.data.summary.clear_count).toBe(1);
    expect(shown.list).toMatchObject([{ status: 'cleared', update_count: 2 }]);
    expect(shown.pins).toMatchObject([{ status: 'cleared' }]);
  }
});

test('a new spot stays in its list and on the map while they refresh', async () => {
  const spot = sampleSpot({ id: ID, created_at: SENT_AT, last_update_at: SENT_AT });
  const cluster = { ...HERE, count: 400, open_count: 3 };
  const { result, history, replies } = await renderAppHook(() => useEverywhere(ID), {
    replies: {
      'GET /spots': () => ({ ...listing(), clusters: [cluster] }),
      'POST /spots': () => ({ spot, update: sampleUpdate(spot) }),
    },
  });
  await waitFor(() => expect([result.current.list, result.current.pins]).toEqual([[], []]));
  replies['GET /spots'] = never;

  await act(() => result.current.outbox.queueSpot(REPORT));
  await waitFor(() => expect(result.current.history.data.updates[0].points_awarded).toBe(10));

  for (const shown of history.slice(history.findIndex(each => each.history.data))) {
    expect([shown.list, shown.pins, shown.history.data.updates]).toMatchObject(
      Array(3).fill([{ id: ID }]),
    );
  }
});

test('a history follows a queued spot that becomes an update to another', async () => {
  const match = sampleSpot();
  const { result } = await renderAppHook(() => useEverywhere(ID), {
    replies: {
      'POST /spots': () => Promise.reject(refusal(409, 'duplicate_spot', '', { spots: [match] })),
      [`POST /spots/${match.id}/updates`]: never,
    },
  });
  await act(() => result.current.outbox.queueSpot(REPORT));
  await waitFor(() => expect(result.current.history.data.spot.pending).toBe('choice'));

  await act(() => result.current.outbox.joinSpot(ID, match.id));

  expect(result.current.history.data).toMatchObject({
    spot: { id: match.id, update_count: 2, pending: 'waiting' },
    summary: null,
    updates: [{ id: ID, kind: 'revisit', text: REPORT.text }],
  });
});

test('a spot that the server no longer shows leaves its history, the list and the map', async () => {
  const spot = sampleSpot();
  const { result, replies } = await renderAppHook(() => useEverywhere(spot.id), {
    replies: {
      'GET /spots': () => listing(spot),
      [`GET /spots/${spot.id}`]: () => sampleDetail(spot),
    },
  });
  await waitFor(() => expect(result.current.history.data?.summary).toBeTruthy());

  replies[`GET /spots/${spot.id}`] = () => Promise.reject(refusal(404, 'not_found'));
  await act(() => result.current.history.refetch());

  await waitFor(() =>
    expect(result.current).toMatchObject({
      history: { data: undefined, error: { status: 404 } },
      list: [],
      pins: [],
    }),
  );
});

test("after an update is deleted, the server's new account of the spot replaces the old", async () => {
  const spot = sampleSpot();
  const clearUp = sampleUpdate(spot, { id: ID, kind: 'revisit', status_reported: 'cleared' });
  const updates = [clearUp, sampleUpdate(spot)];
  const { result } = await renderAppHook(() => useEverywhere(spot.id), {
    replies: {
      [`GET /spots/${spot.id}`]: () => sampleDetail(spot, [...updates]),
      [`DELETE /updates/${ID}`]: () => updates.shift(),
    },
  });
  await waitFor(() => expect(result.current.history.data?.summary.clear_count).toBe(1));

  await act(() => result.current.outbox.discard(ID));

  await waitFor(() => expect(result.current.history.data.summary.clear_count).toBe(0));
});

test('Retry during a slow call asks again instead of waiting', async () => {
  const spot = sampleSpot();
  const name = `GET /spots/${spot.id}`;
  const { result, replies, requests } = await renderAppHook(() => useSpotHistory(spot.id), {
    replies: { [name]: never },
  });
  await waitFor(() => expect(requests.map(request => request.name)).toContain(name));

  replies[name] = () => sampleDetail(spot);
  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.data?.updates).toHaveLength(1));
});

test('a slow answer for an old position never replaces a newer one', async () => {
  const there = movedBy(HERE, { east: 400 });
  const [oldMatch, newMatch] = [sampleSpot(), sampleSpot(there)];
  let answerOld;
  const { result, rerender } = await renderAppHook(point => useSpotsAround(point, 25), {
    initialProps: HERE,
    replies: {
      'GET /spots': () =>
        answerOld ? listing(newMatch) : new Promise(resolve => (answerOld = resolve)),
    },
  });
  await waitFor(() => expect(answerOld).toBeDefined());

  rerender(there);
  await waitFor(() => expect(result.current.data).toHaveLength(1));
  await act(async () => answerOld(listing(oldMatch)));

  expect(result.current.data).toMatchObject([{ id: newMatch.id, distance_m: 0 }]);
});

test('without signal, matches come from map pins and from queued spots', async () => {
  const { id, lat, lng, status, last_update_at } = sampleSpot(movedBy(HERE, { north: 20 }));
  const { result, rerender, device } = await renderAppHook(
    point => ({
      map: useMapSpots(boundsAround(HERE, 500)),
      around: useSpotsAround(point, 25),
      outbox: useOutbox(),
    }),
    {
      initialProps: null,
      replies: { 'GET /spots': () => listing({ id, lat, lng, status, last_update_at }) },
    },
  );
  await waitFor(() => expect(result.current.map.data?.spots).toHaveLength(1));
  await act(async () => device.connectivity.set(false));
  await act(() => result.current.outbox.queueSpot(REPORT));

  rerender(movedBy(HERE, { north: 5 }));

  await waitFor(() => expect(result.current.around.error?.code).toBe('offline'));
  expect(result.current.around.data).toMatchObject([
    { id: ID, unsent: true },
    { id, pinOnly: true },
  ]);
});

test('panning cancels the stale request and keeps the pins meanwhile', async () => {
  const { result, rerender, replies, requests } = await renderAppHook(useMapSpots, {
    initialProps: boundsAround(HERE, 500),
    replies: { 'GET /spots': () => listing(sampleSpot()) },
  });
  const views = () => requests.filter(request => request.params.bbox);
  await waitFor(() => expect(result.current.data?.spots).toHaveLength(1));
  replies['GET /spots'] = never;

  rerender(boundsAround(HERE, 600));
  await waitFor(() => expect(views()).toHaveLength(2));
  rerender(boundsAround(HERE, 700));

  await waitFor(() =>
    expect(
      views()
        .slice(1)
        .map(view => view.signal.aborted),
    ).toEqual([true, false]),
  );
  expect(result.current.data.spots).toHaveLength(1);
});

test('saving without signal says so, and leaves the spot unsaved', async () => {
  const { result, history } = await renderAppHook(() => useSaveToggle(ID));

  await act(() => expect(result.current.toggle()).rejects.toMatchObject({ code: 'offline' }));

  expect(history.at(-1).saved).toBe(false);
});
