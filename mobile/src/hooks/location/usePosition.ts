import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../device/context';
import type { LocationService, Position, PositionResult } from '../../device/location';
import { useLocationMode } from './useLocationMode';

interface Locating {
  /** The last fix taken for this screen. */
  position?: Position;
  locating: boolean;
  /** The last attempt found nothing. */
  failed: boolean;
}

const IDLE: Locating = { locating: false, failed: false };

async function takeFix(location: LocationService): Promise<PositionResult> {
  return (await location.requestPermission()) ? location.currentPosition() : { outcome: 'denied' };
}

/**
 * The device's position, which manual mode never asks for. With `onFocus`, a fix is taken whenever
 * the screen comes into view. A refused permission switches the app to manual mode.
 */
export function usePosition({ onFocus = false } = {}) {
  const { location, lifecycle } = useDevice();
  const { mode, refuse } = useLocationMode();
  const usesDevice = mode === 'device';
  const [state, setState] = useState(IDLE);
  const underWay = useRef<Promise<PositionResult>>(undefined);

  /** Always a fresh fix, or null. */
  async function locate(): Promise<Position | null> {
    if (!usesDevice) return null;
    setState(last => ({ ...last, locating: true, failed: false }));
    const result = await (underWay.current ??= takeFix(location));
    underWay.current = undefined;
    if (result.outcome === 'denied') refuse();
    const found = result.outcome === 'found' ? result.position : null;
    setState(last => ({ position: found ?? last.position, locating: false, failed: !found }));
    return found;
  }

  const watching = useIsFocused() && onFocus && usesDevice;
  const refresh = useEffectEvent(locate);
  useEffect(() => {
    if (!watching) return;
    void refresh();
    return lifecycle.onForeground(() => refresh());
  }, [watching, lifecycle]);

  return { ...(usesDevice ? state : IDLE), usesDevice, locate };
}
