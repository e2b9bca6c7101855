import {
  type GuildMonth,
  type GuildReply,
  monthOf,
  MONTHS_SHOWN,
  type MyGuild,
  recentMonths,
} from '@tidyround/core';
import type { Context } from '../context';
import { findGuildActivity, findGuildMonth, findMyGuild } from '../db/guildReads';
import { isInGuild } from '../db/guilds';
import type { Queryable } from '../db/pool';
import { Refusal } from '../errors';
import { BY_ARRIVAL, pageJson, readPage } from './paging';
import { guildStanding } from './rankings';

export class NotInGuild extends Refusal {
  constructor() {
    super(404, 'not_in_guild', 'You are not in a guild.');
  }
}

export function readMyGuild({ db, clock }: Context, userId: string): Promise<MyGuild> {
  return findMyGuild(db, userId, monthOf(clock.now()));
}

/** The reply to a change, read inside its transaction. */
export async function presentGuild(tx: Queryable, userId: string, now: Date): Promise<GuildReply> {
  const { guild } = await findMyGuild(tx, userId, monthOf(now));
  if (!guild) throw new NotInGuild();
  return { guild };
}

export async function readGuildMonth(context: Context, userId: string): Promise<GuildMonth> {
  const now = context.clock.now();
  const liveMonth = monthOf(now);
  const found = await findGuildMonth(context.db, userId, liveMonth);
  if (!found) throw new NotInGuild();

  const { first_month, points_by_month, ...live } = found;
  const resultIn = async (month: string) => ({
    month,
    ...(await guildStanding(context, month, points_by_month?.[month] ?? 0)),
  });
  const finishedMonths = recentMonths(now, MONTHS_SHOWN)
    .filter(month => month >= first_month && month < liveMonth)
    .reverse();
  return {
    ...live,
    ...(await resultIn(liveMonth)),
    earlier: await Promise.all(finishedMonths.map(resultIn)),
  };
}

export async function listGuildActivity(
  { db }: Context,
  userId: string,
  cursor?: string,
): Promise<string> {
  const page = await readPage(cursor, BY_ARRIVAL, after => findGuildActivity(db, userId, after));
  if (page.rows.length === 0 && !(await isInGuild(db, userId))) throw new NotInGuild();
  return pageJson('updates', page);
}
