import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { shared } from '../../lib/turns';
import type { LocationService, Position, PositionResult } from '../location';
import { createPermissionRequest } from './locationPermission';

const GOOD_ACCURACY_M = 15;
const WAIT_FOR_FIRST_FIX_MS = 12_000;
const WAIT_FOR_BETTER_FIX_MS = 3000;
const FRESH_MS = 5000;

/** iOS starts with the last fix it had. Android does not, and dates its fixes by another clock. */
function isLeftOver({ timestamp }: GeolocationResponse): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > FRESH_MS;
}

/**
 * Watches for a few seconds, since a first fix is often too rough for the 25 m rule. It also avoids
 * getCurrentPosition, which on Play Services ignores its time-out and can call back twice.
 */
function bestFix(): Promise<PositionResult> {
  return new Promise(resolve => {
    let best: Position | undefined;
    let timer = setTimeout(finish, WAIT_FOR_FIRST_FIX_MS);

    function finish(refusal?: PositionResult) {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
      resolve(
        refusal ?? (best ? { outcome: 'found', position: best } : { outcome: 'unavailable' }),
      );
    }

    function consider(fix: GeolocationResponse) {
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = fix.coords;
      if (accuracyM < 0 || isLeftOver(fix)) return;
      if (!best) {
        clearTimeout(timer);
        timer = setTimeout(finish, WAIT_FOR_BETTER_FIX_MS);
      }
      if (!best || accuracyM <= best.accuracyM) best = { lat, lng, accuracyM };
      if (accuracyM <= GOOD_ACCURACY_M) finish();
    }

    const watch = Geolocation.watchPosition(
      consider,
      // Both systems also report "unavailable" while they are still searching.
      error => error.code === error.PERMISSION_DENIED && finish({ outcome: 'denied' }),
      { enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0, interval: 1000 },
    );
  });
}

export function createLocation(): LocationService {
  Geolocation.setRNConfiguration({
    // On iOS the library asks again by itself once "Allow Once" has run out.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Falls back to Android's own provider on a phone without Play Services.
    locationProvider: 'playServices',
  });
  // The library loses track of requests that overlap.
  const ask = shared(createPermissionRequest());
  let watching = false;

  async function currentPosition(): Promise<PositionResult> {
    if (!(await ask())) return { outcome: 'denied' };
    watching = true;
    return bestFix().finally(() => (watching = false));
  }

  return {
    // On iOS, asking would end the watch that is under way.
    requestPermission: async () => watching || ask(),
    currentPosition: shared(currentPosition),
  };
}
