import { idSchema, pointSchema, reportedStatusSchema } from '@tidyround/core';
import { z } from 'zod';

const placeSchema = z.object({
  point: pointSchema,
  /** Null unless the device chose the point. */
  accuracyM: z.number().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const NEW_SPOT_DRAFT_KEY = 'new-spot-draft';

export const draftSchema = z.object({
  /** The report's id, so that sending the draft twice posts it once. */
  id: idSchema,
  place: placeSchema.nullable(),
  text: z.string(),
  photo: z.string().nullable(),
  isPublic: z.boolean(),
  /** Chosen while adding the report to a match. A new spot always has trash. */
  status_reported: reportedStatusSchema.nullish(),
});
export type NewSpotDraft = z.infer<typeof draftSchema>;

export function blankDraft(id: string): NewSpotDraft {
  return { id, place: null, text: '', photo: null, isPublic: false };
}

/** A pin alone is not: the next report is most likely made somewhere else. */
export function isWorthKeeping({ text, photo }: Pick<NewSpotDraft, 'text' | 'photo'>): boolean {
  return text.trim() !== '' || photo !== null;
}
