import { type CodeRequest, SIGN_IN_CODE } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { useCodeForm } from '../../hooks/account/useCodeForm';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Screen } from '../common/Screen';
import { Greeting } from './Greeting';

export function CodeStep({ sentTo, onBack }: { sentTo: CodeRequest; onBack(): void }) {
  const form = useCodeForm(sentTo);
  const life = form.isSpent
    ? 'That code no longer works.'
    : `It works for ${SIGN_IN_CODE.lifeMinutes} minutes.`;
  const signIn = { label: 'Sign in', onPress: form.submit };
  const sendAgain = { label: 'Send a new code', onPress: form.sendAgain };
  return (
    <Screen
      onBack={onBack}
      footer={<Button busy={form.busy} {...(form.isSpent ? sendAgain : signIn)} />}
    >
      <Greeting
        title="Enter your code"
        message={`We sent it to ${sentTo.email ?? sentTo.phone}. ${life}`}
      >
        <FormField
          control={form.control}
          name="code"
          label={`${SIGN_IN_CODE.digits}-digit code`}
          error={form.failure?.message}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={form.forget}
          onSubmitEditing={form.submit}
          style={styles.code}
        />
        {!form.isSpent && <Button variant="link" disabled={form.busy} {...sendAgain} />}
      </Greeting>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' } });
