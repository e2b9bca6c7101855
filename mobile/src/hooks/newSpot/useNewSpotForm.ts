import { zodResolver } from '@hookform/resolvers/zod';
import { newSpotRequest } from '@tidyround/core';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useAttempt } from '../common/useAttempt';
import type { NewSpotFlow } from './useNewSpot';

const detailsSchema = z.object({
  text: newSpotRequest.shape.text,
  isPublic: z.boolean().pipe(newSpotRequest.shape.is_public_place),
});

export function useNewSpotForm({ draft, change, submit }: NewSpotFlow) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { text: draft.text, isPublic: draft.isPublic },
  });
  const { field, fieldState } = useController({ control, name: 'isPublic' });
  const { run, failure } = useAttempt();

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
    failure: failure?.message,
    send() {
      Keyboard.dismiss();
      return run(handleSubmit(submit));
    },
  };
}
