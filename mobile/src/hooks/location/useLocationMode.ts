import { useDevice } from '../../device/context';
import { useSettings } from '../account/useSettings';

/** The one choice between the map with the device's location, and a region chosen by hand. */
export function useLocationMode() {
  const { location, links, lifecycle } = useDevice();
  const { settings, change } = useSettings();

  const chooseManual = () => change({ location_mode: 'manual', location_refused: false });
  const refuse = () => change({ location_mode: 'manual', location_refused: true });

  async function chooseDevice(): Promise<boolean> {
    const granted = await location.requestPermission();
    if (granted) change({ location_mode: 'device', location_refused: false });
    else refuse();
    return granted;
  }

  /** Opens the system's settings, and tries the permission again when the person comes back. */
  async function allowInSettings() {
    const unsubscribe = lifecycle.onForeground(() => {
      unsubscribe();
      void chooseDevice();
    });
    await links.openAppSettings();
  }

  return {
    mode: settings.location_mode,
    refused: settings.location_refused,
    chooseDevice,
    chooseManual,
    refuse,
    allowInSettings,
  };
}
