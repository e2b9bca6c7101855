import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const OUTLINE = 'M24 46c-2.5 0-17-14.5-17-26.5a17 17 0 0 1 34 0C41 31.5 26.5 46 24 46z';
/** The round head's share of the height. */
const HEAD = 39 / 48;

interface PinShapeProps {
  size: number;
  fill: string;
  edge: string;
  /** Centred in the head. */
  children: ReactNode;
}

export function PinShape({ size, fill, edge, children }: PinShapeProps) {
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={OUTLINE} fill="none" stroke="#000" strokeOpacity={0.16} strokeWidth={4} />
        <Path d={OUTLINE} fill={fill} stroke={edge} strokeWidth={2} />
      </Svg>
      <View style={[styles.head, { height: size * HEAD }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});
