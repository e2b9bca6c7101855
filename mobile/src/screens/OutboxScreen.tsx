import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { SuspendedBanner } from '../components/moderation/SuspendedBanner';
import { OutboxCard } from '../components/outbox/OutboxCard';
import { useOutboxActions } from '../hooks/outbox/useOutboxActions';
import { useOutboxList } from '../hooks/outbox/useOutboxList';
import { countOf } from '../text/counts';

export function OutboxScreen() {
  const { rows, draftIds, withdrawalCount } = useOutboxList();
  const { retry } = useOutboxActions();
  return (
    <Screen
      title="Outbox"
      scroll={false}
      footer={
        draftIds.length > 1 && (
          <Button label="Retry all drafts" onPress={() => retry(...draftIds)} />
        )
      }
    >
      <PagedList
        query={{ data: rows, isFetching: false, refetch: () => retry() }}
        keyOf={row => row.item.id}
        renderItem={row => <OutboxCard row={row} />}
        header={
          <>
            <SuspendedBanner />
            {rows.length > 0 && (
              <AppText variant="secondary">
                These are safe on this phone. Waiting reports go by themselves when the app is open
                and has signal.
              </AppText>
            )}
            {withdrawalCount > 0 && (
              <AppText variant="secondary">
                The server has yet to be told of {countOf(withdrawalCount, 'discarded report')}.
              </AppText>
            )}
          </>
        }
        empty={{
          icon: CloudCheck,
          title: 'Nothing to send',
          message: 'Reports that you make without signal wait here until they can go.',
        }}
      />
    </Screen>
  );
}
