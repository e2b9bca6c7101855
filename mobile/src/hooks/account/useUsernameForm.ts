import { zodResolver } from '@hookform/resolvers/zod';
import { newProfileRequest, usernameSchema } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { useAccount } from './useAccount';
import { useAttempt } from '../common/useAttempt';
import { useUsernameCheck } from './useUsernameCheck';

const formSchema = newProfileRequest.pick({ username: true });

export function useUsernameForm() {
  const { createProfile, signOut } = useAccount();
  const { run, busy, failure, forget } = useAttempt();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { username: '' } });
  const typed = usernameSchema.safeParse(form.watch('username'));
  const available = useUsernameCheck(typed.data ?? null).data?.available;
  // A name that is still too short is only unfinished, so that waits for Continue.
  const mistyped = typed.error?.issues.find(issue => issue.code !== 'too_small')?.message;

  return {
    control: form.control,
    available,
    problem: mistyped ?? (available === false ? 'Username taken' : failure?.message),
    busy,
    forget,
    signOut,
    submit: () => run(form.handleSubmit(({ username }) => createProfile(username))),
  };
}
