import { zodResolver } from '@hookform/resolvers/zod';
import { type CodeRequest, signInCodeSchema } from '@tidyround/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from './useAccount';
import { useAttempt } from '../common/useAttempt';
import { useToast } from '../common/useToast';

const codeSchema = z.object({ code: signInCodeSchema });

/** Sign-in's second step. Nothing is sent while typing, so correcting a digit costs no attempt. */
export function useCodeForm(sentTo: CodeRequest) {
  const { requestCode, verifyCode } = useAccount();
  const toast = useToast();
  const { run, ...attempt } = useAttempt();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const [isSpent, setSpent] = useState(false);
  const { failure } = attempt;
  if (!isSpent && (failure?.code === 'code_expired' || failure?.attemptsLeft === 0)) setSpent(true);

  return {
    ...attempt,
    control: form.control,
    /** The code has expired or had its last attempt, so only a new one leads on. */
    isSpent,
    submit: () => run(form.handleSubmit(({ code }) => verifyCode({ ...sentTo, code }))),
    sendAgain: () =>
      run(async () => {
        await requestCode(sentTo);
        form.reset();
        setSpent(false);
        toast('A new code is on its way');
      }),
  };
}
