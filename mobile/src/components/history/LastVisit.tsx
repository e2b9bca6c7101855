import { displayStatus, type Spot } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { lastCheckOf } from '../../history/story';
import { useNow } from '../../hooks/common/useNow';
import { useSpotContent } from '../../hooks/spots/useSpotContent';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { PhotoButton } from '../photos/PhotoButton';

/** The spot as it was last seen, with its last photo so that the same view can be taken. */
export function LastVisit({ spot }: { spot: Spot }) {
  const now = useNow();
  const { description, photo } = useSpotContent(spot);
  return (
    <Card style={styles.card}>
      {photo ? (
        <PhotoButton
          spotId={spot.id}
          photo={photo}
          label="Last photo"
          tag="Last photo"
          style={styles.photo}
        />
      ) : null}
      <Column grow gap="xs" style={styles.words}>
        <StatusBadge status={displayStatus(spot, now)} />
        {description ? (
          <AppText variant="secondary" tone="text" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
        <AppText variant="caption">{lastCheckOf(spot, now)}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.s },
  photo: { width: '44%', aspectRatio: 5 / 4 },
  words: { padding: space.xs },
});
