import { regionById } from '@tidyround/core/regions';
import { useSettings } from '../account/useSettings';

export function useChosenRegion() {
  const { region_id } = useSettings().settings;
  return region_id ? regionById(region_id) : undefined;
}
