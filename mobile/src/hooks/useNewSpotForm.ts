import { zodResolver } from '@hookform/resolvers/zod';
import { newSpotRequest } from '@tidyround/core';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { toFailure } from './loadable';
import type { NewSpotFlow } from './useNewSpot';

const detailsSchema = z.object({
  text: newSpotRequest.shape.text,
  isPublic: z.boolean().pipe(newSpotRequest.shape.is_public_place),
});

export function useNewSpotForm({ draft, change, submit }: NewSpotFlow) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { text: draft.text, isPublic: draft.isPublic },
  });
  const { field, fieldState } = useController({ control, name: 'isPublic' });
  const validateAndSubmit = handleSubmit(() =>
    submit().catch(caught => setError('root', { message: toFailure(caught).message })),
  );

  return {
    control,
    publicPlace: {
      checked: field.value,
      error: fieldState.error?.message,
      onChange(isPublic: boolean) {
        field.onChange(isPublic);
        void change({ isPublic });
      },
    },
    failure: formState.errors.root?.message,
    send() {
      Keyboard.dismiss();
      return validateAndSubmit();
    },
  };
}
