import { memo } from 'react';
import { View } from 'react-native';
import { footnotesOf, headlineOf, isMilestone } from '../../history/entryWords';
import type { EntryRow } from '../../history/timeline';
import { useBlocks } from '../../hooks/moderation/useBlocks';
import { useNow } from '../../hooks/common/useNow';
import { space } from '../../styles/metrics';
import { statusLook } from '../../styles/statusLook';
import { themedStyles } from '../../styles/theme';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { AuthorName } from './AuthorName';
import { EntryPhotos } from './EntryPhotos';
import { FlagUpdateButton } from './FlagUpdateButton';
import { NewMark } from './NewMark';
import { OwnEntryFooter } from './OwnEntryFooter';
import { PendingNote } from './PendingNote';

type EntryCardProps = Pick<EntryRow, 'update' | 'isOwn' | 'isNew'>;

export const EntryCard = memo(({ update, isOwn, isNew }: EntryCardProps) => {
  const styles = useStyles();
  const now = useNow();
  const { isBlocked } = useBlocks();
  const { author, pending, text, photo_key } = update;
  const isFoldedAway = isBlocked(author?.id) && !!(text || photo_key);
  const footnotes = footnotesOf(update, now);

  return (
    <View role="article">
      <Card tinted={isOwn} style={[styles.card, pending && styles.pending]}>
        <Row spread>
          <AuthorName author={author} isOwn={isOwn} />
          <AppText variant="secondary" style={styles.time}>
            {formatAgo(update.observed_at, now)}
          </AppText>
        </Row>
        <Row>
          <Row grow wrap>
            <AppText
              variant={isMilestone(update) ? 'button' : 'secondary'}
              tone={statusLook[update.status_reported].tone}
            >
              {headlineOf(update)}
            </AppText>
            {isNew && <NewMark />}
          </Row>
          <FlagUpdateButton label="Flag update" update={update} style={styles.flag} />
        </Row>
        {update.hidden && <StatusBadge status="hidden" word="Hidden from others" />}
        {pending && <PendingNote itemId={update.id} />}

        {isFoldedAway ? (
          <AppText variant="secondary">
            You blocked this person, so their post is folded away.
          </AppText>
        ) : (
          <>
            {text ? <AppText tone={pending && 'textSecondary'}>{text}</AppText> : null}
            {photo_key ? (
              <View style={[styles.photos, pending && styles.dimmed]}>
                <EntryPhotos update={update} now={now} />
              </View>
            ) : null}
          </>
        )}

        {footnotes ? <AppText variant="caption">{footnotes}</AppText> : null}
        {isOwn && <OwnEntryFooter update={update} />}
      </Card>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: { gap: space.xs, padding: 12 },
  pending: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  dimmed: { opacity: 0.6 },
  time: { flexShrink: 0 },
  flag: { margin: -12 },
  photos: { marginTop: space.xs },
}));
