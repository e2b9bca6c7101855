import { zodResolver } from '@hookform/resolvers/zod';
import { type Update, updateText } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAttempt } from '../common/useAttempt';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useToast } from '../common/useToast';
import { useUpdateCommands } from './useUpdate';

export function useEditUpdateForm(update: Update) {
  const { editText } = useUpdateCommands();
  const toast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: updateText[update.kind] })),
    defaultValues: { text: update.text },
  });
  const { run, busy, failure } = useAttempt();
  const leave = useLeaveGuard(formState.isDirty, 'The update stays as it was.');

  const save = handleSubmit(async ({ text }) => {
    if (text !== update.text) {
      await editText(update.id, text);
      toast('Update saved');
    }
    leave();
  });

  return { control, save: () => run(save), isSaving: busy, failure: failure?.message };
}
