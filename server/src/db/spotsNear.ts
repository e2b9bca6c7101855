import type { Point, Spot } from '@tidyround/core';
import { jsonRow, type JsonRow } from './json';
import type { Queryable } from './pool';
import { matching, type SpotFilter } from './spotLists';
import { SPOT_COLUMNS } from './spotReads';
import { PAGE_LIMIT, parameters, rowsOf } from './statement';

// A geography index orders by distance on a sphere, which disagrees with the distances shown. So
// the map's flat index finds the candidates in a box, and geography distances decide among them.

/** A little less than a degree of latitude anywhere, so that a box is never too small. */
const METRES_PER_DEGREE = 110_500;
const ROUNDING_MARGIN_M = 0.001;
/** A circle this small holds few enough spots to measure them all. */
const SMALL_RADIUS_M = 200;

export type DistanceKey = [metres: number, id: string];
export type NearRow = JsonRow & Required<Pick<Spot, 'id' | 'distance_m'>>;

interface NearSearch extends SpotFilter {
  centre: Point;
  radiusM: number;
  after?: DistanceKey;
  /** Every spot in the circle, and not one page. */
  all?: true;
}

/** Degrees of longitude to the metre, and the centre again beyond the 180th meridian if in reach. */
function longitudesAround({ lat, lng }: Point, radiusM: number) {
  const highestLatitude = Math.min(Math.abs(lat) + radiusM / METRES_PER_DEGREE, 90);
  const perMetre = 1 / (METRES_PER_DEGREE * Math.cos((highestLatitude * Math.PI) / 180));
  const crosses = Math.abs(lng) + perMetre * radiusM >= 180;
  return { perMetre, centres: crosses ? [lng, lng < 0 ? lng + 360 : lng - 360] : [lng] };
}

const DISTANCE =
  'ST_Distance(ST_Point(s.lng, s.lat)::geography, (SELECT ST_Point($2, $1)::geography))';

/** Nearest first. */
export function listSpotsNear(db: Queryable, search: NearSearch): Promise<NearRow[]> {
  const { centre, radiusM, after, all } = search;
  const { perMetre, centres } = longitudesAround(centre, radiusM);
  const { values, bind } = parameters(centre.lat, centre.lng, radiusM, perMetre);
  const wanted = `${matching(search, bind)}
    ${after ? `AND (${DISTANCE}, s.id) > (${after.map(bind)})` : ''}`;
  const inBox = (lng: string, metres: string) => `
    SELECT s.id, ${DISTANCE} AS distance_m FROM spots s
    WHERE ${wanted} AND point(s.lng, s.lat) <@ (
      SELECT box(point(${lng} - m * $4, $1 - m / ${METRES_PER_DEGREE}),
                 point(${lng} + m * $4, $1 + m / ${METRES_PER_DEGREE}))
      FROM (SELECT ${metres}::float8 + ${ROUNDING_MARGIN_M} AS m) box_size)`;

  // Any page's worth of spots bounds how far the nearest page can reach.
  const reach = `SELECT CASE WHEN count(*) < ${PAGE_LIMIT} THEN $3
      ELSE least(max(distance_m), $3) END
    FROM (${inBox('$2', '$3')}
      ORDER BY point(s.lng, s.lat) <-> point($2, $1) LIMIT ${PAGE_LIMIT}) roughly_nearest`;
  const metres = all || radiusM <= SMALL_RADIUS_M ? '$3' : '(TABLE reach)';
  const candidates = centres.map(lng => inBox(bind(lng), metres)).join(' UNION ');
  return rowsOf(
    db,
    `WITH reach AS MATERIALIZED (${reach}), candidates AS MATERIALIZED (${candidates})
     SELECT ${jsonRow(`${SPOT_COLUMNS}, distance_m`)}, distance_m, id
     FROM (
       SELECT * FROM candidates WHERE distance_m <= $3
       ORDER BY distance_m, id LIMIT ${all ? 'ALL' : PAGE_LIMIT}
     ) nearest JOIN spots s USING (id)
     ORDER BY distance_m, id`,
    values,
  );
}
