import { z } from 'zod';
import { GUILD_NAME_LENGTH } from '../limits';
import { plainText } from '../typing';
import { personSchema } from './accounts';
import {
  countSchema,
  idSchema,
  monthSchema,
  storableString,
  timeSchema,
  typedText,
} from './fields';
import { standingSchema } from './rankings';

const BLANKS = /[\s\u2800\u3164]/g;

export const guildNameSchema = typedText(GUILD_NAME_LENGTH)
  .refine(name => !/[\n-\r\u2028\u2029]/.test(name), 'Keep the name on one line')
  .refine(name => plainText(name).replace(BLANKS, '') !== '', 'Use characters that can be seen');

export const guildNameRequest = z.object({ name: guildNameSchema });

export const inviteRequest = z.object({
  code: storableString
    .trim()
    .min(1, 'Enter the invite code')
    .describe('In any letter case, with spaces or dashes, or inside a whole invitation'),
});

export const handOverRequest = z.object({ user_id: idSchema });
export const memberParams = z.object({ userId: idSchema });

const guildMemberSchema = personSchema.extend({
  joined_at: timeSchema,
  points_month: countSchema,
  points_for_guild: countSchema.describe('The part of points_month earned in this guild'),
});
export type GuildMember = z.infer<typeof guildMemberSchema>;

export const guildSchema = z.object({
  id: idSchema,
  name: z.string(),
  owner_id: idSchema,
  invite_code: z.string().nullable().describe('Null unless the caller is the owner'),
  created_at: timeSchema,
  points_month: countSchema.describe("As in the ranking: former members' points included"),
  members: z.array(guildMemberSchema).describe('Longest-standing first'),
});
export type Guild = z.infer<typeof guildSchema>;

export const guildReply = z.object({ guild: guildSchema });
export type GuildReply = z.infer<typeof guildReply>;

export const myGuildReply = z.object({
  guild: guildSchema.nullable(),
  removed_from: z.string().nullable().describe("A guild's name, until the notice is dismissed"),
});
export type MyGuild = z.infer<typeof myGuildReply>;

export const guildPreviewReply = z.object({ name: z.string(), member_count: countSchema });
export type GuildPreview = z.infer<typeof guildPreviewReply>;

const monthResultSchema = standingSchema.extend({ month: monthSchema });

export const guildMonthReply = monthResultSchema.extend({
  above: z
    .object({ name: z.string(), points_ahead: countSchema })
    .nullable()
    .describe('The nearest guild with more points'),
  spots_found: countSchema,
  revisits: countSchema,
  clear_ups: countSchema.describe('The revisits that turned a spot to cleared'),
  earlier: z.array(monthResultSchema).describe('Recent finished months, newest first'),
});
export type GuildMonth = z.infer<typeof guildMonthReply>;
