import { useOutboxItem } from '../../hooks/outbox/useOutbox';
import { AppText } from '../common/AppText';
import { PendingBadge } from '../outbox/PendingBadge';

/** Says that an entry has not been sent, and for a draft why not. */
export function PendingNote({ itemId }: { itemId: string }) {
  const item = useOutboxItem(itemId);
  if (!item) return null;
  return (
    <>
      <PendingBadge state={item.state} />
      {item.state === 'draft' && (
        <AppText variant="secondary" tone="waiting">
          {item.reason?.message}
        </AppText>
      )}
    </>
  );
}
