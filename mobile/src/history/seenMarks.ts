import { z } from 'zod';
import type { ShownUpdate } from '../offline/shown';

const SPOTS_REMEMBERED = 500;

/**
 * For each spot looked at, latest first: when the server received the newest update seen there.
 * These are the server's times, so a phone whose clock is off still marks the right entries new.
 */
export const seenMarksSchema = z.array(z.object({ spot_id: z.string(), up_to: z.string() }));
type SeenMarks = z.infer<typeof seenMarksSchema>;

export function seenUpTo(marks: SeenMarks | undefined, spotId: string): string | undefined {
  return marks?.find(mark => mark.spot_id === spotId)?.up_to;
}

/** The marks after seeing `updates`, or null when that adds nothing. */
export function marksAfterSeeing(
  marks: SeenMarks | undefined,
  spotId: string,
  updates: readonly ShownUpdate[],
): SeenMarks | null {
  const newest = updates.reduce(
    (latest, { pending, created_at }) => (!pending && created_at > latest ? created_at : latest),
    '',
  );
  if (newest <= (seenUpTo(marks, spotId) ?? '')) return null;
  const others = (marks ?? []).filter(mark => mark.spot_id !== spotId);
  return [{ spot_id: spotId, up_to: newest }, ...others].slice(0, SPOTS_REMEMBERED);
}
