import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBlocks } from '../../hooks/moderation/useBlocks';
import { useNow } from '../../hooks/common/useNow';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import type { OutboxRow } from '../../hooks/outbox/useOutboxList';
import { statusLook } from '../../styles/statusLook';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Photo } from '../photos/Photo';
import { PendingBadge } from './PendingBadge';

const MENDED_BY_EDITING = ['outside_regions', 'invalid_request', 'photo_missing'];

function whyUnsent({ item, isHeld }: OutboxRow): string | undefined {
  if (item.state === 'choice') return 'There is a spot here already. Is it the same place?';
  if (item.delivery === 'posted') {
    return `The report is posted, but your edit is not. ${item.reason?.message ?? ''}`;
  }
  return item.reason?.message ?? (isHeld ? 'It goes after your earlier report here.' : undefined);
}

function Summary({ item, spot }: OutboxRow) {
  const navigation = useNavigation();
  const { isBlocked } = useBlocks();
  const title = item.place ? 'New spot' : `Update: ${statusLook[item.status_reported].word}`;
  const isNamed = !item.place && spot?.description && !isBlocked(spot.description_by);
  const place = isNamed ? `At: ${spot.description}` : null;
  const content = (
    <Row style={styles.summary}>
      {item.photo ? <Photo photo={item.photo} style={styles.photo} /> : null}
      <Column grow gap="none">
        <AppText variant="strong">{title}</AppText>
        {place ? (
          <AppText variant="secondary" numberOfLines={1}>
            {place}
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

/** The button on the right is the item's likeliest way out. */
function Actions({ item: { id, state, reason }, isHeld }: OutboxRow) {
  const navigation = useNavigation();
  const actions = useOutboxActions();
  const params = { itemId: id };
  const edit = { label: 'Edit', onPress: () => navigation.navigate('OutboxEdit', params) };
  const choose = { label: 'Choose', onPress: () => navigation.navigate('DuplicateChoice', params) };
  const retry = { label: 'Retry', onPress: () => actions.retry(id) };
  const needsEdit = reason !== null && MENDED_BY_EDITING.includes(reason.code);
  const [other, main] = needsEdit ? [retry, edit] : [edit, state === 'choice' ? choose : retry];
  return (
    <Row wrap style={styles.actions}>
      <Row gap="none" style={styles.links}>
        <Button compact variant="link" {...other} />
        <Button compact variant="dangerLink" label="Discard" onPress={() => actions.discard(id)} />
      </Row>
      {state !== 'waiting' && <Button compact {...main} />}
      {state === 'waiting' && !isHeld && <Button compact variant="secondary" {...main} />}
    </Row>
  );
}

export function OutboxCard({ row }: { row: OutboxRow }) {
  const { state, queued_at } = row.item;
  const now = useNow();
  const why = whyUnsent(row);
  return (
    <View role="article">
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
        <Actions {...row} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: 12 },
  photo: { width: 64, height: 64 },
  actions: { justifyContent: 'flex-end' },
  links: { flexGrow: 1, marginLeft: -8 },
});
