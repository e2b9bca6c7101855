import { useMemo } from 'react';

/** The same object for as long as its contents stay the same. They must be plain JSON. */
export function useByValue<Value extends object | null>(value: Value): Value {
  const contents = JSON.stringify(value);
  return useMemo(() => JSON.parse(contents), [contents]);
}
