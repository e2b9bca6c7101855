import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

/** `value` as it last was with the screen in front, so that nothing redraws behind another one. */
export function useHeldWhileCovered<Value>(value: Value): Value {
  const last = useRef(value);
  const shown = useIsFocused() ? value : last.current;
  useLayoutEffect(() => {
    last.current = shown;
  });
  return shown;
}
