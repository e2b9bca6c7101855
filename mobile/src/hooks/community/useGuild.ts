import { guildsApi } from '../../lib/guilds';
import { toLoadable, usePaged } from '../common/loadable';
import { useRefreshOnReturn } from '../common/useRefreshOnReturn';

export function useMyGuild() {
  return useRefreshOnReturn(toLoadable(guildsApi.useMyGuildQuery()));
}

export function useGuildMonth(guildId: string) {
  return useRefreshOnReturn(toLoadable(guildsApi.useGuildMonthQuery(guildId)));
}

export function useGuildActivity(guildId: string) {
  const pages = guildsApi.useGuildActivityInfiniteQuery(guildId, {
    refetchOnMountOrArgChange: true,
  });
  return useRefreshOnReturn(usePaged(pages, 'updates'));
}
