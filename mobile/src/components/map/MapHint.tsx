import { View } from 'react-native';
import { floating, radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

/** A few words over a map. Touches pass through them. */
export function MapHint({ children }: { children: string }) {
  return (
    <View role="status" style={useStyles().hint}>
      <AppText variant="secondary" tone="text">
        {children}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  hint: {
    ...floating,
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
