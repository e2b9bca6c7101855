import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import type { ShownUpdate } from '../../offline/shown';
import { space } from '../../styles/metrics';
import { countOf } from '../../text/counts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { OwnUpdateButtons } from './OwnUpdateButtons';

/** What one's own entry earned, or its way out if it is stuck, beside Edit and Delete. */
export function OwnEntryFooter({ update }: { update: ShownUpdate }) {
  const navigation = useNavigation();
  const { retry } = useOutboxActions();
  const { id, pending, hidden } = update;
  return (
    <Row wrap gap="none" style={styles.footer}>
      {!pending && !hidden && (
        <AppText variant="secondary" style={styles.points}>
          {countOf(update.points_awarded, 'point')}
        </AppText>
      )}
      {pending === 'draft' && (
        <Button compact variant="link" label="Retry" onPress={() => retry(id)} />
      )}
      {pending === 'choice' && (
        <Button
          compact
          variant="link"
          label="Choose"
          onPress={() => navigation.navigate('DuplicateChoice', { itemId: id })}
        />
      )}
      <OwnUpdateButtons update={update} />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    justifyContent: 'flex-end',
    marginTop: -space.xs,
    marginBottom: -12,
    marginRight: -space.s,
  },
  points: { flexGrow: 1 },
});
