import { zodResolver } from '@hookform/resolvers/zod';
import { complaintSchema, type FlagTarget } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { toFailure } from '../../lib/failure';
import { moderationApi } from '../../lib/moderation';
import { useToast } from '../common/useToast';

export function useFlagForm({ target_type, target_id }: FlagTarget, onSent: () => void) {
  const form = useForm({ resolver: zodResolver(complaintSchema) });
  const [send, { error, isLoading }] = moderationApi.useFlagMutation();
  const toast = useToast();

  const submit = form.handleSubmit(async ({ reason, note }) => {
    const outcome = await send({
      target_type,
      target_id,
      reason,
      note: reason === 'other' ? note : null,
    });
    if (outcome.error) return;
    toast('Flag sent. A moderator will review it.');
    form.reset();
    onSent();
  });

  return {
    control: form.control,
    submit: () => submit(),
    sending: isLoading,
    failure: error && toFailure(error),
  };
}
