import type { Award, Contribution } from '@tidyround/core';
import { updatesApi } from '../../lib/updates';
import { expectedAward } from '../../offline/award';
import { selectItems } from '../../offline/outbox';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../common/useNow';

/** Undefined until the phone has once heard what the person has scored. */
export function useAward(contribution: Contribution): Award | undefined {
  updatesApi.useScoringQuery(undefined, { refetchOnMountOrArgChange: true });
  const scored = useAppSelector(state => state.cache.scored.value);
  const items = useAppSelector(selectItems);
  const now = useNow();
  return scored ? expectedAward(contribution, scored, items, now) : undefined;
}
