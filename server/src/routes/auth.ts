import {
  codeRequest,
  refreshRequest,
  tokensReply,
  verifyReply,
  verifyRequest,
} from '@tidyround/core';
import { sendCode, verifyCode } from '../services/signInCodes';
import { endSignIn, refreshSignIn } from '../services/signIns';
import { route } from './route';

export const authRoutes = [
  route({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by mail or SMS',
    access: 'public',
    body: codeRequest,
    refusals: { 429: ['too_many_requests'], 503: ['delivery_failed'] },
    handle: ({ context, body, request }) => sendCode(context, body, request.ip ?? ''),
  }),
  route({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for tokens',
    access: 'public',
    body: verifyRequest,
    reply: verifyReply,
    refusals: { 401: ['wrong_code', 'code_expired'] },
    handle: ({ context, body }) => verifyCode(context, body),
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshRequest,
    reply: tokensReply,
    refusals: { 401: ['sign_in_required'] },
    handle: ({ context, body }) => refreshSignIn(context, body.refresh_token),
  }),
  route({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End one sign-in',
    access: 'public',
    body: refreshRequest,
    handle: ({ context, body }) => endSignIn(context, body.refresh_token),
  }),
];
