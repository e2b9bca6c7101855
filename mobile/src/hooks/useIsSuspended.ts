import { useAccount } from './useAccount';

export function useIsSuspended(): boolean {
  return useAccount().profile?.suspended ?? false;
}
