import type { FlaggedTarget, ModerationAction } from '@tidyround/core';
import { moderationApi } from '../../lib/moderation';
import { describeAction } from '../../text/moderation';
import { usePaged } from '../common/loadable';
import { useConfirm } from '../common/useConfirm';
import { useFailureToast, useToast } from '../common/useToast';

/** Other moderators work on the same lists. */
const ALWAYS_FRESH = { refetchOnMountOrArgChange: true };

export function useFlagQueue() {
  return usePaged(moderationApi.useFlagQueueInfiniteQuery(undefined, ALWAYS_FRESH), 'targets');
}

export function useRecentActions() {
  return usePaged(moderationApi.useRecentActionsInfiniteQuery(undefined, ALWAYS_FRESH), 'actions');
}

export type PreviewedTarget = Omit<FlaggedTarget, 'flags'>;

export function useModerate(target: PreviewedTarget) {
  const { target_type, target_id, preview } = target;
  const [send, { isLoading, originalArgs }] = moderationApi.useModerateMutation();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useFailureToast();

  const confirmSuspension = () =>
    confirm({
      title: `Suspend ${preview.author?.username}?`,
      message:
        'They can still read, but cannot post. What they have posted stays until you hide it.',
      confirmLabel: 'Suspend',
      destructive: true,
    });

  async function act(action: ModerationAction) {
    if (action === 'suspend' && !(await confirmSuspension())) return;
    const { error } = await send({ target_type, target_id, action });
    if (error) showFailure(error);
    else toast(describeAction(action, target_type));
  }

  /** The props of the button for one action. */
  return (action: ModerationAction) => ({
    onPress: () => act(action),
    disabled: isLoading,
    busy: isLoading && originalArgs?.action === action,
  });
}
