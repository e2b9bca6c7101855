import type { Update } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { useBlocks } from '../../hooks/moderation/useBlocks';
import { formatDate } from '../../text/dates';
import { Row } from '../common/Layout';
import { PhotoButton } from '../photos/PhotoButton';

/** An entry's photo. A clear-up has the last photo of the litter beside it. */
export function EntryPhotos({ update, now }: { update: Update; now: Date }) {
  const { isBlocked } = useBlocks();
  const { spot_id: spotId, photo_key: photo } = update;
  if (!photo) return null;
  const taken = formatDate(update.observed_at, now);
  const before = update.turn?.before;

  if (!before || isBlocked(before.author_id)) {
    return (
      <PhotoButton spotId={spotId} photo={photo} label={`Photo of ${taken}`} style={styles.alone} />
    );
  }
  return (
    <Row gap="xs">
      <PhotoButton
        spotId={spotId}
        photo={before.photo_key}
        tag="Before"
        label={`Before: photo of ${formatDate(before.observed_at, now)}`}
        style={styles.half}
      />
      <PhotoButton
        spotId={spotId}
        photo={photo}
        tag="After"
        label={`After: photo of ${taken}`}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { width: '100%', aspectRatio: 16 / 9 },
  half: { flex: 1, aspectRatio: 1 },
});
