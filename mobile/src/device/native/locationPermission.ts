import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

/** An approximate grant is enough. The library's own request would ask for more at every fix. */
async function requestOnAndroid(): Promise<boolean> {
  const { ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine } =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(coarse)) return true;
  // The request fails when the app is no longer on screen.
  const answers = await PermissionsAndroid.requestMultiple([coarse, fine]).catch(() => null);
  return answers?.[coarse] === PermissionsAndroid.RESULTS.GRANTED;
}

function promptOnIos(): Promise<boolean> {
  return new Promise(resolve =>
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    ),
  );
}

/** Asking for a fix is refused at once without permission, so running out of time means yes. */
function checkOnIos(): Promise<boolean> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 1 },
    ),
  );
}

export function createPermissionRequest(): () => Promise<boolean> {
  if (Platform.OS === 'android') return requestOnAndroid;

  // iOS answers requestAuthorization once after launch, and from then on only when it changes.
  let prompted: Promise<boolean> | undefined;
  return () => (prompted ? prompted.then(checkOnIos) : (prompted = promptOnIos()));
}
