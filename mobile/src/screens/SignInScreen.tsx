import type { CodeRequest } from '@tidyround/core';
import { useState } from 'react';
import { AddressStep } from '../components/onboarding/AddressStep';
import { CodeStep } from '../components/onboarding/CodeStep';
import { useSettings } from '../hooks/account/useSettings';

export function SignInScreen() {
  const { change } = useSettings();
  const [{ to, sent }, setProgress] = useState<{ to: CodeRequest; sent: boolean }>({
    to: {},
    sent: false,
  });

  return sent ? (
    <CodeStep sentTo={to} onBack={() => setProgress({ to, sent: false })} />
  ) : (
    <AddressStep
      earlier={to}
      onSent={address => setProgress({ to: address, sent: true })}
      onBack={() => change({ adult_confirmed: false })}
    />
  );
}
