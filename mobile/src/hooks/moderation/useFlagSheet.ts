import type { FlagTarget, Person } from '@tidyround/core';
import { createContext } from 'react';
import { useProvided } from '../common/useProvided';

export interface FlagSubject extends FlagTarget {
  /** The person behind the target, whom the sheet offers to block. */
  author?: Person | null;
}

export const FlagSheetContext = createContext<((subject: FlagSubject) => void) | null>(null);

/** Gives the function that opens the flag sheet. */
export function useFlagSheet() {
  return useProvided(FlagSheetContext);
}
