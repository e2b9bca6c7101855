import type { SpotSummary } from '@tidyround/core';
import { View } from 'react-native';
import { legendOf, stretchesOf } from '../../history/periods';
import { useNow } from '../../hooks/common/useNow';
import { statusLook } from '../../styles/statusLook';
import { themedStyles } from '../../styles/theme';
import { formatDate } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';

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
  const legend = legendOf(stretches);

  return (
    <Column
      accessible
      role="img"
      aria-label={`Since ${start}: ${legend.map(({ words }) => words).join(', ')}`}
      gap="xs"
    >
      {stretches.length > 1 && (
        <>
          <View style={styles.strip}>
            {stretches.map(({ status, share }, index) => (
              <View
                key={index}
                style={[styles.stretch, styles[status], { flexGrow: share * 100 }]}
              />
            ))}
          </View>
          <Row spread>
            <AppText variant="caption">{start}</AppText>
            <AppText variant="caption">Now</AppText>
          </Row>
        </>
      )}
      <Row wrap gap="none" style={styles.legend}>
        {legend.map(({ status, words }) => (
          <Row key={status} gap="xs">
            <Glyph icon={statusLook[status].icon} tone={statusLook[status].tone} size={14} />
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
