import { GUILD_SEATS } from '@tidyround/core';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { GuildNameField } from '../components/guild/GuildNameField';
import { useMyGuild } from '../hooks/community/useGuild';
import { useGuildNameForm } from '../hooks/community/useGuildNameForm';

export function CreateGuildScreen() {
  const form = useGuildNameForm();
  const hasGuild = !!useMyGuild().data?.guild;
  // The guild may have been made although the reply was lost.
  useEffect(() => {
    if (hasGuild) form.close();
  });
  return (
    <Screen
      title="Create a guild"
      footer={<Button label="Create guild" busy={form.saving.busy} onPress={form.submit} />}
    >
      <GuildNameField form={form} autoFocus hint="Everyone can see it in the rankings." />
      <Banner
        icon={Crown}
        title="You will be its owner"
        message={`You get a code to invite up to ${GUILD_SEATS - 1} people. Points earned from now on count for the guild too.`}
      />
    </Screen>
  );
}
