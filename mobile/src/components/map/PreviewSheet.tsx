import { useNavigation } from '@react-navigation/native';
import type { Point } from '@tidyround/core';
import { SPOT_GONE } from '../../history/story';
import { useNow } from '../../hooks/common/useNow';
import { useSpotHistory } from '../../hooks/history/useSpotHistory';
import { listFacts } from '../../places/spotWords';
import { Banner } from '../common/Banner';
import { ButtonPair } from '../common/ButtonPair';
import { Column } from '../common/Layout';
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
      <ButtonPair
        other={{ label: 'History', onPress: openHistory }}
        main={{
          label: 'Add update',
          disabled: spot.hidden,
          onPress: () => navigation.navigate('AddUpdate', params),
        }}
      />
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
