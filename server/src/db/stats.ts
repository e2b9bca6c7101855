import type { Queryable } from './pool';
import { rowsOf } from './statement';

interface RegionCounts {
  spot_count: number;
  open_count: number;
  clear_count: number;
  littered_s: number;
  /** By month. Null when there are none. */
  reports: Record<string, number> | null;
}

const TOTALS = ['spot_count', 'open_count', 'clear_count', 'littered_s'].map(
  column => `coalesce(sum(${column}), 0)::bigint AS ${column}`,
);

/** Undefined when there is no such region. */
export async function readRegionCounts(db: Queryable, regionId: string, months: string[]) {
  const [counts] = await rowsOf<RegionCounts>(
    db,
    `SELECT ${TOTALS},
       (SELECT json_object_agg(month, reports) FROM (
          SELECT month, sum(reports) AS reports FROM region_months
          WHERE region_id = $1 AND month = ANY ($2) GROUP BY month) months) AS reports
     FROM regions LEFT JOIN region_totals ON region_id = id WHERE id = $1 GROUP BY id`,
    [regionId, months],
  );
  return counts;
}
