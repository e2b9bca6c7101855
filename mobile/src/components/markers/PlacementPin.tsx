import Plus from 'lucide-react-native/icons/plus';
import { useTheme } from '../../styles/theme';
import { PinShape } from './PinShape';
import { PLACEMENT_SIZE } from './sizes';

export const PLACEMENT_LABEL = 'New spot pin';

export function PlacementPin() {
  const { colors } = useTheme();
  return (
    <PinShape size={PLACEMENT_SIZE} fill={colors.primary} edge={colors.onPrimary}>
      <Plus color={colors.onPrimary} size={26} strokeWidth={3} />
    </PinShape>
  );
}
