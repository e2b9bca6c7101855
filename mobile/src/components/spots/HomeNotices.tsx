import { useState } from 'react';
import { SuspendedBanner } from '../moderation/SuspendedBanner';
import { OutboxNotice } from '../outbox/OutboxNotice';
import { LocationRefusedBanner } from '../regions/LocationRefusedBanner';

/** What Home has to say before any spot. Each part draws nothing while all is well. */
export function HomeNotices() {
  // It would cover half of a small map for as long as the suspension lasts.
  const [isSuspensionRead, setSuspensionRead] = useState(false);
  return (
    <>
      <OutboxNotice />
      {!isSuspensionRead && <SuspendedBanner onDismiss={() => setSuspensionRead(true)} />}
      <LocationRefusedBanner />
    </>
  );
}
