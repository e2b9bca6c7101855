import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Loadable } from './loadable';

/** A tab stays mounted, so what other people change is asked for again on coming back to it. */
export function useRefreshOnReturn<Query extends Loadable<unknown>>(query: Query): Query {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  useEffect(() => {
    if (isFocused && !wasFocused.current) query.refetch();
    wasFocused.current = isFocused;
  });
  return query;
}
