import type { Guild, GuildMember, GuildMonth } from '@tidyround/core';
import LogOut from 'lucide-react-native/icons/log-out';
import type { Loadable } from '../../hooks/common/loadable';
import { useGuildActions } from '../../hooks/community/useGuildActions';
import { formatMonth } from '../../text/dates';
import { formatStanding } from '../../text/ranks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ValueRow } from '../common/ValueRow';
import { InviteCard } from './InviteCard';
import { MonthCard } from './MonthCard';
import { Roster } from './Roster';

interface GuildOverviewProps {
  guild: Guild;
  month: Loadable<GuildMonth>;
  onOpenMember(member: GuildMember): void;
}

export function GuildOverview({ guild, month, onOpenMember }: GuildOverviewProps) {
  const { myId, isBusy, leave } = useGuildActions(guild);
  const earlier = month.data?.earlier ?? [];
  const invitation = guild.invite_code ? (
    <InviteCard guild={guild} code={guild.invite_code} />
  ) : null;
  const isAlone = guild.members.length === 1;
  return (
    <>
      {isAlone && invitation}
      <MonthCard guild={guild} month={month} />
      <Roster guild={guild} myId={myId} onOpen={onOpenMember} />
      {!isAlone && invitation}
      {earlier.length > 0 && (
        <Card divided title="Earlier months">
          {earlier.map(result => (
            <ValueRow
              key={result.month}
              label={formatMonth(result.month, 'MMMM')}
              value={formatStanding(result)}
            />
          ))}
        </Card>
      )}
      <Button
        variant="dangerLink"
        label="Leave guild"
        icon={LogOut}
        busy={isBusy}
        onPress={leave}
      />
    </>
  );
}
