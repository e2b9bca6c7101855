import { USERNAME_LENGTH } from '@tidyround/core';
import { Button } from '../components/common/Button';
import { FormField } from '../components/common/FormField';
import { Screen } from '../components/common/Screen';
import { Greeting } from '../components/onboarding/Greeting';
import { useUsernameForm } from '../hooks/account/useUsernameForm';

const FORMAT = `${USERNAME_LENGTH.min} to ${USERNAME_LENGTH.max} letters, digits or underscores`;

export function UsernameScreen() {
  const form = useUsernameForm();
  return (
    <Screen footer={<Button label="Continue" busy={form.busy} onPress={form.submit} />}>
      <Greeting
        title="Choose a username"
        message="It shows beside the places you report, so it need not be your real name."
      >
        <FormField
          control={form.control}
          name="username"
          label="Username"
          hint={form.available ? 'That name is free' : FORMAT}
          hintTone={form.available ? 'cleared' : undefined}
          error={form.problem}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={form.forget}
          onSubmitEditing={form.submit}
        />
        <Button variant="link" label="Use another account" onPress={form.signOut} />
      </Greeting>
    </Screen>
  );
}
