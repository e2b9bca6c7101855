import { GUILD_SEATS } from '@tidyround/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Seat, SEAT_SIZE, type Sitter } from './Seat';

const TOP_SIZE = 124;
const ORBIT = TOP_SIZE / 2 + space.s + SEAT_SIZE / 2;
const PLACES = Array.from({ length: GUILD_SEATS }, (_, seat) => {
  const angle = (2 * Math.PI * seat) / GUILD_SEATS;
  return { left: ORBIT * (1 + Math.sin(angle)), top: ORBIT * (1 - Math.cos(angle)) };
});

/** The seven seats around a table, filled clockwise from the top, with `children` on the table. */
export function RoundTable({ sitters, children }: { sitters: Sitter[]; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.room}>
      {PLACES.map((place, seat) => (
        <View key={seat} style={[styles.place, place]}>
          <Seat sitter={sitters[seat]} />
        </View>
      ))}
      <View accessible style={styles.top}>
        {children}
      </View>
    </View>
  );
}

/** A number and its unit, sized for the table's top. */
export function TableFigure({ figure, unit }: { figure: string; unit: string }) {
  return (
    <>
      <AppText variant="title" role="none" maxFontSizeMultiplier={1.1}>
        {figure}
      </AppText>
      <AppText variant="label" tone="link" maxFontSizeMultiplier={1.4}>
        {unit}
      </AppText>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  room: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * ORBIT + SEAT_SIZE,
    height: 2 * ORBIT + SEAT_SIZE,
    marginTop: space.s,
  },
  place: { position: 'absolute' },
  top: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOP_SIZE,
    height: TOP_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
}));
