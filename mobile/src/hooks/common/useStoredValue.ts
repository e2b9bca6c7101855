import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { storeValue } from '../../store/values';

/**
 * A value that the phone keeps for the signed-in account. It changes at once, and the setter
 * resolves with whether it reached storage. A stored value that `schema` refuses reads as
 * undefined, so a changed schema must still accept the earlier shapes.
 */
export function useStoredValue<Value>(key: string, schema: z.ZodType<Value>) {
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => state.values[key]);
  const value = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  const setValue = useCallback(
    (next: Value | undefined) => dispatch(storeValue(key, next)),
    [dispatch, key],
  );
  return [value, setValue] as const;
}
