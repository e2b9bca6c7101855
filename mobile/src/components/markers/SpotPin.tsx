import { View } from 'react-native';
import type { MapPin } from '../../device/map';
import { radius } from '../../styles/metrics';
import { statusLook } from '../../styles/statusLook';
import { themedStyles, useTheme } from '../../styles/theme';
import { MarkerText } from './MarkerText';
import { PinShape } from './PinShape';
import { pinSize } from './sizes';

export type PinLook = Pick<MapPin, 'status' | 'waiting' | 'highlighted' | 'tag'>;

const WaitingIcon = statusLook.waiting.icon;

export function SpotPin({ status, waiting, highlighted, tag }: PinLook) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon: Icon, tone } = statusLook[status];
  const size = pinSize({ highlighted });
  const text = tag ?? (status === 'unknown' ? '?' : undefined);
  return (
    <View style={{ width: size, height: size }}>
      <PinShape size={size} fill={colors[tone]} edge={colors.background}>
        {text ? (
          <MarkerText color={colors.background} size={size * 0.4}>
            {text}
          </MarkerText>
        ) : (
          <Icon color={colors.background} size={size * 0.4} strokeWidth={2.5} />
        )}
      </PinShape>
      {waiting && (
        <View style={styles.waiting}>
          <WaitingIcon color={colors.waiting} size={16} strokeWidth={2.75} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  waiting: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.waitingSoft,
  },
}));
