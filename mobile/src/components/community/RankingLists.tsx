import type { Rankings } from '@tidyround/core';
import { useDeferredValue } from 'react';
import { useAccount } from '../../hooks/account/useAccount';
import { useFlagSheet } from '../../hooks/moderation/useFlagSheet';
import { Card } from '../common/Card';
import { RankRow } from './RankRow';

const FIRST_SCREENFUL = 10;

/** The rows below the fold follow in a background render, so the top of the list shows sooner. */
function useTopFirst<Row>(rows: Row[]): Row[] {
  return rows.slice(0, useDeferredValue(Infinity, FIRST_SCREENFUL));
}

export function UserRanking({ users }: Rankings) {
  const myId = useAccount().profile?.id;
  const flag = useFlagSheet();
  const rows = useTopFirst(users);
  return (
    <Card divided>
      {rows.map(({ id, username, ...standing }, place) => (
        <RankRow
          key={id ?? place}
          {...standing}
          name={username}
          mark={id === myId ? 'You' : undefined}
          onFlag={
            id === null || id === myId
              ? null
              : () => flag({ target_type: 'user', target_id: id, author: { id, username } })
          }
        />
      ))}
    </Card>
  );
}

export function GuildRanking({ guilds, my_guild }: Rankings) {
  const rows = useTopFirst(guilds);
  return (
    <Card divided>
      {rows.map(({ id, ...guild }) => (
        <RankRow key={id} {...guild} mark={id === my_guild?.id ? 'Your guild' : undefined} />
      ))}
    </Card>
  );
}
