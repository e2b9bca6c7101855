import { countOf } from '../text/counts';
import { useAccount } from './useAccount';
import { useConfirm } from './useConfirm';

export function useSignOut() {
  const { signOut, unsentCount } = useAccount();
  const confirm = useConfirm();
  return async () => {
    const message =
      unsentCount > 0
        ? `You have ${countOf(unsentCount, 'unsent report')}. Nothing is sent while you are signed out, and it stays on this phone until you sign in to this account again.`
        : 'You will need a new code to sign in again.';
    if (
      await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out', destructive: true })
    ) {
      await signOut();
    }
  };
}
