import { skipToken } from '@reduxjs/toolkit/query';
import { formatInviteCode, GUILD_SEATS, readInviteCode } from '@tidyround/core';
import { useState } from 'react';
import { guildsApi } from '../../lib/guilds';
import { toLoadable } from '../common/loadable';
import { useAttempt } from '../common/useAttempt';
import { useMyGuild } from './useGuild';

/** A pasted invitation shrinks to its code. */
function tidied(text: string): string {
  const { code } = readInviteCode(text);
  return code ? formatInviteCode(code) : text;
}

/** Shows the guild behind a code as soon as the code is whole, and joins it when asked. */
export function useJoinGuild(linkedCode: string, onJoined: (guildName: string) => void) {
  const [typed, setTyped] = useState(() => tidied(linkedCode));
  const [isSubmitted, setSubmitted] = useState(linkedCode !== '');
  const reading = readInviteCode(typed);
  const presentGuild = useMyGuild().data?.guild;
  const [join, { isSuccess: hasJoined }] = guildsApi.useJoinGuildMutation();
  const joining = useAttempt();
  const preview = toLoadable(
    // Wrong codes are counted, so none is sent again merely because the app came to the front.
    guildsApi.useGuildPreviewQuery(reading.code ?? skipToken, { refetchOnFocus: false }),
  );

  const isBusy = preview.isFetching || joining.busy || hasJoined;
  const failure = isBusy || !reading.code ? undefined : (joining.failure ?? preview.error);
  const isUnknown = failure?.code === 'unknown_code';
  const filledMeanwhile = failure?.code === 'guild_full';
  const found = isUnknown ? undefined : preview.data;
  const guild = found && filledMeanwhile ? { ...found, member_count: GUILD_SEATS } : found;
  const isFull = guild?.member_count === GUILD_SEATS;
  const typingProblem = reading.code === null && isSubmitted ? reading.problem : undefined;

  return {
    typed,
    guild,
    isFull,
    isBusy,
    presentGuild: joining.busy || hasJoined ? null : presentGuild,
    codeProblem: isUnknown ? failure.message : typingProblem,
    otherProblem: isUnknown || filledMeanwhile ? undefined : failure?.message,
    type(text: string) {
      setTyped(text.length > typed.length + 1 ? tidied(text) : text);
      setSubmitted(false);
      joining.forget();
    },
    async submit() {
      setSubmitted(true);
      if (!reading.code || isBusy) return;
      if (guild && !isFull) {
        await joining.run(async () => {
          await join(reading.code).unwrap();
          onJoined(guild.name);
        });
      } else {
        joining.forget();
        preview.refetch();
      }
    },
  };
}
