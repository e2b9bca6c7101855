import { flagReasonSchema, PRIVACY_REASONS, type FlaggedTarget } from '@tidyround/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { nameOf } from '../../history/entryWords';
import { useModerate } from '../../hooks/moderation/useModeration';
import { useNow } from '../../hooks/common/useNow';
import { countOf } from '../../text/counts';
import { formatAgo } from '../../text/dates';
import { REASON_WORDS } from '../../text/moderation';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ButtonPair } from '../common/ButtonPair';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Photo } from '../photos/Photo';
import { TargetSummary } from './TargetSummary';

const PRIVACY_LOOK = { icon: ShieldAlert, tone: 'trash', fill: 'trashSoft' } as const;

function Reasons({ flags }: Pick<FlaggedTarget, 'flags'>) {
  const given = flagReasonSchema.options
    .map(reason => ({ reason, count: flags.filter(flag => flag.reason === reason).length }))
    .filter(({ count }) => count > 0);
  return (
    <Row wrap gap="xs">
      {given.map(({ reason, count }) => (
        <Badge
          key={reason}
          word={count > 1 ? `${REASON_WORDS[reason]} × ${count}` : REASON_WORDS[reason]}
          {...(PRIVACY_REASONS.includes(reason) && PRIVACY_LOOK)}
        />
      ))}
    </Row>
  );
}

export function FlaggedCard({ target }: { target: FlaggedTarget }) {
  const { preview, flags } = target;
  const buttonFor = useModerate(target);
  const now = useNow();
  const dismiss = { label: 'Dismiss', ...buttonFor('dismiss') };

  return (
    <Card>
      <Row spread>
        <AppText variant="heading">{countOf(flags.length, 'flag')}</AppText>
        <AppText variant="secondary">{flags[0] && formatAgo(flags[0].created_at, now)}</AppText>
      </Row>
      <Reasons flags={flags} />
      {flags
        .filter(flag => flag.note)
        .map(({ id, reporter, note }) => (
          <AppText key={id} variant="secondary">{`${nameOf(reporter)}: “${note}”`}</AppText>
        ))}
      <TargetSummary target={target} />
      {preview.photo_key !== null && (
        <Photo
          photo={preview.photo_key}
          size="full"
          label="The flagged photo"
          whole
          style={styles.photo}
        />
      )}
      {preview.spot_id === null ? (
        <Button variant="secondary" {...dismiss} />
      ) : (
        <ButtonPair other={dismiss} main={{ label: 'Hide', ...buttonFor('hide') }} />
      )}
      {preview.author && !preview.author.suspended && (
        <Button label="Suspend user" variant="dangerLink" compact {...buttonFor('suspend')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
});
