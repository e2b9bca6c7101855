import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ShownSpot } from '../../offline/shown';
import type { SpotFacts } from '../../places/spotWords';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { SpotGlance } from './SpotGlance';

/** A row of a list: a tap opens the history, and Update goes straight to the form. */
export function SpotCard({ spot, facts }: { spot: ShownSpot; facts: SpotFacts }) {
  const navigation = useNavigation();
  const [lead, detail] = facts;
  const params = { spotId: spot.id };
  return (
    <Card style={styles.card}>
      <SpotGlance
        spot={spot}
        onPress={() => navigation.navigate('SpotDetail', params)}
        style={styles.glance}
      />
      <Row style={styles.foot}>
        <Column accessible grow gap="none">
          <AppText variant="label">{lead}</AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </Column>
        <Button
          compact
          variant="secondary"
          label="Update"
          disabled={spot.hidden}
          onPress={() => navigation.navigate('AddUpdate', params)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  glance: { padding: 12, paddingBottom: space.s },
  foot: { paddingHorizontal: 12, paddingBottom: 12 },
});
