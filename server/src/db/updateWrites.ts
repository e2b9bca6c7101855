import type { HistoryEntry, SpotStatus, Turn, Update } from '@tidyround/core';
import { onlyRow, type Queryable } from './pool';
import { parameters, rowsOf } from './statement';

export type StoredEntry = HistoryEntry & Pick<Update, 'id' | 'created_at' | 'turn'>;

/** A spot's visible updates, in the order in which they are folded. */
export function readEntries(db: Queryable, spotId: string): Promise<StoredEntry[]> {
  return rowsOf(
    db,
    `SELECT id, author_id, status_reported, observed_at, text, photo_key, created_at, turn
     FROM updates WHERE spot_id = $1 AND NOT hidden ORDER BY observed_at, arrival`,
    [spotId],
  );
}

/** Whether a spot has updates besides `id`, and its two newest visible ones that name a status. */
export async function readDeciding(db: Queryable, spotId: string, id: string) {
  const rows = await rowsOf<{
    has_others: boolean;
    deciding: { id: string; status: SpotStatus }[];
  }>(
    db,
    `SELECT EXISTS (SELECT FROM updates WHERE spot_id = $1 AND id <> $2) AS has_others,
       to_json(ARRAY(
         SELECT json_build_object('id', id, 'status', status_reported) FROM updates
         WHERE spot_id = $1 AND NOT hidden AND status_reported <> 'unchanged'
         ORDER BY observed_at DESC, arrival DESC LIMIT 2)) AS deciding`,
    [spotId, id],
  );
  return onlyRow({ rows });
}

/** What became of an id that was sent before. One statement, so a deletion cannot slip between. */
export async function findUseOfId(db: Queryable, id: string) {
  const [use] = await rowsOf<{ deleted: boolean; author_id: string | null }>(
    db,
    `SELECT false AS deleted, author_id FROM updates WHERE id = $1
     UNION ALL SELECT true, NULL FROM deleted_updates WHERE id = $1 ORDER BY deleted`,
    [id],
  );
  return use;
}

const NEW_FIELDS = [
  'id',
  'spot_id',
  'author_id',
  'kind',
  'status_reported',
  'text',
  'photo_key',
  'points_awarded',
  'observed_at',
  'created_at',
  'turn',
] as const;
export type NewUpdate = Pick<Update & { author_id: string }, (typeof NEW_FIELDS)[number]>;

export async function insertUpdate(tx: Queryable, update: NewUpdate): Promise<void> {
  const { values, bind } = parameters();
  const placeholders = NEW_FIELDS.map(field => bind(update[field]));
  await rowsOf(tx, `INSERT INTO updates (${NEW_FIELDS}) VALUES (${placeholders})`, values);
}

export async function saveTurns(tx: Queryable, turns: { id: string; turn: Turn | null }[]) {
  await tx.query(
    `UPDATE updates SET turn = changed.turn
     FROM unnest($1::uuid[], $2::json[]) AS changed (id, turn) WHERE updates.id = changed.id`,
    [turns.map(({ id }) => id), turns.map(({ turn }) => turn)],
  );
}

export async function saveText(tx: Queryable, id: string, text: string, editedAt: string) {
  await rowsOf(tx, 'UPDATE updates SET text = $2, edited_at = $3 WHERE id = $1', [
    id,
    text,
    editedAt,
  ]);
}

/** A hidden update makes no turn. The next fold gives a restored one its turn back. */
export async function saveHidden(tx: Queryable, id: string, hidden: boolean) {
  await rowsOf(tx, 'UPDATE updates SET hidden = $2, turn = NULL WHERE id = $1', [id, hidden]);
}

/** From now on nothing can be posted under this id. */
export async function retireId(tx: Queryable, id: string) {
  await rowsOf(tx, 'INSERT INTO deleted_updates (id) VALUES ($1) ON CONFLICT DO NOTHING', [id]);
}

export async function deleteUpdateRow(tx: Queryable, id: string) {
  await rowsOf(tx, 'DELETE FROM updates WHERE id = $1', [id]);
  await retireId(tx, id);
}

export async function forgetAuthor(tx: Queryable, userId: string) {
  await tx.query('UPDATE updates SET author_id = NULL, photo_key = NULL WHERE author_id = $1', [
    userId,
  ]);
}
