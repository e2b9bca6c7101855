import type { DisplayStatus, SpotSummary } from '@tidyround/core';
import { View } from 'react-native';
import { stretchesOf, totalsOf } from '../../history/periods';
import { useNow } from '../../hooks/useNow';
import { statusLook } from '../../styles/statusLook';
import { themedStyles } from '../../styles/theme';
import { formatDate, formatDuration } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';

const PERIOD_WORDS: Record<DisplayStatus, string> = {
  has_trash: 'Littered',
  cleared: 'Clear',
  unknown: 'Unchecked',
};

interface PeriodStripProps {
  periods: SpotSummary['periods'];
  lastUpdateAt: string;
}

/** Littered periods stand tall and clear ones lie flat, so the strip reads without its colours. */
export function PeriodStrip({ periods, lastUpdateAt }: PeriodStripProps) {
  const styles = useStyles();
  const now = useNow();
  if (!periods[0]) return null;
  const start = formatDate(periods[0].from, now);
  const stretches = stretchesOf(periods, lastUpdateAt, now);
  const legend = totalsOf(stretches).map(({ status, seconds }) => ({
    ...statusLook[status],
    words: `${PERIOD_WORDS[status]} ${formatDuration(seconds)}`,
  }));

  return (
    <Column
      accessible
      role="img"
      aria-label={`Since ${start}: ${legend.map(({ words }) => words).join(', ')}`}
      gap="xs"
    >
      <View style={styles.strip}>
        {stretches.map(({ status, share }, index) => (
          <View key={index} style={[styles.stretch, styles[status], { flexGrow: share * 100 }]} />
        ))}
      </View>
      <Row spread>
        <AppText variant="caption">{start}</AppText>
        <AppText variant="caption">Now</AppText>
      </Row>
      <Row wrap gap="none" style={styles.legend}>
        {legend.map(({ icon, tone, words }) => (
          <Row key={tone} gap="xs">
            <Glyph icon={icon} tone={tone} size={14} />
            <AppText variant="secondary">{words}</AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  stretch: { flexBasis: 6, height: 8, borderRadius: 4 },
  has_trash: { height: 20, backgroundColor: colors.trash },
  cleared: { backgroundColor: colors.cleared },
  unknown: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.unknown },
  legend: { columnGap: 12 },
}));
