import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { SpotBrowser } from '../components/spots/SpotBrowser';
import { useChosenRegion } from '../hooks/location/useChosenRegion';
import { useLocationMode } from '../hooks/location/useLocationMode';
import type { ScreenProps } from '../navigation/routes';

const SCOPES = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'region', label: 'Region' },
] as const;

export function SpotListScreen({ route, navigation }: ScreenProps<'SpotList'>) {
  const region = useChosenRegion();
  const usesDevice = useLocationMode().mode === 'device';
  const scope = usesDevice ? route.params.scope : 'region';
  return (
    <Screen
      title={scope === 'nearby' ? 'Spots near you' : (region?.name ?? 'Spots')}
      actions={
        <IconButton
          label="New spot"
          icon={Plus}
          tone="link"
          size={28}
          onPress={() => navigation.navigate('NewSpot')}
        />
      }
      scroll={false}
      pinned={
        usesDevice && (
          <Segments
            label="Which spots"
            options={SCOPES}
            value={scope}
            onChange={chosen => navigation.setParams({ scope: chosen })}
          />
        )
      }
    >
      <SpotBrowser scope={scope} />
    </Screen>
  );
}
