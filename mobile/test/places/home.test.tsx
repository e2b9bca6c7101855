import { act, screen, waitFor } from '@testing-library/react-native';
import { boundsAround, centreOf, metresBetween, movedBy } from '@tidyround/core';
import { searchRegions } from '@tidyround/core/regions';
import { RefreshControl } from 'react-native';
import { fakeMap } from '../support/FakeMap';
import { HERE, sampleSpot } from '../support/samples';
import { fixAt, held, press, renderOutdoors } from './outdoors';

const FAR = movedBy(HERE, { east: 3000 });

const expectCentredOn = point =>
  waitFor(() => expect(metresBetween(centreOf(fakeMap.bounds()), point)).toBeLessThan(1));

function comeBackAt(device, point) {
  device.location.result = fixAt(point);
  return act(async () => device.lifecycle.returnToApp());
}

test('the map follows someone who walks off its edge, unless they were looking elsewhere', async () => {
  const { device } = await renderOutdoors();
  await expectCentredOn(HERE);
  await comeBackAt(device, movedBy(HERE, { east: 100 }));
  await expectCentredOn(HERE);
  await comeBackAt(device, FAR);
  await expectCentredOn(FAR);

  const elsewhere = boundsAround(movedBy(HERE, { north: 9000 }), 500);
  fakeMap.moveTo(elsewhere);
  await comeBackAt(device, HERE);
  expect(fakeMap.bounds()).toEqual(elsewhere);
});

test('a region chosen far from the device stays in view, and List shows that region', async () => {
  const [paris] = searchRegions('paris');
  await renderOutdoors({ settings: { region_id: paris.id } });
  await screen.findByText('No spots here yet. Add the first one.');
  expect(fakeMap.bounds()).toEqual(paris.bounds);
  await press('List');
  expect(await screen.findByRole('radio', { name: 'Region' })).toBeChecked();
});

test('with no region and no fix Home says so, and takes the region of the first fix', async () => {
  const { device } = await renderOutdoors({
    settings: { region_id: null },
    fix: { outcome: 'unavailable' },
  });
  await screen.findByLabelText('Choose region');
  await press('Near me');
  await screen.findByText(/^Your position was not found/);

  await comeBackAt(device, HERE);
  await screen.findByLabelText('Region: Greater London');
  await expectCentredOn(HERE);
  expect(screen.queryByText(/^Your position was not found/)).toBeNull();
});

test('panning keeps the pins while it loads, and cancels the request for the view it left', async () => {
  const { replies, requests } = await renderOutdoors({ spots: [sampleSpot()] });
  await expectCentredOn(HERE);
  await screen.findByLabelText(/^Has trash spot/);
  replies['GET /spots'] = () => held().promise;
  const requestFor = ({ west }) =>
    requests.find(({ params }) => params.bbox?.startsWith(`${west},`));

  const [passed, reached] = [boundsAround(HERE, 700), boundsAround(HERE, 900)];
  fakeMap.moveTo(passed);
  await waitFor(() => expect(requestFor(passed)).toBeDefined());
  fakeMap.moveTo(reached);
  await waitFor(() => expect(requestFor(passed).signal.aborted).toBe(true));
  await waitFor(() => expect(requestFor(reached).signal.aborted).toBe(false));
  expect(screen.getByLabelText(/^Has trash spot/)).toBeOnTheScreen();
});

test('without signal the pins stay, with their age', async () => {
  const { device } = await renderOutdoors({ spots: [sampleSpot()] });
  await screen.findByLabelText(/^Has trash spot/);
  await act(async () => device.connectivity.set(false));
  expect(await screen.findByText(/^No connection. Loaded/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Has trash spot/)).toBeOnTheScreen();
});

test('pulling the Nearby list down takes a new fix and brings new spots', async () => {
  const spots = [sampleSpot()];
  const { device } = await renderOutdoors({ spots });
  await expectCentredOn(HERE);
  await press('List');
  await screen.findByText('0 m away');

  spots.push(sampleSpot({ ...FAR, description: 'In the hedge' }));
  device.location.result = fixAt(FAR);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('In the hedge')).toBeOnTheScreen();
  expect(screen.getByText('3.0 km away')).toBeOnTheScreen();
});
