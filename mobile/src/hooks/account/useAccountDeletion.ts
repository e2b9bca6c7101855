import { deleteAccount } from '../../store/accountDeletion';
import { useAppDispatch } from '../../store/hooks';
import { useAccount } from './useAccount';
import { useAttempt } from '../common/useAttempt';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';

export function useAccountDeletion() {
  const { profile } = useAccount();
  const dispatch = useAppDispatch();
  const { run, busy, failure } = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  async function askAndDelete() {
    const confirmed = await confirm({
      title: 'Delete your account?',
      message: `This deletes ${profile?.username} and all its photos. It cannot be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (!confirmed) return;
    await run(async () => {
      await dispatch(deleteAccount());
      toast('Your account has been deleted.');
    });
  }

  return { askAndDelete, deleting: busy, failure };
}
