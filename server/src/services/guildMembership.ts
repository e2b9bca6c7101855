import { GUILD_SEATS, type GuildPreview, type GuildReply, heirOf, monthOf } from '@tidyround/core';
import type { Context } from '../context';
import { findGuildPreview } from '../db/guildReads';
import * as guilds from '../db/guilds';
import { inTransaction, type Queryable } from '../db/pool';
import * as rankings from '../db/rankings';
import { Refusal } from '../errors';
import { NotInGuild, presentGuild } from './guildViews';
import { newInviteCode, tryInviteCode } from './inviteCodes';
import { lockProfile } from './profiles';

async function refuseSecondGuild(tx: Queryable, userId: string) {
  if (await guilds.isInGuild(tx, userId)) {
    throw new Refusal(409, 'already_in_guild', 'You are already in a guild. Leave it first.');
  }
}

export function createGuild(context: Context, userId: string, name: string): Promise<GuildReply> {
  return inTransaction(context.db, async tx => {
    await lockProfile(tx, userId);
    await refuseSecondGuild(tx, userId);
    const now = context.clock.now();
    const guild = { name, owner_id: userId, invite_code: newInviteCode() };
    await guilds.takeSeat(tx, await guilds.insertGuild(tx, guild, now), userId, now);
    return presentGuild(tx, userId, now);
  });
}

export function previewGuild(context: Context, userId: string, typed: string) {
  return tryInviteCode<GuildPreview>(context, userId, typed, code =>
    findGuildPreview(context.db, code),
  );
}

export function joinGuild(context: Context, userId: string, typed: string): Promise<GuildReply> {
  return tryInviteCode(context, userId, typed, code =>
    inTransaction(context.db, async tx => {
      await lockProfile(tx, userId);
      const guild = await guilds.lockGuildByCode(tx, code);
      if (!guild) return undefined;

      await refuseSecondGuild(tx, userId);
      if (guild.members.length >= GUILD_SEATS) {
        throw new Refusal(409, 'guild_full', 'Guild is full');
      }
      const now = context.clock.now();
      await guilds.takeSeat(tx, guild.id, userId, now);
      return presentGuild(tx, userId, now);
    }),
  );
}

async function depart(tx: Queryable, guild: guilds.LockedGuild, userId: string, now: Date) {
  await guilds.freeSeat(tx, userId);
  if (guild.owner_id !== userId) return;

  const heir = heirOf(guild.members, userId);
  if (heir) {
    await guilds.saveGuild(tx, { ...guild, owner_id: heir.id, invite_code: newInviteCode() });
  } else {
    await rankings.keepNameInFinishedMonths(tx, guild, monthOf(now));
    await rankings.dropGuildFromLiveMonth(tx, guild.id, monthOf(now));
    await guilds.deleteGuild(tx, guild.id);
  }
}

export function leaveGuild(context: Context, userId: string): Promise<void> {
  return inTransaction(context.db, async tx => {
    await lockProfile(tx, userId);
    const guild = await guilds.lockGuildOf(tx, userId);
    if (!guild) throw new NotInGuild();
    await depart(tx, guild, userId, context.clock.now());
  });
}

/** The last step before an account is deleted, with its profile and its guild locked. */
export async function leaveGuildAndRankings(tx: Queryable, userId: string, now: Date) {
  const guild = await guilds.lockGuildOf(tx, userId);
  await rankings.dropUserFromLiveMonth(tx, userId, monthOf(now));
  if (guild) await depart(tx, guild, userId, now);
}

export function dismissRemoval(context: Context, userId: string): Promise<void> {
  return guilds.deleteRemoval(context.db, userId);
}
