import { nameOf } from '../../history/entryWords';
import { useNow } from '../../hooks/common/useNow';
import type { ShownUpdate } from '../../offline/shown';
import { formatDateTime } from '../../text/dates';
import { AppText } from '../common/AppText';
import { StatusBadge } from '../common/StatusBadge';

export function PhotoCaption({ update }: { update: ShownUpdate }) {
  const now = useNow();
  return (
    <>
      <StatusBadge status={update.status_reported} />
      <AppText variant="label">{formatDateTime(update.observed_at, now)}</AppText>
      <AppText variant="secondary" numberOfLines={1}>
        {nameOf(update.author)}
      </AppText>
    </>
  );
}
