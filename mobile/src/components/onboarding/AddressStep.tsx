import { type CodeRequest, SIGN_IN_CODE } from '@tidyround/core';
import { useAddressForm } from '../../hooks/account/useAddressForm';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Greeting } from './Greeting';

const FIELDS = {
  email: {
    label: 'Email address',
    placeholder: 'name@example.org',
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: {
    label: 'Phone number',
    placeholder: '+44 7700 900123',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
} as const;

interface AddressStepProps {
  earlier: CodeRequest;
  onSent(to: CodeRequest): void;
  onBack(): void;
}

export function AddressStep({ earlier, onSent, onBack }: AddressStepProps) {
  const form = useAddressForm(earlier, onSent);
  const other = form.channel === 'email' ? 'Use a phone number' : 'Use an email address';
  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Send code" busy={form.busy} onPress={form.submit} />}
    >
      <Greeting
        title="Sign in"
        message={`New or returning, you get a ${SIGN_IN_CODE.digits}-digit code. There is no password.`}
      >
        {form.expired && (
          <Banner message="Your sign-in has ended. Anything unsent is safe, and goes out when you sign in again." />
        )}
        <FormField
          key={form.channel}
          control={form.control}
          name="address"
          {...FIELDS[form.channel]}
          hint="Other people never see this."
          error={form.failure?.message}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <Column gap="none">
          {form.smsEnabled && <Button variant="link" label={other} onPress={form.switchChannel} />}
          <Button variant="link" label="I already have a code" onPress={form.skipSending} />
        </Column>
      </Greeting>
    </Screen>
  );
}
