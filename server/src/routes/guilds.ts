import {
  activityPage,
  guildMonthReply,
  guildNameRequest,
  guildPreviewReply,
  guildReply,
  handOverRequest,
  inviteRequest,
  memberParams,
  myGuildReply,
  pageQuery,
} from '@tidyround/core';
import * as membership from '../services/guildMembership';
import * as ownership from '../services/guildOwnership';
import * as views from '../services/guildViews';
import { jsonText } from './answers';
import { route } from './route';

export const guildRoutes = [
  route({
    method: 'post',
    path: '/guilds',
    summary: 'Create a guild and become its owner',
    access: 'member',
    body: guildNameRequest,
    reply: guildReply,
    statuses: [201],
    refusals: { 409: ['already_in_guild'] },
    handle: ({ context, user, body }) => membership.createGuild(context, user.id, body.name),
  }),
  route({
    method: 'post',
    path: '/guilds/preview',
    summary: 'See which guild an invite code opens',
    access: 'member',
    body: inviteRequest,
    reply: guildPreviewReply,
    refusals: { 404: ['unknown_code'] },
    handle: ({ context, user, body }) => membership.previewGuild(context, user.id, body.code),
  }),
  route({
    method: 'post',
    path: '/guilds/join',
    summary: 'Join a guild with its invite code',
    access: 'member',
    body: inviteRequest,
    reply: guildReply,
    refusals: { 404: ['unknown_code'], 409: ['guild_full', 'already_in_guild'] },
    handle: ({ context, user, body }) => membership.joinGuild(context, user.id, body.code),
  }),
  route({
    method: 'get',
    path: '/guilds/mine',
    summary: "The caller's guild and its members",
    access: 'member',
    reply: myGuildReply,
    handle: ({ context, user }) => views.readMyGuild(context, user.id),
  }),
  route({
    method: 'get',
    path: '/guilds/mine/month',
    summary: "The guild's live month and its earlier results. Ranks may lag by 2 s",
    access: 'member',
    reply: guildMonthReply,
    refusals: { 404: ['not_in_guild'] },
    handle: ({ context, user }) => views.readGuildMonth(context, user.id),
  }),
  route({
    method: 'get',
    path: '/guilds/mine/activity',
    summary: "The members' visible updates since they joined, newest first",
    access: 'member',
    query: pageQuery,
    reply: activityPage,
    refusals: { 404: ['not_in_guild'] },
    handle: ({ context, user, query }) =>
      views.listGuildActivity(context, user.id, query.cursor).then(jsonText),
  }),
  route({
    method: 'patch',
    path: '/guilds/mine',
    summary: 'Rename the guild. Finished months keep the name that it had then',
    access: 'member',
    body: guildNameRequest,
    reply: guildReply,
    refusals: { 403: ['owner_only'] },
    handle: ({ context, user, body }) => ownership.renameGuild(context, user.id, body.name),
  }),
  route({
    method: 'post',
    path: '/guilds/mine/code',
    summary: 'Replace the invite code',
    access: 'member',
    reply: guildReply,
    refusals: { 403: ['owner_only'] },
    handle: ({ context, user }) => ownership.regenerateCode(context, user.id),
  }),
  route({
    method: 'put',
    path: '/guilds/mine/owner',
    summary: 'Hand the guild over to a member, with a new invite code',
    access: 'member',
    body: handOverRequest,
    reply: guildReply,
    refusals: { 403: ['owner_only'], 404: ['not_a_member'] },
    handle: ({ context, user, body }) => ownership.handOverGuild(context, user.id, body.user_id),
  }),
  route({
    method: 'delete',
    path: '/guilds/mine/members/:userId',
    summary: "Remove a member, which replaces the invite code. The caller's own id leaves",
    access: 'member',
    params: memberParams,
    refusals: { 403: ['owner_only'], 404: ['not_in_guild', 'not_a_member'] },
    handle: ({ context, user, params }) =>
      params.userId === user.id
        ? membership.leaveGuild(context, user.id)
        : ownership.removeMember(context, user.id, params.userId),
  }),
  route({
    method: 'delete',
    path: '/guilds/removal',
    summary: 'Dismiss the notice of having been removed from a guild',
    access: 'member',
    handle: ({ context, user }) => membership.dismissRemoval(context, user.id),
  }),
];
