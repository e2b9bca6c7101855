import { photoKeySchema, photoQuery, uploadReply } from '@tidyround/core';
import { z } from 'zod';
import { readUpload } from '../middleware/upload';
import { spendLimit } from '../services/limits';
import { readPhoto, storePhoto } from '../services/photos';
import { route } from './route';

export const photoRoutes = [
  route({
    method: 'post',
    path: '/photos',
    summary: 'Upload a JPEG, to attach to one spot or update',
    access: 'member',
    form: z.object({ photo: z.string().meta({ format: 'binary' }) }),
    reply: uploadReply,
    statuses: [201],
    refusals: { 415: ['not_a_jpeg'], 503: ['storage_unavailable'] },
    async handle({ context, user, request, response }) {
      await spendLimit(context, 'photos', user.id);
      return { photo_key: await storePhoto(context, user.id, await readUpload(request, response)) };
    },
  }),
  route({
    method: 'get',
    path: '/photos/:key',
    summary: 'Download a photo or its thumbnail',
    access: 'member',
    params: z.object({ key: photoKeySchema }),
    query: photoQuery,
    reply: z.instanceof(Buffer),
    replyType: 'image/jpeg',
    refusals: { 404: ['not_found'], 503: ['storage_unavailable'] },
    handle: ({ context, user, params, query }) => readPhoto(context, user, params.key, query.size),
  }),
];
