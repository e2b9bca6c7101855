import { SuspendedBanner } from '../moderation/SuspendedBanner';
import { OutboxNotice } from '../outbox/OutboxNotice';
import { LocationRefusedBanner } from '../regions/LocationRefusedBanner';

/** What Home has to say before any spot. Each part draws nothing while all is well. */
export function HomeNotices() {
  return (
    <>
      <OutboxNotice />
      <SuspendedBanner />
      <LocationRefusedBanner />
    </>
  );
}
