import { z } from 'zod';
import { NEARBY_RADIUS_M } from '../limits';
import {
  countSchema,
  errorReply,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nextCursorSchema,
  pageQuery,
  photoKeySchema,
  regionIdSchema,
  timeSchema,
} from './fields';
import { boundsParam, numbersParam, pointParam } from './places';
import { reportFields, spotStatusSchema, updatePage, updateSchema, updateText } from './updates';

export const spotSchema = z.object({
  id: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  region_id: regionIdSchema,
  status: spotStatusSchema,
  created_by: idSchema.nullable(),
  created_at: timeSchema,
  last_update_at: timeSchema,
  cleared_at: timeSchema.nullable(),
  hidden: z.boolean(),
  description: z.string().nullable().describe('The earliest visible text'),
  description_by: idSchema.nullable(),
  photo_key: photoKeySchema.nullable().describe('The latest visible photo'),
  photo_by: idSchema.nullable(),
  update_count: countSchema,
  distance_m: z.number().optional().describe('In near= and duplicate_spot replies'),
});
export type Spot = z.infer<typeof spotSchema>;

export const spotSummarySchema = z.object({
  visitor_count: countSchema,
  clear_count: countSchema.describe('Finished clear-ups'),
  littered_s: countSchema.describe('Their total length'),
  return_count: countSchema.describe('Times that litter came back'),
  clear_s: countSchema.describe('How long the spot had stayed clear before those, in total'),
  photo_at: timeSchema.nullable().describe('When the latest visible photo was taken'),
  periods: z
    .array(z.object({ status: spotStatusSchema, from: timeSchema }))
    .describe('The latest littered and clear periods, oldest first'),
});
export type SpotSummary = z.infer<typeof spotSummarySchema>;

export const newSpotRequest = reportFields.extend({
  lat: latitudeSchema,
  lng: longitudeSchema,
  text: updateText.initial,
  is_public_place: z.literal(true, 'Confirm that this is a public place'),
  different_from: z
    .array(idSchema)
    .optional()
    .describe('The nearby spots that the person ruled out'),
});
export type NewSpotRequest = z.infer<typeof newSpotRequest>;

export const postedReply = z.object({ spot: spotSchema, update: updateSchema });
export type PostedReply = z.infer<typeof postedReply>;

export const duplicateReply = errorReply.extend({ spots: z.array(spotSchema) });

const RADIUS_RANGE = `The radius is above 0 and at most ${NEARBY_RADIUS_M} metres`;
const radiusParam = numbersParam(1, RADIUS_RANGE)
  .pipe(z.tuple([z.number().positive(RADIUS_RANGE).max(NEARBY_RADIUS_M, RADIUS_RANGE)]))
  .transform(([metres]) => metres);

export const spotsQuery = pageQuery
  .extend({
    bbox: boundsParam.optional(),
    near: pointParam.optional(),
    r: radiusParam.optional(),
    region: regionIdSchema.optional(),
    status: spotStatusSchema.optional(),
    saved: z.stringbool().optional(),
  })
  .refine(({ bbox, near, region }) => [bbox, near, region].filter(Boolean).length === 1, {
    path: ['bbox'],
    message: 'Give exactly one of bbox, near and region',
  })
  .refine(({ bbox, cursor }) => !bbox || cursor === undefined, {
    path: ['cursor'],
    message: 'The map has no pages',
  })
  .refine(({ bbox, status, saved }) => !bbox || !(status || saved), {
    path: ['bbox'],
    message: 'The map has no filters. Use status and saved with near or region',
  });
export type SpotsQuery = z.infer<typeof spotsQuery>;

export const spotPage = z.object({ spots: z.array(spotSchema), next_cursor: nextCursorSchema });
export type SpotPage = z.infer<typeof spotPage>;

export const mapSpotSchema = spotSchema.pick({
  id: true,
  lat: true,
  lng: true,
  status: true,
  last_update_at: true,
});
export type MapSpot = z.infer<typeof mapSpotSchema>;

const clusterSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  count: countSchema,
  open_count: countSchema,
});
export type Cluster = z.infer<typeof clusterSchema>;

export const mapReply = z.object({
  spots: z.array(mapSpotSchema),
  clusters: z.array(clusterSchema),
});
export type MapReply = z.infer<typeof mapReply>;

export const spotDetailReply = updatePage.extend({
  spot: spotSchema,
  summary: spotSummarySchema,
  saved: z.boolean(),
  visited: z.boolean().describe('Whether the caller has a visible update here'),
});
export type SpotDetail = z.infer<typeof spotDetailReply>;
