import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Loadable } from '../../hooks/common/loadable';
import { useNow } from '../../hooks/common/useNow';
import { useOnline } from '../../hooks/common/useOnline';
import { formatAgo } from '../../text/dates';
import { Banner } from './Banner';

/** Says how old the data on screen is, while it cannot be refreshed. */
export function StaleBanner({
  query,
  style,
}: {
  query: Loadable<unknown>;
  style?: StyleProp<ViewStyle>;
}) {
  const now = useNow();
  const online = useOnline();
  if (online && !query.error) return null;
  const cause =
    !online || query.error?.code === 'offline' ? 'No connection.' : 'Could not refresh.';
  return (
    <Banner
      icon={CloudOff}
      message={query.fetchedAt ? `${cause} Loaded ${formatAgo(query.fetchedAt, now)}.` : cause}
      action={
        online ? { label: 'Retry', onPress: query.refetch, busy: query.isFetching } : undefined
      }
      style={style}
    />
  );
}
