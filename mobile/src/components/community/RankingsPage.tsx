import type { Rankings } from '@tidyround/core';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useNow } from '../../hooks/common/useNow';
import { useRankings } from '../../hooks/community/useRankings';
import { formatMonth } from '../../text/dates';
import { formatMonthEnd } from '../../text/ranks';
import { AppText } from '../common/AppText';
import { Chips } from '../common/Chips';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { Screen, type ScreenFrameProps } from '../common/Screen';
import { type RankingKind, RankingChoice } from './RankingChoice';
import { GuildRanking, UserRanking } from './RankingLists';

const LISTS = {
  users: { List: UserRanking, nobody: 'Nobody' },
  guilds: { List: GuildRanking, nobody: 'No guild' },
};

function Ranking({
  rankings,
  kind,
  isLive,
}: {
  rankings: Rankings;
  kind: RankingKind;
  isLive: boolean;
}) {
  const { List, nobody } = LISTS[kind];
  if (rankings[kind].length > 0) return <List {...rankings} />;
  return (
    <Notice
      icon={Trophy}
      message={
        isLive
          ? `${nobody} has points yet. The next report takes first place.`
          : `${nobody} earned points in this month.`
      }
    />
  );
}

export function RankingsPage(frame: Omit<ScreenFrameProps, 'children'>) {
  const { query, months, month, isLive, choose } = useRankings();
  const [kind, setKind] = useState<RankingKind>('users');
  const now = useNow();
  return (
    <Screen {...frame} onRefresh={query.refetch}>
      <Column gap="none">
        <Chips
          label="Month"
          options={months.map(value => ({ value, label: formatMonth(value, 'MMM') }))}
          value={month}
          onChange={choose}
        />
        <AppText variant="secondary">
          {isLive ? formatMonthEnd(month, now) : `Final standings of ${formatMonth(month)}`}
        </AppText>
      </Column>
      <QueryState query={query}>
        {rankings => (
          <>
            <RankingChoice rankings={rankings} value={kind} onChange={setKind} />
            <Ranking rankings={rankings} kind={kind} isLive={isLive} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
