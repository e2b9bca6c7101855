import type { LucideIcon } from 'lucide-react-native';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';

const TEXT_TONES = {
  primary: 'onPrimary',
  secondary: 'link',
  danger: 'trash',
  link: 'link',
  dangerLink: 'trash',
} as const;

export interface ButtonProps extends Pick<
  TappableProps,
  'label' | 'onPress' | 'disabled' | 'style'
> {
  variant?: keyof typeof TEXT_TONES;
  icon?: LucideIcon;
  busy?: boolean;
  /** Narrower, for use inside a card or a row. */
  compact?: boolean;
  /** For a screen reader, where `label` alone would not say what the button acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const tone = TEXT_TONES[variant];
  return (
    <Tappable
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Glyph icon={icon} tone={tone} size={compact ? 16 : 20} />
      )}
      <AppText variant="button" tone={tone} centred style={compact && styles.compactText}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
  },
  compact: { paddingHorizontal: space.m, gap: 6 },
  compactText: { fontSize: 14 },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1.5, borderColor: colors.link },
  danger: { borderWidth: 1.5, borderColor: colors.trash },
  link: { paddingHorizontal: space.s },
  dangerLink: { paddingHorizontal: space.s },
}));
