import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(
  null,
);

/** Asks in the app's one dialog, and resolves with the answer. */
export function useConfirm() {
  return useProvided(ConfirmContext);
}
