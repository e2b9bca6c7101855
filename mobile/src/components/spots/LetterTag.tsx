import type { DisplayStatus } from '@tidyround/core';
import { View } from 'react-native';
import { radius } from '../../styles/metrics';
import { statusLook } from '../../styles/statusLook';
import { themedStyles, useTheme } from '../../styles/theme';
import { MarkerText } from '../markers/MarkerText';

/** Sits on the corner of a spot's photo, lettered and coloured like its pin. */
export function LetterTag({ letter, status }: { letter: string; status: DisplayStatus }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor: colors[statusLook[status].tone] }]}>
      <MarkerText color={colors.background} size={15}>
        {letter}
      </MarkerText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tag: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
