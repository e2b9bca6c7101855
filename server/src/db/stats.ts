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

/** Undefined when there is no such region. */
export async function readRegionCounts(db: Queryable, regionId: string, months: string[]) {
  const [counts] = await rowsOf<RegionCounts>(
    db,
    `SELECT coalesce(spot_count, 0) AS spot_count, coalesce(open_count, 0) AS open_count,
       coalesce(clear_count, 0) AS clear_count, coalesce(littered_s, 0) AS littered_s,
       (SELECT json_object_agg(month, reports) FROM region_months
        WHERE region_id = $1 AND month = ANY ($2)) AS reports
     FROM regions LEFT JOIN region_totals ON region_id = id WHERE id = $1`,
    [regionId, months],
  );
  return counts;
}
