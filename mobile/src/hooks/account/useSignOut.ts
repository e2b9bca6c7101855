import { UPDATE_DRAFT_PREFIX } from '../../history/draft';
import { draftSchema, isWorthKeeping, NEW_SPOT_DRAFT_KEY } from '../../places/draft';
import { useAppSelector } from '../../store/hooks';
import type { AppState } from '../../store/types';
import { countOf } from '../../text/counts';
import { useAccount } from './useAccount';
import { useConfirm } from '../common/useConfirm';

function countUnfinished({ values }: AppState): number {
  const newSpot = draftSchema.safeParse(values[NEW_SPOT_DRAFT_KEY]).data;
  const updates = Object.keys(values).filter(
    key => key.startsWith(UPDATE_DRAFT_PREFIX) && values[key],
  );
  return updates.length + (newSpot && isWorthKeeping(newSpot) ? 1 : 0);
}

function whatSigningOutDoes(unsent: number, unfinished: number): string {
  const outcome =
    unsent > 0
      ? `You have ${countOf(unsent, 'unsent report')}. Nothing is sent while you are signed out, and it stays on this phone until you sign in to this account again.`
      : 'You will need a new code to sign in again.';
  if (unfinished === 0) return outcome;
  return `${outcome} Signing out discards ${countOf(unfinished, 'unfinished report')} that you never submitted.`;
}

export function useSignOut() {
  const { signOut, unsentCount } = useAccount();
  const unfinishedCount = useAppSelector(countUnfinished);
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: 'Sign out?',
      message: whatSigningOutDoes(unsentCount, unfinishedCount),
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (agreed) await signOut();
  };
}
