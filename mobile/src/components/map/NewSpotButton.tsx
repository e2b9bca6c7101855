import { useNavigation } from '@react-navigation/native';
import type { Point } from '@tidyround/core';
import Plus from 'lucide-react-native/icons/plus';
import { floating, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { IconButton } from '../common/IconButton';

export const NEW_SPOT_BUTTON_SIZE = 64;

/** The "+" that floats at the bottom right, under the thumb. */
export function NewSpotButton({ around }: { around?: Point }) {
  const navigation = useNavigation();
  return (
    <IconButton
      label="New spot"
      icon={Plus}
      size={32}
      tone="onPrimary"
      onPress={() => navigation.navigate('NewSpot', { around })}
      style={useStyles().button}
    />
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    ...floating,
    position: 'absolute',
    right: space.m,
    bottom: space.m,
    width: NEW_SPOT_BUTTON_SIZE,
    height: NEW_SPOT_BUTTON_SIZE,
    backgroundColor: colors.primary,
  },
}));
