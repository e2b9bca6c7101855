import { ActivityIndicator } from 'react-native';
import type { Tone } from '../../styles/palette';
import { useTheme } from '../../styles/theme';

export function Spinner({ large, tone = 'link' }: { large?: boolean; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors[tone]} size={large ? 'large' : 'small'} />
  );
}
