import { zodResolver } from '@hookform/resolvers/zod';
import { type CodeRequest, signInCodeSchema } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from './useAccount';
import { useAttempt } from './useAttempt';
import { useToast } from './useToast';

const codeSchema = z.object({ code: signInCodeSchema });

/** Sign-in's second step. Nothing is sent while typing, so correcting a digit costs no attempt. */
export function useCodeForm(sentTo: CodeRequest) {
  const { requestCode, verifyCode } = useAccount();
  const toast = useToast();
  const { run, ...attempt } = useAttempt();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });

  return {
    ...attempt,
    control: form.control,
    submit: () => run(form.handleSubmit(({ code }) => verifyCode({ ...sentTo, code }))),
    sendAgain: () =>
      run(async () => {
        await requestCode(sentTo);
        form.reset();
        toast('A new code is on its way');
      }),
  };
}
