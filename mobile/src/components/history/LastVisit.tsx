import { displayStatus } from '@tidyround/core';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { lastCheckOf } from '../../history/story';
import { useNow } from '../../hooks/useNow';
import { useSpotContent } from '../../hooks/useSpotContent';
import type { SpotHistory } from '../../offline/shown';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { PhotoButton } from '../photos/PhotoButton';

/** The spot as it was last seen, with its last photo so that the same view can be taken. */
export function LastVisit({ history: { spot, summary } }: { history: SpotHistory }) {
  const now = useNow();
  const { height } = useWindowDimensions();
  const { description, photo } = useSpotContent(spot);
  const tag = summary?.photo_at ? `Last photo, ${formatAgo(summary.photo_at, now)}` : 'Last photo';
  return (
    <Card style={styles.card}>
      {photo ? (
        <PhotoButton
          spotId={spot.id}
          photo={photo}
          label={tag}
          tag={tag}
          style={{ height: height / 5 }}
        />
      ) : null}
      {description ? <AppText numberOfLines={2}>{description}</AppText> : null}
      <Row wrap>
        <StatusBadge status={displayStatus(spot, now)} />
        <AppText variant="secondary">{lastCheckOf(spot, now)}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 12 } });
