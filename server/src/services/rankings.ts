import { monthOf, type Rankings, type Standing } from '@tidyround/core';
import type { Context } from '../context';
import type { Queryable } from '../db/pool';
import { findOwnPoints, type Ranking, readGuildRanking, readUserRanking } from '../db/rankings';

export const RANKING_LAG_MS = 2000;

/** A ranking reads every score of its month, so callers share one reading for a moment. */
function shared<Entry>(read: (db: Queryable, month: string) => Promise<Ranking<Entry>>) {
  type Readings = Map<string, { startedAt: number; ranking: Promise<Ranking<Entry>> }>;
  const byServer = new WeakMap<Context, Readings>();

  return (context: Context, month: string) => {
    const now = context.clock.now().getTime();
    const readings: Readings = byServer.get(context) ?? new Map();
    byServer.set(context, readings);
    for (const [key, { startedAt }] of readings) {
      if (now < startedAt || now >= startedAt + RANKING_LAG_MS) readings.delete(key);
    }

    const reading = readings.get(month) ?? { startedAt: now, ranking: read(context.db, month) };
    readings.set(month, reading);
    return reading.ranking.catch(error => {
      readings.delete(month);
      throw error;
    });
  };
}

const userRanking = shared(readUserRanking);
const guildRanking = shared(readGuildRanking);

function standingIn({ scores }: Ranking<unknown>, points: number): Standing {
  if (points === 0) return { rank: null, points };
  let rank = 1;
  for (const [score, holders] of scores) {
    if (score <= points) break;
    rank += holders;
  }
  return { rank, points };
}

export async function guildStanding(context: Context, month: string, points: number) {
  return standingIn(await guildRanking(context, month), points);
}

export async function readRankings(
  context: Context,
  userId: string,
  month = monthOf(context.clock.now()),
): Promise<Rankings> {
  const [users, guilds, own] = await Promise.all([
    userRanking(context, month),
    guildRanking(context, month),
    findOwnPoints(context.db, userId, month),
  ]);
  return {
    month,
    users: users.top,
    me: standingIn(users, own.points),
    guilds: guilds.top,
    my_guild: own.guild && { ...own.guild, ...standingIn(guilds, own.guild.points) },
  };
}
