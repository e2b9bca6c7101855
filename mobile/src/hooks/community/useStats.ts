import { skipToken } from '@reduxjs/toolkit/query';
import { statsApi } from '../../lib/stats';
import { toLoadable } from '../common/loadable';
import { useRefreshOnReturn } from '../common/useRefreshOnReturn';

export function useStats(regionId: string | undefined) {
  return useRefreshOnReturn(toLoadable(statsApi.useStatsQuery(regionId ?? skipToken)));
}
