import type { Activity } from '@tidyround/core';
import { updatesApi } from '../../lib/updates';
import { usePaged, type Paged } from '../common/loadable';

export function useMyUpdates(): Paged<Activity> {
  return usePaged(updatesApi.useMyUpdatesInfiniteQuery(), 'updates');
}
