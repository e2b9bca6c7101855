import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { boundsAround, movedBy } from '@tidyround/core';
import { createRef } from 'react';
import { animateToRegion } from 'react-native-maps';
import { toViewport } from '../../src/device/native/map/geometry';
import { GoogleMap } from '../../src/device/native/map/GoogleMap';

// Only Google's views are replaced. The clustering library is the real one.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const handle = { animateToRegion: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: View, ...handle };
});

const HERE = { lat: 51.45, lng: -2.59 };
const TOWN = boundsAround(HERE, 2000);

function pin(id, east, more = {}) {
  return { id, label: id, status: 'has_trash', ...movedBy(HERE, { east }), ...more };
}

const show = props => render(<GoogleMap initialBounds={TOWN} pins={[]} {...props} />);
const mapReports = (event, ...data) => fireEvent(screen.getByTestId('map'), event, ...data);
const tap = label => fireEvent.press(screen.getByLabelText(label));
const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });

beforeEach(() => {
  jest.useFakeTimers();
  animateToRegion.mockClear();
});

afterEach(() => jest.useRealTimers());

test.each([9, 40])('a tap on two pins %i m apart zooms until they part', metres => {
  const onPinsPress = jest.fn();
  show({ pins: [pin('gate', 0), pin('bench', metres), pin('bridge', 1500)], onPinsPress });
  expect(screen.getByLabelText('bridge')).toBeVisible();
  expect(screen.queryByLabelText('gate')).toBeNull();

  tap('2 spots');
  mapReports('regionChangeComplete', animateToRegion.mock.lastCall[0]);
  tap('gate');
  expect(onPinsPress.mock.calls).toEqual([[['gate']]]);
});

test('pins that no zoom can part are handed over together', () => {
  const onPinsPress = jest.fn();
  show({ pins: [pin('gate', 0), pin('post', 1)], onPinsPress });
  tap('2 spots');
  expect(onPinsPress).toHaveBeenCalledWith(['gate', 'post']);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('only plain pins are merged, and every other marker answers for itself', () => {
  const [onPress, onMove, onClusterPress] = [jest.fn(), jest.fn(), jest.fn()];
  const cluster = { ...HERE, count: 1250, open_count: 3, label: '1,250 spots' };
  show({
    pins: [pin('gate', 0), pin('match', 1, { highlighted: true, tag: 'A' })],
    clusters: [cluster],
    position: { ...HERE, accuracyM: 10 },
    placement: { point: HERE, radiusM: 25, onMove },
    onPress,
    onClusterPress,
  });
  expect(screen.getByLabelText('gate')).toBeVisible();
  expect(screen.getByLabelText('match')).toHaveTextContent('A');
  expect(screen.getByLabelText('1,250 spots')).toHaveTextContent('1.2k');

  tap('1,250 spots');
  expect(onClusterPress).toHaveBeenCalledWith(cluster);
  fireEvent(screen.getByLabelText('New spot pin'), 'dragEnd', at(1, 2));
  expect(onMove).toHaveBeenCalledWith({ lat: 1, lng: 2 });

  tap('Your position');
  mapReports('press', at(3, 181));
  mapReports('poiClick', at(5, 6));
  expect(onPress.mock.calls.flat()).toEqual([HERE, { lat: 3, lng: -179 }, { lat: 5, lng: 6 }]);
});

test('a pin is drawn once, and again when its status changes', () => {
  const isDrawing = () => screen.getByLabelText('gate').props.tracksViewChanges;
  show({ pins: [pin('gate', 0)] });
  act(() => jest.runOnlyPendingTimers());
  expect(isDrawing()).toBe(false);
  screen.rerender(
    <GoogleMap initialBounds={TOWN} pins={[pin('gate', 0, { status: 'cleared' })]} />,
  );
  expect(isDrawing()).toBe(true);
});

test('the first view is reported, and an early move is made again once the map is ready', () => {
  const [ref, onBoundsChange] = [createRef(), jest.fn()];
  const street = boundsAround(HERE, 100);
  show({ ref, onBoundsChange });
  ref.current.show(street);
  animateToRegion.mockClear();

  mapReports('mapReady');
  expect(onBoundsChange).toHaveBeenCalledWith(TOWN);
  expect(animateToRegion).toHaveBeenCalledWith(toViewport(street), expect.any(Number));
});

test.each([
  ['Android', { longitude: -179, longitudeDelta: -354 }],
  ['iOS', { longitude: 181, longitudeDelta: 6 }],
])('a view across the 180th meridian, as %s reports it', (_, longitudes) => {
  const onBoundsChange = jest.fn();
  show({ onBoundsChange });
  mapReports('regionChangeComplete', { latitude: -17, latitudeDelta: 2, ...longitudes });
  expect(onBoundsChange).toHaveBeenCalledWith({ west: 178, south: -18, east: -176, north: -16 });
});

test('the reported view reaches under the floating controls', () => {
  const onBoundsChange = jest.fn();
  show({ onBoundsChange, padding: { top: 100, bottom: 50 } });
  mapReports('layout', { nativeEvent: { layout: { height: 550 } } });
  mapReports('regionChangeComplete', {
    latitude: 0,
    longitude: 0,
    latitudeDelta: 4,
    longitudeDelta: 2,
  });
  expect(onBoundsChange).toHaveBeenCalledWith({ west: -1, south: -2.5, east: 1, north: 3 });
});
