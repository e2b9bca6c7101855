import { MapHome } from '../components/map/MapHome';
import { RegionHome } from '../components/spots/RegionHome';
import { useLocationMode } from '../hooks/location/useLocationMode';

export function HomeScreen() {
  return useLocationMode().mode === 'device' ? <MapHome /> : <RegionHome />;
}
