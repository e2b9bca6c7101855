import { idSchema, reportedStatusSchema, timeSchema, updateText } from '@tidyround/core';
import { z } from 'zod';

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

/** Followed by the spot's id. */
export const UPDATE_DRAFT_PREFIX = 'update-draft-';

/** A form as it was left, whether or not it could be sent. */
export const updateDraftSchema = z.object({
  /** The update's id, so that sending the draft twice posts it once. */
  id: idSchema,
  saved_at: timeSchema,
  form: z.object({
    status_reported: reportedStatusSchema.nullable(),
    text: z.string(),
    photo: z.string().nullable(),
  }),
});
