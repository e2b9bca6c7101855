import { useNavigation } from '@react-navigation/native';
import type { Point } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { SPOT_GONE } from '../../history/story';
import { useNow } from '../../hooks/useNow';
import { useSpotHistory } from '../../hooks/useSpotHistory';
import { listFacts } from '../../places/spotWords';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { NotLoaded } from '../common/QueryState';
import { Sheet } from '../common/Sheet';
import { SpotCard } from '../spots/SpotCard';
import { SpotGlance } from '../spots/SpotGlance';

function Preview({ spotId, from, alone }: { spotId: string; from?: Point; alone: boolean }) {
  const navigation = useNavigation();
  const now = useNow();
  const history = useSpotHistory(spotId);
  const spot = history.data?.spot;
  if (!spot) {
    return history.error?.status === 404 ? (
      <Banner {...SPOT_GONE} />
    ) : (
      <NotLoaded query={history} />
    );
  }

  const facts = listFacts(spot, now, from);
  if (!alone) return <SpotCard spot={spot} facts={facts} />;

  const params = { spotId: spot.id };
  const openHistory = () => navigation.navigate('SpotDetail', params);
  return (
    <Column gap="m">
      <SpotGlance spot={spot} facts={facts.filter(Boolean).join(' · ')} onPress={openHistory} />
      <Row wrap>
        <Button variant="secondary" label="History" onPress={openHistory} style={styles.action} />
        <Button
          label="Add update"
          onPress={() => navigation.navigate('AddUpdate', params)}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

interface PreviewSheetProps {
  /** Several when they stand too close for zooming to part their pins. */
  spotIds: string[];
  from?: Point;
  onClose(): void;
}

export function PreviewSheet({ spotIds, from, onClose }: PreviewSheetProps) {
  if (spotIds.length === 0) return null;
  const alone = spotIds.length === 1;
  return (
    <Sheet
      modeless
      title={alone ? 'Litter spot' : `${spotIds.length} spots here`}
      onClose={onClose}
    >
      {spotIds.map(id => (
        <Preview key={id} spotId={id} from={from} alone={alone} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
