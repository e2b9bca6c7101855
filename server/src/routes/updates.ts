import {
  activityPage,
  deletionEffectsReply,
  editRequest,
  idSchema,
  pageQuery,
  scoringReply,
  updateReply,
} from '@tidyround/core';
import { z } from 'zod';
import { deleteUpdate, editUpdate, foreseeDeletion } from '../services/historyEdits';
import { readOwnUpdates, readScoring, requireUpdate } from '../services/historyReads';
import { jsonText } from './answers';
import { route } from './route';

const updatePath = z.object({ id: idSchema });

export const updateRoutes = [
  route({
    method: 'get',
    path: '/updates/:id',
    summary: 'Read one update',
    access: 'member',
    params: updatePath,
    reply: updateReply,
    refusals: { 404: ['not_found'] },
    handle: async ({ context, user, params }) => ({
      update: await requireUpdate(context.db, user, params.id),
    }),
  }),
  route({
    method: 'patch',
    path: '/updates/:id',
    summary: "Edit the text of one's own update",
    access: 'member',
    params: updatePath,
    body: editRequest,
    reply: updateReply,
    refusals: { 403: ['not_author', 'edit_window_closed'], 404: ['not_found'] },
    handle: async ({ context, user, params, body }) => ({
      update: await editUpdate(context, user, params.id, body.text),
    }),
  }),
  route({
    method: 'delete',
    path: '/updates/:id',
    summary: "Delete one's own update. An id that is not there yet can never be posted afterwards",
    access: 'member',
    params: updatePath,
    refusals: { 403: ['not_author'], 404: ['not_found'] },
    handle: ({ context, user, params }) => deleteUpdate(context, user, params.id),
  }),
  route({
    method: 'get',
    path: '/updates/:id/deletion',
    summary: "Learn what deleting one's own update would do",
    access: 'member',
    params: updatePath,
    reply: deletionEffectsReply,
    refusals: { 403: ['not_author'], 404: ['not_found'] },
    handle: ({ context, user, params }) => foreseeDeletion(context, user, params.id),
  }),
  route({
    method: 'get',
    path: '/me/updates',
    summary: "List one's own updates, newest first",
    access: 'member',
    query: pageQuery,
    reply: activityPage,
    handle: ({ context, user, query }) =>
      readOwnUpdates(context, user, query.cursor).then(jsonText),
  }),
  route({
    method: 'get',
    path: '/me/scoring',
    summary: "List one's scoring updates of the last 24 hours, which decide the next award",
    access: 'member',
    reply: scoringReply,
    handle: ({ context, user }) => readScoring(context, user.id),
  }),
];
