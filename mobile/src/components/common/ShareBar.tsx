import { StyleSheet, View } from 'react-native';
import { radius } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { useTheme } from '../../styles/theme';

interface ShareBarProps {
  part: number;
  whole: number;
  tone?: Tone;
  restTone?: Tone;
  height?: number;
}

/** Decoration: a part of a whole, whose numbers stand beside it. */
export function ShareBar({
  part,
  whole,
  tone = 'primary',
  restTone = 'border',
  height = 6,
}: ShareBarProps) {
  const { colors } = useTheme();
  const piece = (flex: number, fill: Tone) =>
    flex > 0 && (
      <View style={[styles.piece, { flex, minWidth: height, backgroundColor: colors[fill] }]} />
    );
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {piece(part, tone)}
      {whole > 0 ? piece(whole - part, restTone) : piece(1, 'border')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  piece: { borderRadius: radius.pill },
});
