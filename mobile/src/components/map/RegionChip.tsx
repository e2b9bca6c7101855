import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { useChosenRegion } from '../../hooks/location/useChosenRegion';
import { MapButton } from './MapButton';

export function RegionChip({ flat }: { flat?: boolean }) {
  const navigation = useNavigation();
  const region = useChosenRegion();
  return (
    <MapButton
      flat={flat}
      icon={Globe}
      endIcon={ChevronDown}
      label={region ? `Region: ${region.name}` : 'Choose region'}
      words={region?.name}
      onPress={() => navigation.navigate('RegionPicker', { fromMap: !flat })}
    />
  );
}
