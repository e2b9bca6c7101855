import { z } from 'zod';
import { DESCRIPTION_LENGTH, NOTE_LENGTH } from '../limits';
import { personSchema } from './accounts';
import {
  countSchema,
  idSchema,
  nextCursorSchema,
  pageQuery,
  photoKeySchema,
  timeSchema,
  typedText,
} from './fields';

export const spotStatusSchema = z.enum(['has_trash', 'cleared']);
export type SpotStatus = z.infer<typeof spotStatusSchema>;

export const reportedStatusSchema = z.enum([...spotStatusSchema.options, 'unchanged']);
export type ReportedStatus = z.infer<typeof reportedStatusSchema>;

const updateKindSchema = z.enum(['initial', 'revisit']);
export type UpdateKind = z.infer<typeof updateKindSchema>;

/** An initial report describes the place; a revisit's note may be empty. */
export const updateText = {
  initial: typedText(DESCRIPTION_LENGTH),
  revisit: typedText(NOTE_LENGTH),
};

const turnSchema = z.object({
  to: spotStatusSchema,
  after_s: z.number().nullable().describe('How long the status before had lasted'),
  before: z
    .object({ photo_key: photoKeySchema, author_id: idSchema.nullable(), observed_at: timeSchema })
    .nullable()
    .describe('For a clear-up with a photo: the last photo of the litter'),
});
export type Turn = z.infer<typeof turnSchema>;

export const updateSchema = z.object({
  id: idSchema.describe("An initial report has its spot's id"),
  spot_id: idSchema,
  author: personSchema.nullable().describe('Null for a deleted user'),
  kind: updateKindSchema,
  status_reported: reportedStatusSchema,
  text: z.string().describe('Empty when there is no note'),
  photo_key: photoKeySchema.nullable(),
  points_awarded: countSchema,
  hidden: z.boolean(),
  observed_at: timeSchema,
  created_at: timeSchema,
  edited_at: timeSchema.nullable(),
  turn: turnSchema.nullable().describe("Set when this update changed the spot's status"),
});
export type Update = z.infer<typeof updateSchema>;

/** What a new spot and a revisit have in common. */
export const reportFields = z.object({
  id: idSchema,
  photo_key: photoKeySchema.nullish(),
  waited_s: z.number().optional().describe("How long the report waited, by the phone's clock"),
});

export const revisitRequest = reportFields.extend({
  status_reported: reportedStatusSchema,
  text: updateText.revisit.nullish(),
});
export type RevisitRequest = z.infer<typeof revisitRequest>;

export const editRequest = z.object({ text: updateText.revisit });

export const updateReply = z.object({ update: updateSchema });
export type UpdateReply = z.infer<typeof updateReply>;

export const historyQuery = pageQuery.extend({
  photos: z.stringbool().optional().describe('Only the updates that have a photo'),
});

export const updatePage = z.object({
  updates: z.array(updateSchema),
  next_cursor: nextCursorSchema,
});
export type UpdatePage = z.infer<typeof updatePage>;

/** An update listed away from its spot's page. */
const activitySchema = updateSchema.extend({
  spot_description: z.string().nullable(),
  spot_description_by: idSchema.nullable(),
});
export type Activity = z.infer<typeof activitySchema>;

export const activityPage = updatePage.extend({ updates: z.array(activitySchema) });
export type ActivityPage = z.infer<typeof activityPage>;

export const deletionEffectsReply = z.object({
  points_lost: countSchema,
  status_becomes: spotStatusSchema.nullable().describe('Null when the status stays'),
  spot_deleted: z.boolean(),
});
export type DeletionEffects = z.infer<typeof deletionEffectsReply>;

export const scoredUpdateSchema = updateSchema.pick({
  spot_id: true,
  kind: true,
  created_at: true,
});
export type ScoredUpdate = z.infer<typeof scoredUpdateSchema>;

export const scoringReply = z.object({ scored: z.array(scoredUpdateSchema) });
export type ScoringReply = z.infer<typeof scoringReply>;
