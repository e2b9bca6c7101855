import { zodResolver } from '@hookform/resolvers/zod';
import { guildNameRequest } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { guildsApi } from '../../lib/guilds';
import { useAttempt } from '../common/useAttempt';
import { useLeaveGuard } from '../common/useLeaveGuard';

/** Names a new guild, or renames the one that is called `presentName`, and then leaves the screen. */
export function useGuildNameForm(presentName?: string) {
  const [create] = guildsApi.useCreateGuildMutation();
  const [rename] = guildsApi.useRenameGuildMutation();
  const save = presentName === undefined ? create : rename;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(guildNameRequest),
    defaultValues: { name: presentName ?? '' },
  });
  const close = useLeaveGuard(formState.isDirty, 'The name you typed is not saved.');
  const saving = useAttempt();

  const submit = handleSubmit(({ name }) => saving.run(() => save(name).unwrap().then(close)));
  return { control, submit, close, saving, isChanged: formState.isDirty };
}

export type GuildNameForm = ReturnType<typeof useGuildNameForm>;
