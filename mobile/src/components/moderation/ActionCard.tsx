import type { RecordedAction } from '@tidyround/core';
import { nameOf } from '../../history/entryWords';
import { useModerate } from '../../hooks/moderation/useModeration';
import { useNow } from '../../hooks/common/useNow';
import { formatAgo } from '../../text/dates';
import { describeAction } from '../../text/moderation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { TargetSummary } from './TargetSummary';

export function ActionCard({ taken }: { taken: RecordedAction }) {
  const { action, preview, moderator } = taken;
  const buttonFor = useModerate(taken);
  const when = formatAgo(taken.created_at, useNow());

  return (
    <Card>
      <Column gap="none">
        <AppText variant="heading">{describeAction(action, taken.target_type)}</AppText>
        <AppText variant="secondary">{`By ${nameOf(moderator)}, ${when}`}</AppText>
      </Column>
      <TargetSummary target={taken} />
      {action === 'hide' && preview.hidden && (
        <Button label="Restore" variant="secondary" {...buttonFor('restore')} />
      )}
      {action === 'suspend' && preview.author?.suspended && (
        <Button label="Unsuspend" variant="secondary" {...buttonFor('unsuspend')} />
      )}
    </Card>
  );
}
