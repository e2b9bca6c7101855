import { useNavigation } from '@react-navigation/native';
import { useOutboxItem } from '../../hooks/useOutbox';
import { useOutboxActions } from '../../hooks/useOutboxActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { PendingBadge } from '../outbox/PendingBadge';

/** Why an entry has not been sent, and its way out when waiting will not be enough. */
export function PendingNote({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const item = useOutboxItem(itemId);
  const { retry } = useOutboxActions();
  if (!item) return null;
  return (
    <Column>
      <PendingBadge state={item.state} />
      {item.state === 'draft' && (
        <>
          <AppText variant="secondary" tone="waiting">
            {item.reason?.message}
          </AppText>
          <Button compact variant="secondary" label="Retry" onPress={() => retry(itemId)} />
        </>
      )}
      {item.state === 'choice' && (
        <Button
          compact
          variant="secondary"
          label="Choose"
          onPress={() => navigation.navigate('DuplicateChoice', { itemId })}
        />
      )}
    </Column>
  );
}
