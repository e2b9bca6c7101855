import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@tidyround/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { headlineOf } from '../../history/entryWords';
import { useAccount } from '../../hooks/account/useAccount';
import { useBlocks } from '../../hooks/moderation/useBlocks';
import { radius, TARGET } from '../../styles/metrics';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { Tappable } from '../common/Tappable';
import { AuthorName } from '../history/AuthorName';
import { Photo } from '../photos/Photo';

export function ActivityCard({ update, now }: { update: Activity; now: Date }) {
  const navigation = useNavigation();
  const { isBlocked } = useBlocks();
  const { author, kind } = update;
  const isOwn = author?.id === useAccount().profile?.id;
  const isFolded = isBlocked(author?.id ?? null);
  const headline = kind === 'initial' ? 'New spot' : headlineOf(update);
  const place = isBlocked(update.spot_description_by) ? null : update.spot_description;
  const ownWords = update.text === update.spot_description ? '' : update.text;
  const note = isFolded ? 'You blocked this person.' : ownWords;

  return (
    <Card tinted={isOwn} style={styles.card}>
      <Row style={styles.byline}>
        {author && <Avatar username={author.username} size={28} />}
        <AuthorName author={author} isOwn={isOwn} />
        <AppText variant="secondary" style={styles.time}>
          {formatAgo(update.observed_at, now)}
        </AppText>
      </Row>
      <Tappable
        label={[headline, place, note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SpotDetail', { spotId: update.spot_id })}
        style={styles.body}
      >
        <Column grow gap="xs">
          <StatusBadge status={update.status_reported} word={headline} />
          {place ? <AppText numberOfLines={2}>{place}</AppText> : null}
          {note ? (
            <AppText variant="secondary" numberOfLines={2}>
              {note}
            </AppText>
          ) : null}
        </Column>
        {update.photo_key && !isFolded ? (
          <Photo photo={update.photo_key} size="thumb" style={styles.photo} />
        ) : (
          <Glyph icon={ChevronRight} tone="textSecondary" />
        )}
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: 0, paddingHorizontal: 12 },
  byline: { minHeight: TARGET },
  time: { flexShrink: 0, marginLeft: 'auto' },
  body: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 12 },
  photo: { width: 64, height: 64, borderRadius: radius.field },
});
