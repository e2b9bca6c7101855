import type { Rankings } from '@tidyround/core';
import { useAccount } from '../../hooks/account/useAccount';
import { useFlagSheet } from '../../hooks/moderation/useFlagSheet';
import { Card } from '../common/Card';
import { RankRow } from './RankRow';

export function UserRanking({ users }: Rankings) {
  const myId = useAccount().profile?.id;
  const flag = useFlagSheet();
  return (
    <Card divided>
      {users.map(({ id, username, ...standing }, place) => (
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
  return (
    <Card divided>
      {guilds.map(({ id, ...guild }) => (
        <RankRow key={id} {...guild} mark={id === my_guild?.id ? 'Your guild' : undefined} />
      ))}
    </Card>
  );
}
