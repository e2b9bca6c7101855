import { configReply } from '@tidyround/core';
import { z } from 'zod';
import { checkHealth } from '../services/health';
import { route } from './route';

export const systemRoutes = [
  route({
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
    refusals: { 503: ['database_unavailable'] },
    handle: ({ context }) => checkHealth(context),
  }),
  route({
    method: 'get',
    path: '/config',
    summary: 'Read what the app must know about this server',
    access: 'public',
    reply: configReply,
    handle: async ({ context }) => ({
      sms_enabled: context.sms !== null,
      contact_email: context.settings.contactEmail,
    }),
  }),
];
