import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useLocationMode } from '../../hooks/location/useLocationMode';
import { Banner } from '../common/Banner';

/** Shows only after the location permission was refused or withdrawn. */
export function LocationRefusedBanner() {
  const { refused, allowInSettings, chooseManual } = useLocationMode();
  if (!refused) return null;
  return (
    <Banner
      kind="warning"
      icon={MapPinOff}
      message="Location is not allowed, so Tidyround is in manual mode."
      action={{ label: 'Open settings', onPress: allowInSettings }}
      onDismiss={chooseManual}
    />
  );
}
