import { useMemo } from 'react';
import { spotsApi } from '../../lib/spots';
import type { ShownUpdate } from '../../offline/shown';
import { historyView } from '../../offline/views';
import { usePaged, type Paged } from '../common/loadable';
import { useLocalSpot } from '../history/useSpotHistory';

/** A spot's entries that have a photo, newest first. */
export function useSpotPhotos(spotId: string): Paged<ShownUpdate> {
  const { queryArg, forecast, cached, items } = useLocalSpot(spotId);
  const query = spotsApi.useSpotPhotosInfiniteQuery(queryArg, { refetchOnMountOrArgChange: true });
  const fetched = usePaged(query, 'updates');
  const posted = fetched.data ?? cached?.value?.updates;

  const data = useMemo(() => {
    if (!posted && !forecast) return undefined;
    return historyView(posted ?? [], forecast?.entries ?? [], items).filter(each => each.photo_key);
  }, [posted, forecast, items]);

  return { ...fetched, data };
}
