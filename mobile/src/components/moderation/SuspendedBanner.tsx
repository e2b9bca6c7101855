import Ban from 'lucide-react-native/icons/ban';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useServerConfig } from '../../hooks/useServerConfig';
import { Banner } from '../common/Banner';

interface SuspendedBannerProps {
  style?: StyleProp<ViewStyle>;
}

function Explanation({ style }: SuspendedBannerProps) {
  const contact = useServerConfig().data?.contact_email;
  const appeal = contact ? `To appeal, write to ${contact}.` : 'Connect to see whom to write to.';
  return (
    <Banner
      kind="warning"
      icon={Ban}
      title="Posting is off"
      message={`A moderator suspended your account. You can still read, and your unsent reports stay as drafts. ${appeal}`}
      style={style}
    />
  );
}

/** Draws nothing unless the account is suspended. */
export function SuspendedBanner(props: SuspendedBannerProps) {
  return useIsSuspended() ? <Explanation {...props} /> : null;
}
