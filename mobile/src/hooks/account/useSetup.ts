import { useState } from 'react';
import { useDevice } from '../../device/context';
import { useAttempt } from '../common/useAttempt';
import { useLocationMode } from '../location/useLocationMode';
import { useRegionLookup } from '../location/useRegionAt';
import { useSettings } from './useSettings';

/** Setup always ends with a region: the one around the device, or else one picked from the list. */
export function useSetup() {
  const { location } = useDevice();
  const { change } = useSettings();
  const { mode, chooseDevice, chooseManual } = useLocationMode();
  const lookUpRegion = useRegionLookup();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);

  const finish = (regionId: string) => change({ region_id: regionId, setup_done: true });

  async function regionAroundDevice() {
    if (!(await chooseDevice())) return null;
    const fix = await location.currentPosition();
    return fix.outcome === 'found' ? lookUpRegion(fix.position).catch(() => null) : null;
  }

  return {
    picking,
    locating: attempt.busy,
    notFound: picking && mode === 'device',
    finish,
    back: () => setPicking(false),
    locate: () =>
      attempt.run(async () => {
        const region = await regionAroundDevice();
        if (region) finish(region.id);
        else setPicking(true);
      }),
    pickByHand() {
      chooseManual();
      setPicking(true);
    },
  };
}
