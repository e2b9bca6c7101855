import { View } from 'react-native';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';

/** A username's first letter in a circle. */
export function Avatar({ username, size = 40 }: { username: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="button"
        tone="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {username.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
