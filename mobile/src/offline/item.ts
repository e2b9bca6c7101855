import { reportedStatusSchema, spotSchema } from '@tidyround/core';
import { z } from 'zod';
import { recordFormat } from '../lib/records';

const pendingStateSchema = z.enum(['waiting', 'draft', 'choice']);
export type PendingState = z.infer<typeof pendingStateSchema>;

// Looser than the server's rules on purpose: a report that breaks one must open, as a draft.
const placeSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** The phone's best guess, used only to list the spot until the server has it. */
  region_id: z.string().nullable(),
  different_from: z.array(z.string()),
});
export type Place = z.infer<typeof placeSchema>;

const itemSchema = z.object({
  /** The update's id on the server. A new spot shares it. */
  id: z.string(),
  /** Orders it in the queue and against replies, even if the phone's clock is set back. */
  order: z.number(),
  spot_id: z.string(),
  /** Null for an update to a spot. */
  place: placeSchema.nullable(),
  status_reported: reportedStatusSchema,
  text: z.string(),
  /** A file name in the outbox folder. */
  photo: z.string().nullable(),
  /** Set once the photo is uploaded. */
  photo_key: z.string().nullable(),
  queued_at: z.iso.datetime(),
  state: pendingStateSchema,
  /** `unanswered`: a request went out and may have landed. `posted`: it has, with work left over. */
  delivery: z.enum(['unsent', 'unanswered', 'posted']),
  /** The text changed after a request went out. */
  edited: z.boolean(),
  /** Given up after a request went out, and kept only until the server has been told. */
  discarded: z.boolean(),
  failures: z.number(),
  reason: z.object({ code: z.string(), message: z.string() }).nullable(),
  matches: z.array(spotSchema).catch([]),
});
export type OutboxItem = z.infer<typeof itemSchema>;

export const itemFormat = recordFormat(itemSchema);

/** What puts an item back in the queue, with all of its retries. */
export const WAITING: Pick<OutboxItem, 'state' | 'failures' | 'reason' | 'matches'> = {
  state: 'waiting',
  failures: 0,
  reason: null,
  matches: [],
};

/** The report is on the server, and only a later edit of its text was refused. */
export function isRefusedEdit(item: OutboxItem): boolean {
  return item.delivery === 'posted' && item.state === 'draft';
}
