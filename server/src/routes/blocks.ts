import { blocksReply, idSchema } from '@tidyround/core';
import { z } from 'zod';
import { block, readBlocks, unblock } from '../services/blocks';
import { route } from './route';

const userParams = z.object({ userId: idSchema });

export const blockRoutes = [
  route({
    method: 'get',
    path: '/blocks',
    summary: 'List the people you have blocked',
    access: 'member',
    reply: blocksReply,
    handle: ({ context, user }) => readBlocks(context, user),
  }),
  route({
    method: 'put',
    path: '/blocks/:userId',
    summary: 'Block a person. They are not told',
    access: 'member',
    params: userParams,
    refusals: { 403: ['own_target'], 404: ['not_found'] },
    handle: ({ context, user, params }) => block(context, user, params.userId),
  }),
  route({
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Unblock a person',
    access: 'member',
    params: userParams,
    handle: ({ context, user, params }) => unblock(context, user, params.userId),
  }),
];
