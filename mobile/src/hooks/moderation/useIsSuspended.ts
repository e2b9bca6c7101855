import { useAccount } from '../account/useAccount';

export function useIsSuspended(): boolean {
  return useAccount().profile?.suspended ?? false;
}
