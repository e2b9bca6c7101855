import { useNavigation } from '@react-navigation/native';
import type { Guild, GuildMember, MyGuild } from '@tidyround/core';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { QueryState } from '../components/common/QueryState';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { StaleBanner } from '../components/common/StaleBanner';
import { GuildActivity } from '../components/guild/GuildActivity';
import { GuildIntro } from '../components/guild/GuildIntro';
import { GuildOverview } from '../components/guild/GuildOverview';
import { MemberSheet } from '../components/guild/MemberSheet';
import { SuspendedBanner } from '../components/moderation/SuspendedBanner';
import type { Loadable } from '../hooks/common/loadable';
import { useGuildMonth, useMyGuild } from '../hooks/community/useGuild';
import { useIsSuspended } from '../hooks/moderation/useIsSuspended';

const PARTS = [
  { label: 'Overview', value: 'overview' },
  { label: 'Activity', value: 'activity' },
];

function InGuild({ guild, mine }: { guild: Guild; mine: Loadable<MyGuild> }) {
  const navigation = useNavigation();
  const month = useGuildMonth(guild.id);
  const [part, setPart] = useState('overview');
  const [opened, setOpened] = useState<GuildMember>();
  // The sheet closes when its member goes, and stays closed if they join again.
  const member = guild.members.find(
    ({ id, joined_at }) => id === opened?.id && joined_at === opened.joined_at,
  );
  return (
    <Screen
      title={guild.name}
      actions={
        guild.invite_code !== null && (
          <IconButton
            label="Guild settings"
            icon={Settings}
            onPress={() => navigation.navigate('GuildSettings')}
          />
        )
      }
      pinned={<Segments label="Show" options={PARTS} value={part} onChange={setPart} />}
      scroll={part === 'overview'}
      onRefresh={() => Promise.all([mine.refetch(), month.refetch()])}
      overlay={
        member && <MemberSheet guild={guild} member={member} onClose={() => setOpened(undefined)} />
      }
    >
      {part === 'overview' ? (
        <>
          <StaleBanner query={mine} />
          <GuildOverview guild={guild} month={month} onOpenMember={setOpened} />
        </>
      ) : (
        <GuildActivity guildId={guild.id} />
      )}
    </Screen>
  );
}

export function GuildScreen() {
  const navigation = useNavigation();
  const mine = useMyGuild();
  const isSuspended = useIsSuspended();
  const guild = mine.data?.guild;
  if (guild) return <InGuild key={guild.id} guild={guild} mine={mine} />;
  return (
    <Screen
      title="Guild"
      onRefresh={mine.refetch}
      footer={
        mine.data &&
        !isSuspended && (
          <>
            <Button label="Join with a code" onPress={() => navigation.navigate('JoinGuild')} />
            <Button
              variant="secondary"
              label="Create a guild"
              onPress={() => navigation.navigate('CreateGuild')}
            />
          </>
        )
      }
    >
      <SuspendedBanner />
      <QueryState query={mine}>
        {({ removed_from }) => <GuildIntro removedFrom={removed_from} />}
      </QueryState>
    </Screen>
  );
}
