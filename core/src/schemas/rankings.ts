import { z } from 'zod';
import { countSchema, idSchema, monthSchema } from './fields';

const rankSchema = z.int().min(1).describe('Equal points share a rank: 1, 2, 2, 4');

export const standingSchema = z.object({
  rank: rankSchema.nullable().describe('Null without points'),
  points: countSchema,
});
export type Standing = z.infer<typeof standingSchema>;

const rankedUserSchema = z.object({
  rank: rankSchema,
  id: idSchema.nullable().describe('Null for a deleted user'),
  username: z.string(),
  points: countSchema,
});
export type RankedUser = z.infer<typeof rankedUserSchema>;

const rankedGuildSchema = z.object({
  rank: rankSchema,
  id: idSchema,
  name: z.string().describe('In a finished month, the name that it had then'),
  points: countSchema,
});
export type RankedGuild = z.infer<typeof rankedGuildSchema>;

export const rankingsQuery = z.object({
  month: monthSchema.optional().describe('A UTC month; the live one by default'),
});

export const rankingsReply = z.object({
  month: monthSchema,
  users: z.array(rankedUserSchema),
  me: standingSchema,
  guilds: z.array(rankedGuildSchema),
  my_guild: standingSchema
    .extend({ id: idSchema, name: z.string() })
    .nullable()
    .describe("The caller's present guild, also when it is outside the list"),
});
export type Rankings = z.infer<typeof rankingsReply>;
