import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Update, updateText } from '@tidyround/core';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { toFailure } from './loadable';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';
import { useUpdateCommands } from './useUpdate';

export function useEditUpdateForm(update: Update) {
  const navigation = useNavigation();
  const { editText } = useUpdateCommands();
  const confirm = useConfirm();
  const toast = useToast();
  const isSaved = useRef(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ text: updateText[update.kind] })),
    defaultValues: { text: update.text },
  });
  const { isDirty, isSubmitting, errors } = formState;

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'The update stays as it was.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  const save = handleSubmit(async ({ text }) => {
    try {
      if (text !== update.text) {
        await editText(update.id, text);
        toast('Update saved');
      }
      isSaved.current = true;
      if (navigation.isFocused()) navigation.goBack();
    } catch (caught) {
      setError('root', { message: toFailure(caught).message });
    }
  });

  return { control, save, isSaving: isSubmitting, failure: errors.root?.message };
}
