import { idSchema, reportedStatusSchema, timeSchema, updateText } from '@tidyround/core';
import { z } from 'zod';
import type { NewSpotDraft } from '../places/draft';

/** What must hold before an update may be sent. */
export const updateFormSchema = z.object({
  status_reported: reportedStatusSchema
    .nullable()
    .pipe(z.enum(reportedStatusSchema.options, 'Choose how it looks now')),
  text: updateText.revisit,
  photo: z.string().nullable(),
});
export type UpdateForm = z.input<typeof updateFormSchema>;

export const BLANK_FORM: UpdateForm = { status_reported: null, text: '', photo: null };

/** A form as it was left, whether or not it could be sent. */
export const updateDraftSchema = z.object({
  /** The update's id, so that sending the draft twice posts it once. */
  id: idSchema,
  /** What the form started from. A draft is resumed only by a form that starts the same. */
  origin: z.string(),
  saved_at: timeSchema,
  form: z.object({
    status_reported: reportedStatusSchema.nullable(),
    text: z.string(),
    photo: z.string().nullable(),
  }),
});

/** Where the form starts when a new spot turns out to be the one at `spotId`. */
export function carriedOver({ id, text, photo }: NewSpotDraft, spotId: string) {
  const form: UpdateForm = { status_reported: 'has_trash', text, photo };
  return { id, origin: JSON.stringify([spotId, id, text, photo]), form };
}
