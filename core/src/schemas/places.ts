import { z } from 'zod';
import { latitudeSchema, longitudeSchema, regionIdSchema } from './fields';

const DECIMAL = String.raw`\s*[-+]?(\d+(\.\d*)?|\.\d+)([eE][-+]?\d+)?\s*`;

/** A query parameter that holds `count` numbers with commas between them. */
export function numbersParam(count: number, message: string) {
  return z
    .string(message)
    .regex(new RegExp(`^${DECIMAL}(,${DECIMAL}){${count - 1}}$`), message)
    .describe(message)
    .transform(text => text.split(',').map(Number));
}

export const pointParam = numbersParam(2, 'Write a point as lat,lng')
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lng]) => ({ lat, lng }));

export const boundsParam = numbersParam(4, 'Write a box as west,south,east,north')
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'South must not lie above north');

const regionSchema = z.object({
  id: regionIdSchema,
  name: z.string(),
  country_code: z.string(),
});
export type Region = z.infer<typeof regionSchema>;

export const regionAtQuery = z.object({ point: pointParam });
export const regionReply = z.object({ region: regionSchema });
export type RegionReply = z.infer<typeof regionReply>;
