import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useBlocks } from '../../hooks/useBlocks';
import { useNow } from '../../hooks/useNow';
import { useOutboxActions } from '../../hooks/useOutboxActions';
import type { OutboxRow } from '../../hooks/useOutboxList';
import { statusLook } from '../../styles/statusLook';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Photo } from '../photos/Photo';
import { PendingBadge } from './PendingBadge';

function whyUnsent({ item, isHeld }: OutboxRow): string | undefined {
  if (item.state === 'choice') return 'Someone has reported a spot here. Is it the same place?';
  if (item.delivery === 'posted') {
    return `The report is posted, but your edit is not. ${item.reason?.message ?? ''}`;
  }
  return item.reason?.message ?? (isHeld ? 'It goes after your earlier report here.' : undefined);
}

function Summary({ item, spot }: OutboxRow) {
  const navigation = useNavigation();
  const { isBlocked } = useBlocks();
  const title = item.place ? 'New spot' : `Update: ${statusLook[item.status_reported].word}`;
  const place = !item.place && spot && !isBlocked(spot.description_by) ? spot.description : null;
  const content = (
    <Row style={styles.summary}>
      {item.photo ? <Photo photo={item.photo} style={styles.photo} /> : null}
      <Column grow gap="none">
        <AppText variant="strong">{title}</AppText>
        {place ? (
          <AppText variant="secondary" numberOfLines={1}>
            To “{place}”
          </AppText>
        ) : null}
        {item.text ? <AppText numberOfLines={3}>{item.text}</AppText> : null}
      </Column>
    </Row>
  );
  if (!spot) return content;
  return (
    <Tappable
      label={[title, place, item.text].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
    >
      {content}
    </Tappable>
  );
}

export function OutboxCard({ row }: { row: OutboxRow }) {
  const { id, state, queued_at } = row.item;
  const navigation = useNavigation();
  const now = useNow();
  const { retry, discard } = useOutboxActions();
  const why = whyUnsent(row);
  return (
    <Card>
      <Row spread wrap>
        <PendingBadge state={state} />
        <AppText variant="secondary">{formatAgo(queued_at, now)}</AppText>
      </Row>
      <Summary {...row} />
      {why ? (
        <AppText variant="secondary" tone={state === 'waiting' ? undefined : 'waiting'}>
          {why}
        </AppText>
      ) : null}
      <Row spread wrap>
        <Row gap="none" style={styles.links}>
          <Button
            compact
            variant="link"
            label="Edit"
            onPress={() => navigation.navigate('OutboxEdit', { itemId: id })}
          />
          <Button compact variant="dangerLink" label="Discard" onPress={() => discard(id)} />
        </Row>
        {state === 'draft' && <Button compact label="Retry" onPress={() => retry(id)} />}
        {state === 'waiting' && !row.isHeld && (
          <Button compact variant="secondary" label="Retry" onPress={() => retry(id)} />
        )}
        {state === 'choice' && (
          <Button
            compact
            label="Choose"
            onPress={() => navigation.navigate('DuplicateChoice', { itemId: id })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: 12 },
  photo: { width: 64, height: 64 },
  links: { marginLeft: -8 },
});
