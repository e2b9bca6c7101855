import { type Guild, heirOf, invitationText, type MyGuild, type Person } from '@tidyround/core';
import { useState } from 'react';
import { useDevice } from '../../device/context';
import { guildsApi } from '../../lib/guilds';
import { useAccount } from '../account/useAccount';
import { type Question, useConfirm } from '../common/useConfirm';
import { useFailureToast, useToast } from '../common/useToast';

interface Call<Reply> {
  unwrap(): Promise<Reply>;
}

function whatLeavingDoes(guild: Guild, isOwner: boolean): string {
  const heir = heirOf(guild.members, guild.owner_id);
  if (!heir)
    return 'You are its only member, so the guild will end and leave this month’s ranking.';
  const points = 'The points you earned for the guild stay with it, and your own total is kept.';
  return isOwner ? `${heir.username} will become the owner. ${points}` : points;
}

/** What a member can do to their guild. Each change says first what will happen. */
export function useGuildActions(guild: Guild) {
  const { sharing } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useFailureToast();
  const myId = useAccount().profile?.id ?? '';
  const isOwner = guild.owner_id === myId;

  const [regenerateCode] = guildsApi.useRegenerateCodeMutation();
  const [removeMember] = guildsApi.useRemoveMemberMutation();
  const [handOverGuild] = guildsApi.useHandOverGuildMutation();
  const [leaveGuild] = guildsApi.useLeaveGuildMutation();
  const [readGuild] = guildsApi.useLazyMyGuildQuery();

  const [isBusy, setBusy] = useState(false);
  function replyTo<Reply>(call: Call<Reply>): Promise<Reply> {
    setBusy(true);
    return call.unwrap().finally(() => setBusy(false));
  }

  async function ifAgreed(
    { done, ...question }: Question & { done: string },
    send: () => Call<unknown>,
  ) {
    if (!(await confirm(question))) return;
    await replyTo(send()).then(() => toast(done), showFailure);
  }

  async function offerLeaving({ guild: present }: MyGuild) {
    if (!present) return;
    await ifAgreed(
      {
        title: `Leave ${present.name}?`,
        message: whatLeavingDoes(present, present.owner_id === myId),
        confirmLabel: 'Leave',
        destructive: true,
        done: `You left ${present.name}`,
      },
      () => leaveGuild(myId),
    );
  }

  return {
    myId,
    isOwner,
    isBusy,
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
    // Read afresh: who inherits depends on who has joined or left since the screen was drawn.
    leave: () => replyTo(readGuild()).then(offerLeaving, showFailure),
  };
}

export function useDismissRemoval() {
  const [dismiss] = guildsApi.useDismissRemovalMutation();
  const showFailure = useFailureToast();
  return () => dismiss().unwrap().catch(showFailure);
}
