import { type GuildReply, monthOf } from '@tidyround/core';
import type { Context } from '../context';
import * as guilds from '../db/guilds';
import { inTransaction, type Queryable } from '../db/pool';
import { lockProfiles } from '../db/profiles';
import { keepNameInFinishedMonths } from '../db/rankings';
import { Refusal } from '../errors';
import { presentGuild } from './guildViews';
import { newInviteCode } from './inviteCodes';

type Change = (tx: Queryable, guild: guilds.LockedGuild) => Promise<Partial<guilds.GuildRow>>;

/** Whoever is `leaving` is locked too, so that no points of theirs are still on their way in. */
function changeAsOwner(context: Context, ownerId: string, change: Change, leaving: string[] = []) {
  return inTransaction(context.db, async tx => {
    await lockProfiles(tx, [ownerId, ...leaving]);
    const guild = await guilds.lockGuildOf(tx, ownerId);
    if (guild?.owner_id !== ownerId) {
      throw new Refusal(403, 'owner_only', 'Only the guild’s owner can do this.');
    }
    await guilds.saveGuild(tx, { ...guild, ...(await change(tx, guild)) });
    return presentGuild(tx, ownerId, context.clock.now());
  });
}

function requireMember(guild: guilds.LockedGuild, userId: string) {
  if (!guild.members.some(member => member.id === userId)) {
    throw new Refusal(404, 'not_a_member', 'This person is not in your guild.');
  }
}

export function regenerateCode(context: Context, ownerId: string): Promise<GuildReply> {
  return changeAsOwner(context, ownerId, async () => ({ invite_code: newInviteCode() }));
}

export function renameGuild(context: Context, ownerId: string, name: string): Promise<GuildReply> {
  return changeAsOwner(context, ownerId, async (tx, guild) => {
    await keepNameInFinishedMonths(tx, guild, monthOf(context.clock.now()));
    return { name };
  });
}

export function handOverGuild(context: Context, ownerId: string, heirId: string) {
  return changeAsOwner(context, ownerId, async (_tx, guild) => {
    requireMember(guild, heirId);
    return { owner_id: heirId, invite_code: newInviteCode() };
  });
}

export async function removeMember(context: Context, ownerId: string, memberId: string) {
  const remove: Change = async (tx, guild) => {
    requireMember(guild, memberId);
    await guilds.freeSeat(tx, memberId);
    await guilds.insertRemoval(tx, memberId, guild.name);
    return { invite_code: newInviteCode() };
  };
  await changeAsOwner(context, ownerId, remove, [memberId]);
}
