import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

/** A pin inside a round trip, as in assets/logo.svg, from which the app's icons are made. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.primary} />
        <Path
          d="M80 48A32 32 0 1 1 72.5 27.4M73.5 17.5v10.5h-10.5"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M48 68c-2 0-14.5-12.5-14.5-23.5a14.5 14.5 0 0 1 29 0C62.5 55.5 50 68 48 68zM48 39a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11z"
          fill={colors.onPrimary}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
