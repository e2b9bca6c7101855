import type { LocationService } from '../../../mobile/src/device/location';
import { controls } from './controls';

function ask() {
  const state = controls.read();
  controls.change({ locationPrompts: state.locationPrompts + 1 });
  return state;
}

export const location: LocationService = {
  requestPermission: async () => ask().permission !== 'denied',
  async currentPosition() {
    const { permission, position } = ask();
    return permission === 'granted' ? { outcome: 'found', position } : { outcome: permission };
  },
};
