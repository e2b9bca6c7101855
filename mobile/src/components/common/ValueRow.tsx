import { StyleSheet } from 'react-native';
import { space, TARGET } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { formatCount } from '../../text/counts';
import { AppText } from './AppText';
import { Row } from './Layout';

interface ValueRowProps {
  label: string;
  value: string | number;
  tone?: Tone;
}

/** A grey label and a bold value, for a divided card. */
export function ValueRow({ label, value, tone }: ValueRowProps) {
  return (
    <Row accessible spread gap="m" style={styles.row}>
      <AppText tone="textSecondary">{label}</AppText>
      <AppText variant="strong" tone={tone} style={styles.value}>
        {typeof value === 'number' ? formatCount(value) : value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, paddingVertical: space.s },
  value: { textAlign: 'right', flexShrink: 0, maxWidth: '50%' },
});
