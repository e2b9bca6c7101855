import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { useBlocks } from '../../hooks/moderation/useBlocks';
import { radius } from '../../styles/metrics';
import { statusLook } from '../../styles/statusLook';
import { countOf } from '../../text/counts';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { Tappable } from '../common/Tappable';
import { OwnUpdateButtons } from '../history/OwnUpdateButtons';
import { Photo } from '../photos/Photo';

export function ContributionCard({ update, now }: { update: Activity; now: Date }) {
  const navigation = useNavigation();
  const { isBlocked } = useBlocks();
  const isNewSpot = update.kind === 'initial';
  const what = isNewSpot ? 'New spot' : statusLook[update.status_reported].word;
  const isNamed = !isNewSpot && update.spot_description && !isBlocked(update.spot_description_by);
  const place = isNamed ? `At: ${update.spot_description}` : null;
  const when = formatAgo(update.created_at, now) + (update.edited_at ? ' · edited' : '');
  return (
    <Card style={styles.card}>
      <Tappable
        label={[what, when, update.text, place].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SpotDetail', { spotId: update.spot_id })}
        style={styles.body}
      >
        {update.photo_key ? (
          <Photo photo={update.photo_key} size="thumb" style={styles.photo} />
        ) : null}
        <Column grow gap="xs">
          <Row wrap spread gap="xs">
            <StatusBadge status={update.status_reported} word={what} />
            <AppText variant="secondary">{when}</AppText>
          </Row>
          {update.text ? <AppText numberOfLines={3}>{update.text}</AppText> : null}
          {place ? (
            <AppText variant="secondary" numberOfLines={1}>
              {place}
            </AppText>
          ) : null}
        </Column>
      </Tappable>
      <Row wrap spread gap="none">
        {update.hidden ? (
          <StatusBadge status="hidden" word="Hidden from others" />
        ) : (
          <AppText variant="label" tone="textSecondary">
            {countOf(update.points_awarded, 'point')}
          </AppText>
        )}
        <OwnUpdateButtons update={update} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  body: { flexDirection: 'row', gap: 12 },
  photo: { width: 64, height: 64, borderRadius: radius.field },
});
