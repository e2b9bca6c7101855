import { type Guild, GUILD_SEATS } from '@tidyround/core';
import { onlyRow, type Queryable } from './pool';

export interface GuildRow extends Pick<Guild, 'id' | 'name' | 'owner_id'> {
  invite_code: string;
}

export interface LockedGuild extends GuildRow {
  /** Longest-standing first. */
  members: { id: string }[];
}

async function lockGuild(tx: Queryable, condition: string, value: string) {
  const { rows } = await tx.query<GuildRow>(
    `SELECT id, name, owner_id, invite_code FROM guilds WHERE ${condition} FOR UPDATE`,
    [value],
  );
  const [guild] = rows;
  if (!guild) return undefined;

  // A statement of its own: the one that waited for the lock would miss who joined meanwhile.
  const members = await tx.query<{ id: string }>(
    'SELECT user_id AS id FROM guild_members WHERE guild_id = $1 ORDER BY arrival',
    [guild.id],
  );
  return { ...guild, members: members.rows };
}

/** The caller holds the user's profile lock, which keeps them in this guild. */
export function lockGuildOf(tx: Queryable, userId: string): Promise<LockedGuild | undefined> {
  return lockGuild(tx, 'id = (SELECT guild_id FROM guild_members WHERE user_id = $1)', userId);
}

export function lockGuildByCode(tx: Queryable, code: string): Promise<LockedGuild | undefined> {
  return lockGuild(tx, 'invite_code = $1', code);
}

export async function insertGuild(tx: Queryable, guild: Omit<GuildRow, 'id'>, now: Date) {
  const inserted = await tx.query<{ id: string }>(
    `INSERT INTO guilds (name, owner_id, invite_code, created_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [guild.name, guild.owner_id, guild.invite_code, now],
  );
  return onlyRow(inserted).id;
}

export async function saveGuild(tx: Queryable, { id, name, owner_id, invite_code }: GuildRow) {
  await tx.query('UPDATE guilds SET name = $2, owner_id = $3, invite_code = $4 WHERE id = $1', [
    id,
    name,
    owner_id,
    invite_code,
  ]);
}

export async function deleteGuild(tx: Queryable, guildId: string) {
  await tx.query('DELETE FROM guilds WHERE id = $1', [guildId]);
}

export async function isInGuild(db: Queryable, userId: string): Promise<boolean> {
  const { rows } = await db.query('SELECT FROM guild_members WHERE user_id = $1', [userId]);
  return rows.length > 0;
}

export async function takeSeat(tx: Queryable, guildId: string, userId: string, now: Date) {
  await tx.query(
    `INSERT INTO guild_members (guild_id, user_id, joined_at, seat)
     SELECT $1, $2, $3, min(free) FROM generate_series(1, ${GUILD_SEATS}) free
     WHERE free NOT IN (SELECT seat FROM guild_members WHERE guild_id = $1)`,
    [guildId, userId, now],
  );
  await deleteRemoval(tx, userId);
}

export async function freeSeat(tx: Queryable, userId: string) {
  await tx.query('DELETE FROM guild_members WHERE user_id = $1', [userId]);
}

export async function insertRemoval(tx: Queryable, userId: string, guildName: string) {
  await tx.query('INSERT INTO guild_removals (user_id, guild_name) VALUES ($1, $2)', [
    userId,
    guildName,
  ]);
}

export async function deleteRemoval(db: Queryable, userId: string) {
  await db.query('DELETE FROM guild_removals WHERE user_id = $1', [userId]);
}
