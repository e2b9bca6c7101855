import type { Guild } from './schemas/guilds';

/** Who takes over from an owner who leaves, given the members with the longest-standing first. */
export function heirOf<Member extends { id: string }>(
  members: readonly Member[],
  ownerId: string,
): Member | undefined {
  return members.find(member => member.id !== ownerId);
}

/** What people who have since left earned for the guild this month. */
export function formerMembersPoints(guild: Guild): number {
  return guild.members.reduce((rest, member) => rest - member.points_for_guild, guild.points_month);
}
