import { monthOf, MONTHS_SHOWN, recentMonths } from '@tidyround/core';
import { useState } from 'react';
import { rankingsApi } from '../../lib/rankings';
import { toLoadable } from '../common/loadable';
import { useNow } from '../common/useNow';
import { useRefreshOnReturn } from '../common/useRefreshOnReturn';

/** The rankings of one of the recent months, starting with the live one. */
export function useRankings() {
  const [finishedMonth, setFinishedMonth] = useState<string | null>(null);
  const chosen = rankingsApi.useRankingsQuery(finishedMonth, { refetchOnMountOrArgChange: true });
  const now = useNow();
  const liveMonth = rankingsApi.useRankingsQuery(null).data?.month ?? monthOf(now);

  return {
    query: useRefreshOnReturn(toLoadable(chosen)),
    months: recentMonths(new Date(liveMonth), MONTHS_SHOWN).reverse(),
    month: finishedMonth ?? liveMonth,
    isLive: finishedMonth === null,
    choose: (month: string) => setFinishedMonth(month === liveMonth ? null : month),
  };
}
