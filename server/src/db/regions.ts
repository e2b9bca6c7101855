import { COASTAL_WATERS_M, type Point, type Region } from '@tidyround/core';
import type { RegionShape } from '../regionShapes';
import type { Queryable } from './pool';

const VERTICES_PER_PIECE = 128;
const POINT = 'ST_SetSRID(ST_MakePoint($1, $2), 4326)';

async function regionOf(db: Queryable, idQuery: string, values: number[]): Promise<Region | null> {
  const { rows } = await db.query<Region>(
    `SELECT id, name, country_code FROM regions WHERE id = (${idQuery} LIMIT 1)`,
    values,
  );
  return rows[0] ?? null;
}

/** The region around a point, or else the one whose coastal waters it lies in. */
export async function regionAt(db: Queryable, { lat, lng }: Point): Promise<Region | null> {
  const around = `SELECT region_id FROM region_pieces
    WHERE ST_Intersects(piece, ${POINT}) ORDER BY region_id`;
  const nearest = `SELECT region_id FROM region_pieces
    WHERE ST_DWithin(piece::geography, ${POINT}::geography, $3)
    ORDER BY ST_Distance(piece::geography, ${POINT}::geography), region_id`;
  return (
    (await regionOf(db, around, [lng, lat])) ?? regionOf(db, nearest, [lng, lat, COASTAL_WATERS_M])
  );
}

/** Makes a second loader wait until the transaction ends. */
export async function lockLoadedChecksum(tx: Queryable): Promise<string | undefined> {
  await tx.query('LOCK TABLE region_source');
  const { rows } = await tx.query<{ checksum: string }>('SELECT checksum FROM region_source');
  return rows[0]?.checksum;
}

/** A region that the new shapes lack gets no more spots, but keeps those that it has. */
export async function replaceRegions(tx: Queryable, shapes: RegionShape[], checksum: string) {
  await tx.query('DELETE FROM region_pieces; DELETE FROM region_source');
  await tx.query(
    `WITH loaded AS (
       INSERT INTO regions (id, name, country_code, polygon)
       SELECT id, properties->>'name', properties->>'country_code',
         ST_Multi(ST_CollectionExtract(ST_MakeValid(ST_GeomFromGeoJSON(geometry)), 3))
       FROM json_to_recordset($1) AS shape (id text, properties json, geometry text)
       ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, country_code = excluded.country_code, polygon = excluded.polygon
       RETURNING id, polygon
     )
     INSERT INTO region_pieces (region_id, piece)
     SELECT id, piece.geom
     FROM loaded, ST_Dump(polygon) island, ST_Subdivide(island.geom, $2) cut, ST_Dump(cut) piece
     WHERE ST_Dimension(piece.geom) = 2`,
    [JSON.stringify(shapes), VERTICES_PER_PIECE],
  );
  await tx.query('INSERT INTO region_source (checksum) VALUES ($1)', [checksum]);
  await tx.query('ANALYZE regions (id), region_pieces');
}
