import { type RankedGuild, type RankedUser, RANKING_SIZE } from '@tidyround/core';
import type { GuildRow } from './guilds';
import { onlyRow, type Queryable } from './pool';
import { rowsOf } from './statement';

export interface Ranking<Entry> {
  top: Entry[];
  /** Each score that was reached and how many reached it, highest first. */
  scores: [points: number, holders: number][];
}

function leaders(totals: string, tieBreak: string) {
  return `(SELECT *, rank() OVER (ORDER BY points DESC) FROM (
             SELECT * FROM ${totals} WHERE month = $1 AND points > 0
             ORDER BY points DESC, ${tieBreak} LIMIT ${RANKING_SIZE}) best)`;
}

/** One statement, so that the list and the scores agree. */
function rankingSql(totals: string, tieBreak: string, identity: string) {
  return `SELECT
    (SELECT coalesce(json_agg(json_build_object('rank', rank, ${identity}, 'points', points)
                              ORDER BY rank, ${tieBreak}), '[]')
     FROM ${leaders(totals, tieBreak)} leader) AS top,
    (SELECT coalesce(json_agg(json_build_array(points, holders) ORDER BY points DESC), '[]')
     FROM (SELECT points, count(*) AS holders FROM ${totals}
           WHERE month = $1 AND points > 0 GROUP BY points) score) AS scores`;
}

const USER_RANKING = rankingSql(
  'user_months',
  'arrival',
  `'id', user_id,
   'username', coalesce((SELECT username FROM profiles WHERE id = user_id), 'deleted user')`,
);
const GUILD_RANKING = rankingSql(
  'guild_months',
  'guild_id',
  "'id', guild_id, 'name', coalesce(name_then, (SELECT name FROM guilds WHERE id = guild_id))",
);

export async function readUserRanking(db: Queryable, month: string) {
  return onlyRow(await db.query<Ranking<RankedUser>>(USER_RANKING, [month]));
}

export async function readGuildRanking(db: Queryable, month: string) {
  return onlyRow(await db.query<Ranking<RankedGuild>>(GUILD_RANKING, [month]));
}

export async function findOwnPoints(db: Queryable, userId: string, month: string) {
  const rows = await rowsOf<{ points: number; guild: Omit<RankedGuild, 'rank'> | null }>(
    db,
    `SELECT
             coalesce((SELECT points FROM user_months WHERE user_id = $1 AND month = $2), 0) AS points,
             (SELECT json_build_object('id', g.id, 'name', coalesce(total.name_then, g.name),
                                       'points', coalesce(total.points, 0))
              FROM guild_members mine JOIN guilds g ON g.id = mine.guild_id
              LEFT JOIN guild_months total ON total.guild_id = g.id AND total.month = $2
              WHERE mine.user_id = $1) AS guild`,
    [userId, month],
  );
  return onlyRow({ rows });
}

/** Before a guild gives up its name, the months that ended under that name take a copy. */
export async function keepNameInFinishedMonths(tx: Queryable, guild: GuildRow, liveMonth: string) {
  await tx.query(
    'UPDATE guild_months SET name_then = $2 WHERE guild_id = $1 AND month < $3 AND name_then IS NULL',
    [guild.id, guild.name, liveMonth],
  );
}

export async function dropGuildFromLiveMonth(tx: Queryable, guildId: string, liveMonth: string) {
  await tx.query('DELETE FROM guild_months WHERE guild_id = $1 AND month >= $2', [
    guildId,
    liveMonth,
  ]);
}

export async function dropUserFromLiveMonth(tx: Queryable, userId: string, liveMonth: string) {
  await tx.query('DELETE FROM user_months WHERE user_id = $1 AND month >= $2', [userId, liveMonth]);
}
