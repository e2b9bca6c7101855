import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatCoordinates,
  readCoordinates,
  reportedStatusSchema,
  updateText,
} from '@tidyround/core';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ONLY_TEXT } from '../../offline/commands';
import type { OutboxItem } from '../../offline/item';
import { editingChanged } from '../../offline/outbox';
import { useAppDispatch } from '../../store/hooks';
import { useAttempt } from '../common/useAttempt';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useOutbox, useOutboxItem } from './useOutbox';

const typedPoint = z.string().transform((typed, context) => {
  const reading = readCoordinates(typed);
  if (reading.point) return reading.point;
  context.addIssue(reading.problem);
  return z.NEVER;
});

function schemaFor({ place }: OutboxItem) {
  return z.object({
    text: updateText[place ? 'initial' : 'revisit'],
    status_reported: reportedStatusSchema,
    photo: z.string().nullable(),
    point: typedPoint.optional(),
  });
}

/** Edits `opened`, which is not sent for as long as the form is open. */
export function useOutboxEditForm(opened: OutboxItem) {
  const { id, text, status_reported, photo, place } = opened;
  const dispatch = useAppDispatch();
  const { edit } = useOutbox();
  // A request that was already under way can still land.
  const isTextOnly = useOutboxItem(id)?.delivery !== 'unsent';
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schemaFor(opened)),
    defaultValues: {
      text,
      status_reported,
      photo,
      point: place ? formatCoordinates(place) : undefined,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { run, busy, failure } = useAttempt();
  const leave = useLeaveGuard(isDirty, 'The report stays in the outbox as it was.');

  useEffect(() => {
    dispatch(editingChanged(id));
    return () => {
      dispatch(editingChanged(undefined));
    };
  }, [dispatch, id]);

  const save = handleSubmit(async values => {
    await edit(id, {
      text: values.text,
      ...(dirtyFields.status_reported && { status_reported: values.status_reported }),
      ...(dirtyFields.photo && { photo: values.photo }),
      ...(dirtyFields.point && { point: values.point }),
    });
    leave();
  });

  return {
    control,
    status: useController({ control, name: 'status_reported' }).field,
    photo: useController({ control, name: 'photo' }).field,
    /** Why only the text can change, if that is so. */
    limitation: isTextOnly ? ONLY_TEXT.message : undefined,
    save: () => run(save),
    isSaving: busy,
    failure: failure?.message,
  };
}
