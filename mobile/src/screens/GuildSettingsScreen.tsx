import type { Guild } from '@tidyround/core';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Column } from '../components/common/Layout';
import { LinkRow } from '../components/common/LinkRow';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { GuildNameField } from '../components/guild/GuildNameField';
import { useMyGuild } from '../hooks/community/useGuild';
import { useGuildActions } from '../hooks/community/useGuildActions';
import { useGuildNameForm } from '../hooks/community/useGuildNameForm';

function OwnerSettings({ guild }: { guild: Guild }) {
  const form = useGuildNameForm(guild.name);
  const { myId, isOwner, handOver, isBusy } = useGuildActions(guild);
  const others = guild.members.filter(member => member.id !== myId);
  useEffect(() => {
    if (!isOwner) form.close();
  });
  return (
    <Screen
      title="Guild settings"
      footer={
        <Button
          label="Save name"
          disabled={!form.isChanged}
          busy={form.saving.busy}
          onPress={form.submit}
        />
      }
    >
      <GuildNameField form={form} hint="Finished months keep the old name." />
      <Column>
        <AppText variant="heading">Hand over the guild</AppText>
        <AppText variant="secondary">
          {others.length > 0
            ? 'Choose a new owner. You stay a member.'
            : 'Once someone has joined, you can make them the owner here.'}
        </AppText>
        {others.length > 0 && (
          <Card divided>
            {others.map(member => (
              <LinkRow
                key={member.id}
                label={member.username}
                aria-label={`Hand over to ${member.username}`}
                icon={Crown}
                disabled={isBusy}
                onPress={() => handOver(member)}
              />
            ))}
          </Card>
        )}
      </Column>
    </Screen>
  );
}

export function GuildSettingsScreen() {
  const guild = useMyGuild().data?.guild;
  if (guild) return <OwnerSettings guild={guild} />;
  return (
    <Screen title="Guild settings">
      <Notice icon={Crown} message="You are no longer in a guild." />
    </Screen>
  );
}
