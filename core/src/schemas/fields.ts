import { z } from 'zod';

/** Length as people count it on both phone and server: in code points, after trimming. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** PostgreSQL cannot hold NUL, and would silently replace half of a surrogate pair. */
function isStorable(text: string): boolean {
  const withoutPairs = text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '');
  return !text.includes('\0') && !/[\uD800-\uDFFF]/.test(withoutPairs);
}

export const storableString = z
  .string()
  .refine(isStorable, { message: 'This holds a character that cannot be saved', abort: true });

export function typedText({ min, max }: { min: number; max: number }) {
  return storableString
    .trim()
    .refine(text => textLength(text) >= min, `Write at least ${min} characters`)
    .refine(text => textLength(text) <= max, `Write at most ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

export const idSchema = z.uuid('This must be a UUID').toLowerCase();
export const timeSchema = z.iso.datetime();
export const countSchema = z.int().min(0);
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM');
export const regionIdSchema = z.string().regex(/^[\w-]{1,40}$/, 'This is not a region id');
export const photoKeySchema = z.string().regex(/^[\w-]{1,64}$/, 'This is not a photo key');

const LATITUDE_RANGE = 'Latitude runs from -90 to 90';
const LONGITUDE_RANGE = 'Longitude runs from -180 to 180';
/** A rounding error away from 0° is 0°. Squaring it would underflow in PostgreSQL. */
const degrees = z.number().overwrite(value => (Math.abs(value) < 1e-15 ? 0 : value));
export const latitudeSchema = degrees.min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
export const longitudeSchema = degrees.min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE);

export const pageQuery = z.object({ cursor: storableString.max(200).optional() });
export const nextCursorSchema = z.string().nullable();

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
