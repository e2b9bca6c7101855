import { Screen } from '../components/common/Screen';
import { RegionSearch } from '../components/regions/RegionSearch';
import { useSettings } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/routes';

export function RegionPickerScreen({ navigation }: ScreenProps<'RegionPicker'>) {
  const { settings, change } = useSettings();
  return (
    <Screen title="Choose a region" scroll={false}>
      <RegionSearch
        chosenId={settings.region_id}
        onPick={regionId => {
          change({ region_id: regionId });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
