import { type Guild, heirOf, invitationText, type Person } from '@tidyround/core';
import { useDevice } from '../device/context';
import { guildsApi } from '../lib/guilds';
import { toFailure } from './loadable';
import { useAccount } from './useAccount';
import { type Question, useConfirm } from './useConfirm';
import { useToast } from './useToast';

function whatLeavingDoes(guild: Guild, isOwner: boolean): string {
  const heir = heirOf(guild.members, guild.owner_id);
  if (!heir)
    return 'You are its only member, so the guild will end and leave this month’s ranking.';
  const points = 'The points you earned for the guild stay with it, and your own total is kept.';
  return isOwner ? `${heir.username} will become the owner. ${points}` : points;
}

function useFailureToast() {
  const toast = useToast();
  return (caught: unknown) => toast(toFailure(caught).message, 'error');
}

/** What a member can do to their guild. Each change says first what will happen. */
export function useGuildActions(guild: Guild) {
  const { sharing } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useFailureToast();
  const myId = useAccount().profile?.id ?? '';
  const isOwner = guild.owner_id === myId;

  const [regenerateCode, regenerating] = guildsApi.useRegenerateCodeMutation();
  const [removeMember, removing] = guildsApi.useRemoveMemberMutation();
  const [handOverGuild, handingOver] = guildsApi.useHandOverGuildMutation();
  const [leaveGuild, leaving] = guildsApi.useLeaveGuildMutation();

  async function ifAgreed(
    { done, ...question }: Question & { done: string },
    send: () => { unwrap(): Promise<unknown> },
  ) {
    if (!(await confirm(question))) return;
    await send()
      .unwrap()
      .then(() => toast(done), showFailure);
  }

  return {
    myId,
    isOwner,
    isBusy: [regenerating, removing, handingOver, leaving].some(change => change.isLoading),
    invite: (code: string) => sharing.share(invitationText(guild.name, code)).catch(showFailure),
    regenerate: () =>
      ifAgreed(
        {
          title: 'Regenerate the code?',
          message: 'The present code, and every invitation sent with it, stops working at once.',
          confirmLabel: 'Regenerate',
          done: 'New code ready',
        },
        () => regenerateCode(),
      ),
    remove: ({ id, username }: Person) =>
      ifAgreed(
        {
          title: `Remove ${username}?`,
          message:
            'The points they earned for the guild stay. The invite code changes, so earlier invitations stop working.',
          confirmLabel: 'Remove',
          destructive: true,
          done: `${username} was removed`,
        },
        () => removeMember(id),
      ),
    handOver: ({ id, username }: Person) =>
      ifAgreed(
        {
          title: `Hand over to ${username}?`,
          message:
            'They will invite, remove and rename in your place, with a new invite code. You stay a member.',
          confirmLabel: 'Hand over',
          done: `${username} is now the owner`,
        },
        () => handOverGuild(id),
      ),
    leave: () =>
      ifAgreed(
        {
          title: `Leave ${guild.name}?`,
          message: whatLeavingDoes(guild, isOwner),
          confirmLabel: 'Leave',
          destructive: true,
          done: `You left ${guild.name}`,
        },
        () => leaveGuild(myId),
      ),
  };
}

export function useDismissRemoval() {
  const [dismiss] = guildsApi.useDismissRemovalMutation();
  const showFailure = useFailureToast();
  return () => dismiss().unwrap().catch(showFailure);
}
