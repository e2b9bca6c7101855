import { displayStatus } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { lastCheckOf, storyOf } from '../../history/story';
import { useNow } from '../../hooks/common/useNow';
import { useSpotContent } from '../../hooks/spots/useSpotContent';
import type { PendingState } from '../../offline/item';
import type { SpotHistory } from '../../offline/shown';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { PhotoButton } from '../photos/PhotoButton';
import { PeriodStrip } from './PeriodStrip';
import { SpotPlace } from './SpotPlace';

/** On a small phone the pending entry itself is below the fold. */
const PENDING_LINES: Record<PendingState, string> = {
  waiting: 'Your report is safe on this phone',
  draft: 'Your report could not go out',
  choice: 'This may be a known spot',
};

/** A spot's story at a glance. */
export function SpotHeader({ history: { spot, summary } }: { history: SpotHistory }) {
  const now = useNow();
  const { description, photo } = useSpotContent(spot);
  return (
    <>
      {spot.hidden && (
        <Banner
          kind="warning"
          title="This spot is hidden"
          message="It was flagged, so only its author and moderators can see it. It takes no updates."
        />
      )}
      <Column>
        <Row gap="m">
          <Column grow>
            <StatusBadge large status={displayStatus(spot, now)} />
            <AppText variant="secondary" tone={spot.pending && 'waiting'}>
              {spot.pending ? PENDING_LINES[spot.pending] : lastCheckOf(spot, now)}
            </AppText>
          </Column>
          {photo ? (
            <PhotoButton spotId={spot.id} photo={photo} label="Latest photo" style={styles.photo} />
          ) : null}
        </Row>
        {description ? (
          <AppText variant="strong" numberOfLines={3}>
            {description}
          </AppText>
        ) : null}
        <SpotPlace spot={spot} now={now} />
      </Column>
      {summary && spot.update_count > 0 && (
        <Card style={styles.story}>
          <AppText>{storyOf(spot, summary)}</AppText>
          <PeriodStrip periods={summary.periods} lastUpdateAt={spot.last_update_at} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 72 },
  story: { gap: 12 },
});
