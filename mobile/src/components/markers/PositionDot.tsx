import Svg, { Circle } from 'react-native-svg';
import { POSITION_SIZE } from './sizes';

/** The blue that means "you are here" on every map, in both themes. */
export const POSITION_COLOR = '#1A73E8';

export function PositionDot() {
  return (
    <Svg width={POSITION_SIZE} height={POSITION_SIZE} viewBox="-12 -12 24 24">
      <Circle r={12} fill={POSITION_COLOR} fillOpacity={0.25} />
      <Circle r={8} fill={POSITION_COLOR} stroke="#FFFFFF" strokeWidth={3} />
    </Svg>
  );
}
