import { useEffect, useMemo, useState } from 'react';
import type { ShownUpdate } from '../../offline/shown';
import { useBlocks } from '../moderation/useBlocks';
import { useSpotPhotos } from './useSpotPhotos';

export interface Slide {
  photo: string;
  /** Unknown until the page that holds the photo has loaded. */
  update?: ShownUpdate;
}

const LOAD_AHEAD = 5;

/** A spot's photos, newest first, opened at `photoKey`. Until that one is found it shows alone. */
export function usePhotoViewer(spotId: string, photoKey: string) {
  const { data: updates, error, isFetching, hasMore, loadMore } = useSpotPhotos(spotId);
  const { isBlocked } = useBlocks();
  const [chosen, setChosen] = useState<Slide>({ photo: photoKey });

  const known = useMemo(
    () =>
      (updates ?? []).flatMap((update): Slide[] =>
        update.photo_key && !isBlocked(update.author?.id)
          ? [{ photo: update.photo_key, update }]
          : [],
      ),
    [updates, isBlocked],
  );
  // A waiting photo gets its server key on landing, so once its update is known, follow that.
  const found = known.findIndex(({ photo, update }) =>
    chosen.update ? update?.id === chosen.update.id : photo === chosen.photo,
  );
  const current = known[found] ?? chosen;
  if (current.update && !chosen.update) setChosen(current);

  const needsMore = hasMore && (found < 0 || found >= known.length - LOAD_AHEAD);
  useEffect(() => {
    if (needsMore && !isFetching && !error) loadMore();
  }, [needsMore, isFetching, error, loadMore]);

  const slides = found < 0 ? [chosen] : known;
  return {
    slides,
    current,
    index: Math.max(found, 0),
    position: found < 0 ? 'Photo' : `Photo ${found + 1} of ${known.length}${hasMore ? '+' : ''}`,
    show: (index: number) => setChosen(slides[index] ?? current),
  };
}
