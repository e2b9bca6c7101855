import { MINUTE_MS } from '@tidyround/core';
import { useEffect, useReducer } from 'react';
import { useDevice } from '../../device/context';

/** The device's time. The component is drawn again each minute, so "5 min ago" stays true. */
export function useNow(): Date {
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return useDevice().clock.now();
}
