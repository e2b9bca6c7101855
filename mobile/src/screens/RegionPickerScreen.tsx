import { regionById } from '@tidyround/core/regions';
import { Screen } from '../components/common/Screen';
import { RegionSearch } from '../components/regions/RegionSearch';
import { useShowOnMap } from '../hooks/spots/useMapRequests';
import { useSettings } from '../hooks/account/useSettings';
import type { ScreenProps } from '../navigation/routes';

export function RegionPickerScreen({ navigation, route }: ScreenProps<'RegionPicker'>) {
  const { settings, change } = useSettings();
  const showOnMap = useShowOnMap();

  function pick(regionId: string) {
    change({ region_id: regionId });
    const bounds = regionById(regionId)?.bounds;
    if (route.params?.fromMap && bounds) showOnMap(bounds);
    else navigation.goBack();
  }

  return (
    <Screen title="Choose a region" scroll={false}>
      <RegionSearch chosenId={settings.region_id} onPick={pick} />
    </Screen>
  );
}
