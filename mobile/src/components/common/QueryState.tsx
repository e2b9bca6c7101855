import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { Loadable } from '../../hooks/common/loadable';
import { useSettled } from '../../hooks/common/useSettled';
import { Notice } from './Notice';
import { StaleBanner } from './StaleBanner';

export const SLOW_AFTER_MS = 6000;

/** What shows while a query has no data: a spinner, Retry once it is slow, or why it failed. */
export function NotLoaded({ query }: { query: Loadable<unknown> }) {
  const failure = query.isFetching ? undefined : query.error;
  const isSlow = useSettled(!failure, SLOW_AFTER_MS, false);
  const retry = { label: 'Retry', onPress: query.refetch };

  if (failure?.code === 'offline') {
    return (
      <Notice
        icon={CloudOff}
        title="No connection"
        message="This needs a connection. Try again when you have signal."
        action={retry}
      />
    );
  }
  if (failure)
    return (
      <Notice
        icon={CircleAlert}
        title="That did not load"
        message={failure.message}
        action={retry}
      />
    );
  return isSlow ? (
    <Notice message="This is taking longer than usual." action={retry} />
  ) : (
    <Notice />
  );
}

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <StaleBanner query={query} />
      {children(query.data)}
    </>
  );
}
