import Ban from 'lucide-react-native/icons/ban';
import { useIsSuspended } from '../../hooks/moderation/useIsSuspended';
import { useServerConfig } from '../../hooks/account/useServerConfig';
import { Banner } from '../common/Banner';

interface SuspendedBannerProps {
  onDismiss?(): void;
}

function Explanation({ onDismiss }: SuspendedBannerProps) {
  const contact = useServerConfig().data?.contact_email;
  const appeal = contact ? `To appeal, write to ${contact}.` : 'Connect to see whom to write to.';
  return (
    <Banner
      kind="warning"
      icon={Ban}
      title="Posting is off"
      message={`A moderator suspended your account. You can still read, and your unsent reports stay as drafts. ${appeal}`}
      onDismiss={onDismiss}
    />
  );
}

/** Draws nothing unless the account is suspended. */
export function SuspendedBanner(props: SuspendedBannerProps) {
  return useIsSuspended() ? <Explanation {...props} /> : null;
}
