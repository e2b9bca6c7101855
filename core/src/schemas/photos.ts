import { z } from 'zod';
import { photoKeySchema } from './fields';

export const photoQuery = z.object({ size: z.enum(['thumb', 'full']).default('full') });
export type PhotoSize = z.infer<typeof photoQuery>['size'];

export const uploadReply = z.object({ photo_key: photoKeySchema });
