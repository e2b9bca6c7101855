import type { Loadable } from '../../hooks/common/loadable';
import { useSettled } from '../../hooks/common/useSettled';
import type { MapView } from '../../offline/views';
import { NO_SPOTS_YET } from '../../places/spotWords';
import { useOnline } from '../../hooks/common/useOnline';
import { Banner } from '../common/Banner';
import { SLOW_AFTER_MS } from '../common/QueryState';
import { StaleBanner } from '../common/StaleBanner';
import { MapHint } from './MapHint';

const NOTICEABLE_AFTER_MS = 700;

/** Says when the pins are old, slow to come, or none. */
export function MapStatus({ query }: { query: Loadable<MapView> }) {
  const { data, error, isFetching, refetch } = query;
  const online = useOnline();
  const isLoading = useSettled(isFetching, NOTICEABLE_AFTER_MS, false) && isFetching;
  const isSlow = useSettled(isFetching, SLOW_AFTER_MS, false) && isLoading;

  if (error || !online) return <StaleBanner query={query} />;
  if (isSlow) {
    return (
      <Banner message="Spots are slow to load." action={{ label: 'Retry', onPress: refetch }} />
    );
  }
  if (isLoading) return <MapHint>Loading spots…</MapHint>;
  const isEmpty = data?.spots.length === 0 && data.clusters.length === 0;
  return isEmpty && !isFetching ? <MapHint>{NO_SPOTS_YET}</MapHint> : null;
}
