import type { SpotStatus } from '@tidyround/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RailEnds } from '../../history/timeline';
import { radius, space } from '../../styles/metrics';
import { type ShownStatus, statusLook } from '../../styles/statusLook';
import { useTheme } from '../../styles/theme';
import { Glyph } from '../common/Glyph';

interface RailProps extends RailEnds {
  status: ShownStatus;
  /** A change of status, drawn as a larger, solid dot. */
  strong?: boolean;
  children: ReactNode;
}

/** A row's dot, on a line that has the colour of the spot's status at that time. */
export function Rail({ after, before, status, strong, children }: RailProps) {
  const { colors } = useTheme();
  const { icon, tone, fill } = statusLook[status];
  const painted = (period: SpotStatus | null) =>
    period && { backgroundColor: colors[statusLook[period].tone] };
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.line, styles.upper, painted(after)]} />
        <View style={[styles.line, styles.lower, painted(before)]} />
        <View
          style={[
            styles.dot,
            strong && styles.strongDot,
            { backgroundColor: colors[strong ? tone : fill] },
          ]}
        >
          <Glyph icon={icon} tone={strong ? 'background' : tone} size={strong ? 16 : 12} />
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const DOT_CENTRE = 24;
const dotOf = (size: number) => ({ top: DOT_CENTRE - size / 2, width: size, height: size });

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  rail: { width: 28, alignItems: 'center' },
  line: { width: 2, opacity: 0.4 },
  upper: { height: DOT_CENTRE },
  lower: { flex: 1 },
  dot: {
    ...dotOf(22),
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  strongDot: dotOf(28),
  content: { flex: 1, paddingBottom: space.s },
});
