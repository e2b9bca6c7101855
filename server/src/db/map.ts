import { type Bounds, MAX_MAP_ITEMS } from '@tidyround/core';
import { type CellWindow, splitAtDateLine } from '../mapGrid';
import { PARTS_PER_DEGREE } from './counters';
import { isoTime } from './json';
import { onlyRow, type Queryable } from './pool';
import { type Bind, parameters, rowsOf } from './statement';

const PIN_JSON = `'{"id":"' || s.id || '","lat":' || s.lat || ',"lng":' || s.lng
  || ',"status":"' || s.status
  || '","last_update_at":"' || ${isoTime('s.last_update_at')} || '"}'`;

const centre = (sum: string) => `(${sum} / c.spot_count)::float8 / ${PARTS_PER_DEGREE}`;
const CLUSTER_JSON = `'{"lat":' || ${centre('c.lat_sum')} || ',"lng":' || ${centre('c.lng_sum')}
  || ',"count":' || c.spot_count || ',"open_count":' || c.open_count || '}'`;

const ONLY_SPOT_ID = `CASE WHEN c.spot_count = 1
  THEN encode(substring(bit_send(c.ids) FROM 5), 'hex')::uuid END`;

/** For each side of the 180th meridian, the condition that a spot `s` lies in the box. */
function withinParts(bounds: Bounds, bind: Bind): string[] {
  return splitAtDateLine(bounds).map(
    ({ west, south, east, north }) =>
      `point(s.lng, s.lat) <@ ${bind(`${west},${south},${east},${north}`)}::box`,
  );
}

/** The reply that shows every spot in the box by itself, unless there are too many. */
export async function readPins(db: Queryable, bounds: Bounds): Promise<string | undefined> {
  const { values, bind } = parameters();
  const parts = withinParts(bounds, bind).map(
    within =>
      `SELECT id, lat, lng, status, last_update_at FROM spots s WHERE s.visible AND ${within}`,
  );
  const [row] = await rowsOf<{ json: string }>(
    db,
    `WITH found AS (${parts.join(' UNION ALL ')} LIMIT ${MAX_MAP_ITEMS + 1})
     SELECT concat('{"spots":[', (SELECT string_agg(${PIN_JSON}, ',') FROM found s),
       '],"clusters":[]}') AS json
     WHERE (SELECT count(*) FROM found) <= ${MAX_MAP_ITEMS}`,
    values,
  );
  return row?.json;
}

/** The reply that shows each cell as a cluster, or as its spot where it holds just one. */
export async function readCells(db: Queryable, bounds: Bounds, window: CellWindow) {
  const { values, bind } = parameters(window.level, ...window.rows);
  const parts = window.columns.map(
    span => `SELECT * FROM map_cells
      WHERE level = $1 AND y = ANY (ARRAY(SELECT generate_series($2::int, $3)))
        AND x BETWEEN ${span.map(bind).join(' AND ')}`,
  );
  const rows = await rowsOf<{ json: string; spot_count: number; has_clusters: boolean }>(
    db,
    `SELECT concat(
         '{"spots":[',
         string_agg(
           (SELECT ${PIN_JSON} FROM spots s
            WHERE s.id = ${ONLY_SPOT_ID} AND (${withinParts(bounds, bind).join(' OR ')})),
           ','
         ) FILTER (WHERE c.spot_count = 1),
         '],"clusters":[', string_agg(${CLUSTER_JSON}, ',') FILTER (WHERE c.spot_count > 1), ']}'
       ) AS json,
       coalesce(sum(c.spot_count), 0) AS spot_count,
       coalesce(max(c.spot_count), 0) > 1 AS has_clusters
     FROM (
       SELECT sum(spot_count)::int AS spot_count, sum(open_count) AS open_count,
         sum(lat_sum)::bigint AS lat_sum, sum(lng_sum)::bigint AS lng_sum, bit_xor(ids) AS ids
       FROM (${parts.join(' UNION ALL ')}) slots GROUP BY y, x
     ) c`,
    values,
  );
  return onlyRow({ rows });
}
