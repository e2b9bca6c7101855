import { zodResolver } from '@hookform/resolvers/zod';
import { type CodeRequest, emailSchema, phoneSchema } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from './useAccount';
import { useAttempt } from '../common/useAttempt';
import { useServerConfig } from './useServerConfig';

const addressSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), address: emailSchema }),
  z.object({ channel: z.literal('phone'), address: phoneSchema }),
]);

/** Sign-in's first step. `earlier` is the address that the person came back to correct. */
export function useAddressForm(earlier: CodeRequest, onSent: (to: CodeRequest) => void) {
  const { requestCode, expired } = useAccount();
  const attempt = useAttempt();
  const form = useForm<z.infer<typeof addressSchema>>({
    resolver: zodResolver(addressSchema),
    defaultValues: {
      channel: earlier.phone ? 'phone' : 'email',
      address: earlier.phone ?? earlier.email ?? '',
    },
  });
  const channel = form.watch('channel');

  return {
    control: form.control,
    channel,
    expired,
    smsEnabled: useServerConfig().data?.sms_enabled ?? false,
    busy: attempt.busy,
    failure: attempt.failure,
    switchChannel() {
      attempt.forget();
      form.reset({ channel: channel === 'email' ? 'phone' : 'email', address: '' });
    },
    /** Fetching the mail can end the app, and a second code would cancel the first. */
    skipSending: () => form.handleSubmit(({ address }) => onSent({ [channel]: address }))(),
    submit: () =>
      attempt.run(
        form.handleSubmit(async ({ address }) => {
          const to = { [channel]: address };
          await requestCode(to);
          onSent(to);
        }),
      ),
  };
}
