import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createLocation } from '../../src/device/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } =
  PermissionsAndroid.PERMISSIONS;
const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const WATCH_ID = 1000;

const failure = name => ({ ...CODES, code: CODES[name] });
const pass = ms => jest.advanceTimersByTimeAsync(ms);
const found = (lat, accuracyM) => ({ outcome: 'found', position: { lat, lng: 7, accuracyM } });

async function sendFix(latitude, accuracy, ageMs = 0) {
  await pass(500);
  const [onFix] = Geolocation.watchPosition.mock.lastCall;
  onFix({ coords: { latitude, longitude: 7, accuracy }, timestamp: Date.now() - ageMs });
}

async function sendFailure(name) {
  await pass(500);
  const [, onError] = Geolocation.watchPosition.mock.lastCall;
  onError(failure(name));
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(Geolocation).forEach(method => method.mockReset());
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
});

afterEach(() => jest.useRealTimers());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => name === COARSE);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockReset();
  });

  test('a good fix ends the watch at once, and an approximate grant brings no prompt', async () => {
    const result = createLocation().currentPosition();
    await sendFailure('POSITION_UNAVAILABLE');
    await sendFix(50, 80);
    await sendFix(51, 6);
    expect(await result).toEqual(found(51, 6));
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('rough fixes give the best of them, even when the clock is wrong', async () => {
    const result = createLocation().currentPosition();
    await sendFix(50, 2000);
    await sendFix(51, 60, 3_600_000);
    await sendFix(52, 90);
    await pass(3000);
    expect(await result).toEqual(found(51, 60));
  });

  test('silence ends as unavailable, and callers share one watch', async () => {
    const location = createLocation();
    const results = Promise.all([location.currentPosition(), location.currentPosition()]);
    await pass(12_000);
    expect(await results).toEqual([{ outcome: 'unavailable' }, { outcome: 'unavailable' }]);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('the prompt is answered %s', async (answer, allowed) => {
    PermissionsAndroid.check.mockResolvedValue(false);
    PermissionsAndroid.requestMultiple.mockResolvedValue({ [COARSE]: answer, [FINE]: 'denied' });
    expect(await createLocation().requestPermission()).toBe(allowed);
  });

  test('a prompt that cannot be shown grants nothing', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    PermissionsAndroid.requestMultiple.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
    expect(await createLocation().currentPosition()).toEqual({ outcome: 'denied' });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    // Only the first request after launch is ever answered.
    Geolocation.requestAuthorization.mockImplementationOnce(allow => allow());
    Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError(failure('TIMEOUT')));
  });

  test('a left-over or invalid fix is skipped, and a second request does not hang', async () => {
    const location = createLocation();
    expect(await location.requestPermission()).toBe(true);
    const result = location.currentPosition();
    await sendFix(49, 5, 60_000);
    await sendFix(50, -1);
    await sendFix(51, 8);
    expect(await result).toEqual(found(51, 8));
  });

  test('permission withdrawn between two fixes is reported', async () => {
    const location = createLocation();
    await location.requestPermission();
    Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
      onError(failure('PERMISSION_DENIED')),
    );
    expect(await location.currentPosition()).toEqual({ outcome: 'denied' });
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  test('a second screen that asks leaves the watch under way alone', async () => {
    const location = createLocation();
    const result = location.currentPosition();
    await pass(500);
    expect(await location.requestPermission()).toBe(true);
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
    await sendFix(51, 8);
    expect(await result).toEqual(found(51, 8));
  });

  test('permission withdrawn during a watch is reported', async () => {
    const result = createLocation().currentPosition();
    await sendFailure('PERMISSION_DENIED');
    expect(await result).toEqual({ outcome: 'denied' });
  });
});
