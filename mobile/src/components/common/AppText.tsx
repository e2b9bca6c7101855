import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_GROWTH, typography } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { useTheme } from '../../styles/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({ variant = 'body', tone, centred, style, ...rest }: AppTextProps) {
  const { colors } = useTheme();
  const isQuiet = variant === 'secondary' || variant === 'caption';
  const color = colors[tone ?? (isQuiet ? 'textSecondary' : 'text')];
  return (
    <Text
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={
        TEXT_GROWTH[variant === 'title' || variant === 'button' ? variant : 'text']
      }
      style={[typography[variant], styles.text, { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
