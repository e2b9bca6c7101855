import { DAY_S, monthOf, MONTHS_SHOWN, recentMonths, type Stats } from '@tidyround/core';
import type { Context } from '../context';
import { readRegionCounts } from '../db/stats';
import { Refusal } from '../errors';

export async function readStats({ db, clock }: Context, regionId: string): Promise<Stats> {
  const now = clock.now();
  const months = recentMonths(now, MONTHS_SHOWN);
  const counts = await readRegionCounts(db, regionId, months);
  if (!counts) throw new Refusal(404, 'unknown_region', 'There is no such region.');
  const { spot_count, open_count, clear_count, littered_s, reports } = counts;
  const reportsIn = (month: string) => reports?.[month] ?? 0;
  return {
    total_spots: spot_count,
    open_spots: open_count,
    cleared_spots: spot_count - open_count,
    updates_this_month: reportsIn(monthOf(now)),
    months: months.map(month => ({ month, reports: reportsIn(month) })),
    average_days_to_clear: clear_count > 0 ? littered_s / clear_count / DAY_S : null,
  };
}
