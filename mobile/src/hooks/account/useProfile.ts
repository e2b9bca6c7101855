import type { Profile } from '@tidyround/core';
import { accountApi } from '../../lib/account';
import { useAppSelector } from '../../store/hooks';
import { toLoadable, type Loadable } from '../common/loadable';

export function useProfile(): Loadable<Profile> {
  const profile = useAppSelector(state => state.account.profile);
  return { ...toLoadable(accountApi.useMeQuery()), data: profile ?? undefined };
}
