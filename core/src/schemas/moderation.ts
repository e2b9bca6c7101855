import { z } from 'zod';
import { NOTE_LENGTH } from '../limits';
import { personSchema, profileSchema } from './accounts';
import { idSchema, nextCursorSchema, photoKeySchema, timeSchema, typedText } from './fields';

const flagTargetSchema = z.object({
  target_type: z.enum(['spot', 'update', 'user']),
  target_id: idSchema,
});
export type FlagTarget = z.infer<typeof flagTargetSchema>;

export const flagReasonSchema = z.enum(
  [
    'person_visible',
    'private_info',
    'not_public_place',
    'offensive',
    'spam',
    'harassment',
    'other',
  ],
  'Choose a reason',
);
export type FlagReason = z.infer<typeof flagReasonSchema>;

/** These go to the front of the moderators' queue. */
export const PRIVACY_REASONS: readonly FlagReason[] = ['person_visible', 'private_info'];

export const complaintSchema = z
  .object({ reason: flagReasonSchema, note: typedText(NOTE_LENGTH).nullish() })
  .refine(({ reason, note }) => reason !== 'other' || Boolean(note), {
    path: ['note'],
    message: 'Say what is wrong',
  });

export const flagRequest = complaintSchema.safeExtend(flagTargetSchema.shape);
export type FlagRequest = z.infer<typeof flagRequest>;

const flagSchema = z.object({
  id: idSchema,
  reason: flagReasonSchema,
  note: z.string().nullable(),
  created_at: timeSchema,
});
export type Flag = z.infer<typeof flagSchema>;

export const flagReply = z.object({ flag: flagSchema });

const targetPreviewSchema = z.object({
  spot_id: idSchema.nullable().describe('Null for a user'),
  author: profileSchema
    .pick({ id: true, username: true, suspended: true })
    .nullable()
    .describe('Whom `suspend` would suspend. Null for a deleted user'),
  text: z.string().nullable(),
  photo_key: photoKeySchema.nullable(),
  hidden: z.boolean(),
});
export type TargetPreview = z.infer<typeof targetPreviewSchema>;

const flaggedTargetSchema = flagTargetSchema.extend({
  preview: targetPreviewSchema,
  flags: z.array(flagSchema.extend({ reporter: personSchema.nullable() })).describe('Oldest first'),
});
export type FlaggedTarget = z.infer<typeof flaggedTargetSchema>;

export const flagQueuePage = z.object({
  targets: z.array(flaggedTargetSchema),
  next_cursor: nextCursorSchema,
});
export type FlagQueuePage = z.infer<typeof flagQueuePage>;

const moderationActionSchema = z.enum(['hide', 'dismiss', 'suspend', 'restore', 'unsuspend']);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const moderationRequest = flagTargetSchema
  .extend({ action: moderationActionSchema })
  .refine(
    ({ target_type, action }) => target_type !== 'user' || !['hide', 'restore'].includes(action),
    {
      path: ['action'],
      message: 'Only a spot or an update can be hidden or restored',
    },
  );
export type ModerationRequest = z.infer<typeof moderationRequest>;

const recordedActionSchema = flagTargetSchema.extend({
  id: z.int(),
  action: moderationActionSchema,
  moderator: personSchema.nullable(),
  created_at: timeSchema,
  preview: targetPreviewSchema.describe('The target as it is now'),
});
export type RecordedAction = z.infer<typeof recordedActionSchema>;

export const recordedActionPage = z.object({
  actions: z.array(recordedActionSchema),
  next_cursor: nextCursorSchema,
});
export type RecordedActionPage = z.infer<typeof recordedActionPage>;

export const blocksReply = z.object({ users: z.array(personSchema) });
export type BlocksReply = z.infer<typeof blocksReply>;
