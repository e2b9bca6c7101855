import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { NotLoaded } from '../components/common/QueryState';
import { Screen } from '../components/common/Screen';
import { SpotActions } from '../components/history/SpotActions';
import { Timeline } from '../components/history/Timeline';
import { SPOT_GONE } from '../history/story';
import { useDuplicatePrompt } from '../hooks/newSpot/useDuplicatePrompt';
import { useSpotHistory } from '../hooks/history/useSpotHistory';
import type { ScreenProps } from '../navigation/routes';

export function SpotDetailScreen({ route, navigation }: ScreenProps<'SpotDetail'>) {
  const query = useSpotHistory(route.params.spotId);
  const history = query.data;
  useDuplicatePrompt(history?.spot);

  if (!history) {
    return (
      <Screen title="Spot">
        {query.error?.status === 404 ? (
          <Notice
            icon={MapPinOff}
            {...SPOT_GONE}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        ) : (
          <NotLoaded query={query} />
        )}
      </Screen>
    );
  }

  const { id: spotId, unsent, hidden } = history.spot;
  return (
    <Screen
      title="Spot"
      scroll={false}
      actions={!unsent && <SpotActions history={history} />}
      footer={
        !hidden && (
          <Button
            label="Add update"
            icon={Plus}
            onPress={() => navigation.navigate('AddUpdate', { spotId })}
          />
        )
      }
    >
      <Timeline key={spotId} history={history} query={query} />
    </Screen>
  );
}
