import { z } from 'zod';
import { countSchema, monthSchema, regionIdSchema } from './fields';

export const statsQuery = z.object({ region: regionIdSchema });

export const statsReply = z.object({
  total_spots: countSchema,
  open_spots: countSchema,
  cleared_spots: countSchema,
  updates_this_month: countSchema,
  months: z.array(z.object({ month: monthSchema, reports: countSchema })).describe('Oldest first'),
  average_days_to_clear: z.number().nullable(),
});
export type Stats = z.infer<typeof statsReply>;
