import type { Stats } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { countOf, shortCount } from '../../text/counts';
import { formatMonth } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

const BAR = { width: 28, tallest: 112, shortest: 4, corner: 6 };

/** A bar for each month, the live one last. Each speaks its month and value. */
export function MonthlyChart({ months }: Pick<Stats, 'months'>) {
  const { colors } = useTheme();
  const most = Math.max(1, ...months.map(({ reports }) => reports));
  return (
    <Row gap="none" style={styles.chart}>
      {months.map(({ month, reports }) => {
        const height = Math.max(BAR.shortest, Math.round((BAR.tallest * reports) / most));
        return (
          <Column
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonth(month)}: ${countOf(reports, 'report')}`}
            grow
            gap="xs"
            style={styles.month}
          >
            <AppText variant="label" maxFontSizeMultiplier={1.2}>
              {shortCount(reports)}
            </AppText>
            <Svg width={BAR.width} height={height}>
              <Rect
                width={BAR.width}
                height={height}
                rx={Math.min(BAR.corner, height / 2)}
                fill={reports > 0 ? colors.primary : colors.border}
              />
            </Svg>
            <AppText variant="caption" maxFontSizeMultiplier={1.5}>
              {formatMonth(month, 'MMM')}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  month: { alignItems: 'center' },
});
