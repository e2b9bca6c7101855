import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useCallback, useRef } from 'react';
import { isMilestone } from '../../history/entryWords';
import { endsInLongFold, type TimelineRow } from '../../history/timeline';
import type { useSpotHistory } from '../../hooks/history/useSpotHistory';
import { useTimeline } from '../../hooks/history/useTimeline';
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

/** Someone who scrolled down and then added an update comes back to it, at the top. */
function useListAtOwnLatest(newest: TimelineRow | undefined) {
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const ownKey = newest?.type === 'entry' && newest.isOwn ? newest.key : undefined;
  const revealed = useRef(ownKey);
  useFocusEffect(
    useCallback(() => {
      if (ownKey && ownKey !== revealed.current) list.current?.scrollToTop();
      revealed.current = ownKey;
    }, [ownKey]),
  );
  return list;
}

/** A spot's header above its entries, newest first, as one virtualised list. */
export function Timeline({ history, query }: TimelineProps) {
  const { rows, toggleRun } = useTimeline(history, query.hasMore);
  const isPartial = history.summary === null;
  const list = useListAtOwnLatest(rows[0]);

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
        <EntryCard update={row.update} isOwn={row.isOwn} isNew={row.isNew} />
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
