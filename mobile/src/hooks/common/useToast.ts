import { createContext } from 'react';
import { toFailure } from '../../lib/failure';
import { useProvided } from './useProvided';

export type ToastKind = 'success' | 'warning' | 'error';

export const ToastContext = createContext<((message: string, kind?: ToastKind) => void) | null>(
  null,
);

export function useToast() {
  return useProvided(ToastContext);
}

/** Gives a `catch` handler that says in a toast what went wrong. */
export function useFailureToast() {
  const toast = useToast();
  return (caught: unknown) => toast(toFailure(caught).message, 'error');
}
