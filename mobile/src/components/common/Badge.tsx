import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, space, TEXT_GROWTH } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Layout';

interface BadgeProps {
  word: string;
  icon?: LucideIcon;
  tone?: Tone;
  fill?: Tone;
  large?: boolean;
  /** Over a photo, which it would hide if it grew with the text. */
  tight?: boolean;
}

export function Badge({ word, icon, tone = 'link', fill = 'tint', large, tight }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row style={styles.hug}>
      <Row
        gap={large ? 's' : 'xs'}
        style={[styles.badge, large && styles.large, { backgroundColor: colors[fill] }]}
      >
        {icon && <Glyph icon={icon} tone={tone} size={large ? 20 : 14} />}
        <AppText
          variant={large ? 'button' : 'label'}
          tone={tone}
          maxFontSizeMultiplier={TEXT_GROWTH[large || tight ? 'tight' : 'button']}
        >
          {word}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  hug: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  large: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.sheet },
});
