import type { Spot } from '@tidyround/core';
import { useBlocks } from '../moderation/useBlocks';

/** A spot's description and photo, less whichever came from someone the reader has blocked. */
export function useSpotContent(spot: Spot) {
  const { isBlocked } = useBlocks();
  return {
    description: isBlocked(spot.description_by) ? null : spot.description,
    photo: isBlocked(spot.photo_by) ? null : spot.photo_key,
  };
}
