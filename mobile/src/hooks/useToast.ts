import { createContext } from 'react';
import { useProvided } from './useProvided';

export type ToastKind = 'success' | 'warning' | 'error';

export const ToastContext = createContext<((message: string, kind?: ToastKind) => void) | null>(
  null,
);

export function useToast() {
  return useProvided(ToastContext);
}
