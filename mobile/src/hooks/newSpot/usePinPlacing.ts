import type { Point } from '@tidyround/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Place } from '../../places/draft';
import { usePosition } from '../location/usePosition';

/** Puts the pin by hand or by the device. A fix that comes late never undoes the hand's work. */
export function usePinPlacing(onPlace: (place: Place | null) => unknown) {
  const locator = usePosition({ onFocus: true });
  const [foundNothing, setFoundNothing] = useState(false);
  const awaitsFix = useRef(false);

  const stopWaiting = useCallback(() => {
    awaitsFix.current = false;
    setFoundNothing(false);
  }, []);
  useEffect(() => stopWaiting, [stopWaiting]);

  function moveTo(point: Point | null) {
    stopWaiting();
    onPlace(point && { point: { lat: point.lat, lng: point.lng }, accuracyM: null });
  }

  async function moveToDevice() {
    awaitsFix.current = true;
    const position = await locator.locate();
    if (!awaitsFix.current) return;
    setFoundNothing(!position);
    if (!position) return;
    const { accuracyM, ...point } = position;
    onPlace({ point, accuracyM });
  }

  return {
    ...locator,
    foundNothing: foundNothing && locator.failed,
    moveTo,
    moveToDevice,
    stopWaiting,
  };
}
