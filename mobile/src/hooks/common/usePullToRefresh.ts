import { useState } from 'react';

/** The pull spinner turns for the person's own pull, and not for refreshes in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh };
}
