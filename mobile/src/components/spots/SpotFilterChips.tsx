import { spotStatusSchema } from '@tidyround/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { SpotFilters } from '../../hooks/spots/useSpotBrowser';
import { statusLook } from '../../styles/statusLook';
import { Chip, Chips } from '../common/Chips';

const STATUSES = [
  { value: undefined, label: 'All' },
  ...spotStatusSchema.options.map(value => ({ value, label: statusLook[value].word })),
];

interface SpotFilterChipsProps {
  filters: SpotFilters;
  onChange(filters: SpotFilters): void;
}

export function SpotFilterChips({ filters, onChange }: SpotFilterChipsProps) {
  return (
    <Chips
      label="Status"
      options={STATUSES}
      value={filters.status}
      onChange={status => onChange({ ...filters, status })}
    >
      <Chip
        label="Saved only"
        icon={Bookmark}
        selected={!!filters.savedOnly}
        onPress={() => onChange({ ...filters, savedOnly: !filters.savedOnly })}
      />
    </Chips>
  );
}
