import { useEffect, useState } from 'react';

/** `value` once it has stayed the same for `delayMs`, and until then the one before it. */
export function useSettled<Value>(value: Value, delayMs: number, initial = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
