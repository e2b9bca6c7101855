import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Field } from '../components/common/Field';
import { Screen } from '../components/common/Screen';
import { GuildPreviewCard } from '../components/guild/GuildPreviewCard';
import { useJoinGuild } from '../hooks/community/useJoinGuild';
import { useToast } from '../hooks/common/useToast';
import type { ScreenProps } from '../navigation/routes';

function Obstacle({ presentGuild, otherProblem, isFull }: ReturnType<typeof useJoinGuild>) {
  if (presentGuild) {
    return (
      <Banner
        kind="warning"
        title={`You are already in ${presentGuild.name}`}
        message="To join another guild, leave this one first."
      />
    );
  }
  if (otherProblem) return <Banner kind="error" message={otherProblem} />;
  if (!isFull) return null;
  return <Banner kind="error" title="Guild is full" message="You can join once a seat is free." />;
}

export function JoinGuildScreen({ navigation, route }: ScreenProps<'JoinGuild'>) {
  const toast = useToast();
  const linkedCode = route.params?.code ?? '';
  const openGuild = () => navigation.popTo('Tabs', { screen: 'Guild' });
  const join = useJoinGuild(linkedCode, name => {
    toast(`Welcome to ${name}`);
    openGuild();
  });

  return (
    <Screen
      title="Join a guild"
      footer={
        join.presentGuild ? (
          <Button variant="secondary" label="Open my guild" onPress={openGuild} />
        ) : (
          <Button
            label={join.guild && !join.isFull ? 'Join guild' : 'Check code'}
            busy={join.isBusy}
            onPress={join.submit}
          />
        )
      }
    >
      <Field
        label="Invite code"
        placeholder="ABCD-2345"
        hint={join.guild ? undefined : 'Type the code, or paste the whole invitation.'}
        error={join.codeProblem}
        value={join.typed}
        onChangeText={join.type}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={join.guild ? undefined : join.submit}
      />
      <Obstacle {...join} />
      {join.guild && <GuildPreviewCard {...join.guild} />}
      <AppText variant="secondary">
        From the moment you join, your points count for the guild too, and its members see your new
        reports in their activity list.
      </AppText>
    </Screen>
  );
}
