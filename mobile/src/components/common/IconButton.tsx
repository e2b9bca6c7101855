import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconButton({ icon, tone, size = 24, style, ...rest }: IconButtonProps) {
  return (
    <Tappable style={[styles.button, style]} {...rest}>
      <Glyph icon={icon} tone={tone} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
