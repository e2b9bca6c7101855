import {
  flagQueuePage,
  flagReply,
  flagRequest,
  moderationRequest,
  pageQuery,
  recordedActionPage,
} from '@tidyround/core';
import { raiseFlag } from '../services/flags';
import { moderate, readActions, readFlagQueue } from '../services/moderation';
import { jsonText, withStatus } from './answers';
import { route } from './route';

export const moderationRoutes = [
  route({
    method: 'post',
    path: '/flags',
    summary: 'Flag a spot, an update or a user. A repeat gives 200 and changes nothing',
    access: 'member',
    body: flagRequest,
    reply: flagReply,
    statuses: [201, 200],
    refusals: { 403: ['own_target'], 404: ['not_found'] },
    async handle({ context, user, body }) {
      const { flag, isRepeat } = await raiseFlag(context, user, body);
      return withStatus(isRepeat ? 200 : 201, { flag });
    },
  }),
  route({
    method: 'get',
    path: '/moderation/flags',
    summary: 'List the targets with open flags: privacy reasons first, then the oldest',
    access: 'moderator',
    query: pageQuery,
    reply: flagQueuePage,
    handle: ({ context, query }) => readFlagQueue(context, query.cursor).then(jsonText),
  }),
  route({
    method: 'get',
    path: '/moderation/actions',
    summary: 'List what moderators have done, newest first',
    access: 'moderator',
    query: pageQuery,
    reply: recordedActionPage,
    handle: ({ context, query }) => readActions(context, query.cursor).then(jsonText),
  }),
  route({
    method: 'post',
    path: '/moderation/actions',
    summary: 'Hide, restore or dismiss a target, or suspend or unsuspend its author',
    access: 'moderator',
    body: moderationRequest,
    refusals: { 403: ['own_target'], 404: ['not_found'] },
    handle: ({ context, user, body }) => moderate(context, user, body),
  }),
];
