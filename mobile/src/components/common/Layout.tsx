import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 's', grow, style, ...rest }: LayoutProps) {
  return (
    <View style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />
  );
}

export function Row({
  wrap,
  spread,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
