import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ShownSpot } from '../../offline/shown';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { SpotGlance } from './SpotGlance';

/** A row of a list: a tap opens the history, and Update goes straight to the form. */
export function SpotCard({ spot, facts }: { spot: ShownSpot; facts: string }) {
  const navigation = useNavigation();
  const params = { spotId: spot.id };
  return (
    <Card style={styles.card}>
      <SpotGlance
        spot={spot}
        onPress={() => navigation.navigate('SpotDetail', params)}
        style={styles.glance}
      />
      <Row spread style={styles.foot}>
        <AppText variant="secondary">{facts}</AppText>
        <Button
          compact
          variant="secondary"
          label="Update"
          onPress={() => navigation.navigate('AddUpdate', params)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  glance: { padding: 12, paddingBottom: space.xs },
  foot: { paddingHorizontal: 12, paddingBottom: space.s },
});
