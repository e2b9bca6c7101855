import { zodResolver } from '@hookform/resolvers/zod';
import { type Update, updateText } from '@tidyround/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { toFailure } from './loadable';
import { useLeaveGuard } from './useLeaveGuard';
import { useToast } from './useToast';
import { useUpdateCommands } from './useUpdate';

export function useEditUpdateForm(update: Update) {
  const { editText } = useUpdateCommands();
  const toast = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ text: updateText[update.kind] })),
    defaultValues: { text: update.text },
  });
  const { isDirty, isSubmitting, errors } = formState;
  const leave = useLeaveGuard(isDirty, 'The update stays as it was.');

  const save = handleSubmit(async ({ text }) => {
    try {
      if (text !== update.text) {
        await editText(update.id, text);
        toast('Update saved');
      }
      leave();
    } catch (caught) {
      setError('root', { message: toFailure(caught).message });
    }
  });

  return { control, save, isSaving: isSubmitting, failure: errors.root?.message };
}
