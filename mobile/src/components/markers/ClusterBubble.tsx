import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { shortCount } from '../../text/counts';
import { MarkerText } from './MarkerText';
import { clusterSize } from './sizes';

export function ClusterBubble({ count }: { count: number }) {
  const { colors } = useTheme();
  const size = clusterSize(count);
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-24 -24 48 48">
        <Circle r={24} fill={colors.primary} fillOpacity={0.35} />
        <Circle r={18} fill={colors.link} stroke={colors.background} strokeWidth={2} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <MarkerText color={colors.background} size={15}>
          {shortCount(count)}
        </MarkerText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
