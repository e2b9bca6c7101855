import {
  newProfileRequest,
  profileChanges,
  profileReply,
  usernameQuery,
  usernameReply,
} from '@tidyround/core';
import { changeProfile, createProfile, isUsernameFree, readProfile } from '../services/profiles';
import { route } from './route';

export const profileRoutes = [
  route({
    method: 'get',
    path: '/usernames/check',
    summary: 'Ask whether a username is free, ignoring case',
    access: 'account',
    query: usernameQuery,
    reply: usernameReply,
    handle: async ({ context, query }) => ({
      available: await isUsernameFree(context, query.name),
    }),
  }),
  route({
    method: 'post',
    path: '/me',
    summary: 'Choose a username',
    access: 'account',
    body: newProfileRequest,
    reply: profileReply,
    statuses: [201],
    refusals: { 409: ['username_taken', 'profile_exists'] },
    handle: async ({ context, user, body }) => ({
      profile: await createProfile(context, user.id, body.username),
    }),
  }),
  route({
    method: 'get',
    path: '/me',
    summary: 'Read your profile and points',
    access: 'member',
    reply: profileReply,
    handle: async ({ context, user }) => ({ profile: await readProfile(context, user.id) }),
  }),
  route({
    method: 'patch',
    path: '/me',
    summary: 'Change your region or location mode',
    access: 'member',
    openToSuspended: true,
    body: profileChanges,
    reply: profileReply,
    handle: async ({ context, user, body }) => ({
      profile: await changeProfile(context, user.id, body),
    }),
  }),
];
