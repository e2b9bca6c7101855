import type { FlashListRef } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useEffect, useRef } from 'react';
import { isMilestone } from '../../history/entryWords';
import { endsInLongFold, type TimelineRow } from '../../history/timeline';
import type { useSpotHistory } from '../../hooks/useSpotHistory';
import { useTimeline } from '../../hooks/useTimeline';
import type { SpotHistory } from '../../offline/shown';
import { AppText } from '../common/AppText';
import { PagedList } from '../common/PagedList';
import { EntryCard } from './EntryCard';
import { FoldedRun } from './FoldedRun';
import { Rail } from './Rail';
import { SpotHeader } from './SpotHeader';

interface TimelineProps {
  history: SpotHistory;
  query: ReturnType<typeof useSpotHistory>;
}

/** A spot's header above its entries, newest first, as one virtualised list. */
export function Timeline({ history, query }: TimelineProps) {
  const { rows, toggleRun } = useTimeline(history, query.hasMore);
  const isPartial = history.summary === null;
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const justQueuedId = history.updates.find(update => update.pending)?.id;
  useEffect(() => {
    if (justQueuedId) list.current?.scrollToTop();
  }, [justQueuedId]);

  function renderRow(row: TimelineRow) {
    if (row.type === 'run') {
      return (
        <Rail {...row.rail} status="unchanged">
          <FoldedRun run={row} onToggle={toggleRun} />
        </Rail>
      );
    }
    const { pending, hidden, status_reported } = row.update;
    const apart = pending ? 'waiting' : hidden && 'hidden';
    return (
      <Rail
        {...row.rail}
        status={apart || status_reported}
        strong={!apart && isMilestone(row.update)}
      >
        <EntryCard row={row} />
      </Rail>
    );
  }

  return (
    <PagedList
      joined
      listRef={list}
      query={{ ...query, data: isPartial && rows.length === 0 ? undefined : rows }}
      loadsOnSight={!endsInLongFold(rows)}
      keyOf={row => row.key}
      typeOf={row => row.type}
      renderItem={renderRow}
      header={
        <>
          <SpotHeader history={history} />
          <AppText variant="heading">History</AppText>
          {isPartial && rows.length > 0 && (
            <AppText variant="secondary">Earlier entries are not on this phone yet.</AppText>
          )}
        </>
      }
      empty={{ icon: History, message: 'No entries to show. Add the next one.' }}
    />
  );
}
