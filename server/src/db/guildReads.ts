import type { GuildMonth, GuildPreview, MyGuild } from '@tidyround/core';
import { isoTime, jsonRow } from './json';
import { onlyRow, type Queryable } from './pool';
import { PAGE_LIMIT, parameters, rowsOf } from './statement';
import { ACTIVITY_COLUMNS, type ArrivalKey, type ArrivalRow, UPDATE_JOINS } from './updateReads';

export async function findMyGuild(db: Queryable, userId: string, month: string): Promise<MyGuild> {
  const rows = await rowsOf<MyGuild>(
    db,
    `SELECT (
             SELECT json_build_object(
               'id', g.id, 'name', g.name, 'owner_id', g.owner_id,
               'invite_code', CASE WHEN g.owner_id = $1 THEN g.invite_code END,
               'created_at', ${isoTime('g.created_at')},
               'points_month', coalesce(
                 (SELECT points FROM guild_months WHERE guild_id = g.id AND month = $2), 0),
               'members', (
                 SELECT json_agg(json_build_object(
                   'id', m.user_id,
                   'username', (SELECT username FROM profiles WHERE id = m.user_id),
                   'joined_at', ${isoTime('m.joined_at')},
                   'points_month', coalesce(
                     (SELECT points FROM user_months WHERE user_id = m.user_id AND month = $2), 0),
                   'points_for_guild', coalesce(
                     (SELECT points FROM guild_shares
                      WHERE user_id = m.user_id AND guild_id = g.id AND month = $2), 0)
                 ) ORDER BY m.arrival)
                 FROM guild_members m WHERE m.guild_id = g.id))
             FROM guild_members mine JOIN guilds g ON g.id = mine.guild_id
             WHERE mine.user_id = $1
           ) AS guild,
           (SELECT guild_name FROM guild_removals WHERE user_id = $1) AS removed_from`,
    [userId, month],
  );
  return onlyRow({ rows });
}

export async function findGuildPreview(db: Queryable, code: string) {
  const { rows } = await db.query<GuildPreview>(
    `SELECT name, (SELECT count(*) FROM guild_members WHERE guild_id = guilds.id) AS member_count
     FROM guilds WHERE invite_code = $1`,
    [code],
  );
  return rows[0];
}

interface GuildMonthRow extends Omit<GuildMonth, 'month' | 'rank' | 'points' | 'earlier'> {
  first_month: string;
  points_by_month: Record<string, number> | null;
}

export async function findGuildMonth(db: Queryable, userId: string, month: string) {
  const rows = await rowsOf<GuildMonthRow>(
    db,
    // Clear-ups are counted on read: a late or deleted update can move a turn to another update.
    `SELECT coalesce(live.spots_found, 0) AS spots_found,
             coalesce(live.revisits, 0) AS revisits,
             (SELECT count(*) FROM points_entries e
              WHERE e.guild_id = g.id AND e.month = $2 AND e.reports_cleared AND e.counts
                AND (SELECT turn IS NOT NULL FROM updates WHERE id = e.update_id)) AS clear_ups,
             (SELECT json_build_object(
                'name', (SELECT name FROM guilds WHERE id = rival.guild_id),
                'points_ahead', rival.points - coalesce(live.points, 0))
              FROM guild_months rival
              WHERE rival.month = $2 AND rival.points > coalesce(live.points, 0)
              ORDER BY rival.points LIMIT 1) AS above,
             to_char(g.created_at, 'YYYY-MM') AS first_month,
             (SELECT json_object_agg(month, points) FROM guild_months
              WHERE guild_id = g.id) AS points_by_month
           FROM guild_members mine JOIN guilds g ON g.id = mine.guild_id
           LEFT JOIN guild_months live ON live.guild_id = g.id AND live.month = $2
           WHERE mine.user_id = $1`,
    [userId, month],
  );
  return rows[0];
}

/** Newest received first. The ledger already knows each update's guild and whether it is visible. */
export function findGuildActivity(
  db: Queryable,
  userId: string,
  after?: ArrivalKey,
): Promise<ArrivalRow[]> {
  const { values, bind } = parameters(userId);
  return rowsOf(
    db,
    `SELECT ${jsonRow(ACTIVITY_COLUMNS)}, page.earned_at AS time, page.arrival
     FROM (
       SELECT update_id, earned_at, arrival FROM points_entries e
       WHERE guild_id = (SELECT guild_id FROM guild_members WHERE user_id = $1) AND counts
         AND arrival > (SELECT m.arrival FROM guild_members m
                        WHERE m.user_id = e.user_id AND m.guild_id = e.guild_id)
         ${after ? `AND (earned_at, arrival) < (${after.map(bind)})` : ''}
       ORDER BY earned_at DESC, arrival DESC LIMIT ${PAGE_LIMIT}
     ) page JOIN updates u ON u.id = page.update_id ${UPDATE_JOINS}
     ORDER BY page.earned_at DESC, page.arrival DESC`,
    values,
  );
}
