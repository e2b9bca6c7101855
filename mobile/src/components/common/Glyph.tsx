import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../../styles/palette';
import { useTheme } from '../../styles/theme';

interface GlyphProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration: the words beside it, or the control around it, speak to a screen reader. */
export function Glyph({ icon: Icon, tone = 'text', size = 20 }: GlyphProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Icon color={colors[tone]} size={size} strokeWidth={size < 18 ? 2.5 : 2} />
    </View>
  );
}
