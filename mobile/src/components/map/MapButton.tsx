import type { LucideIcon } from 'lucide-react-native';
import { floating, radius, space, TEXT_GROWTH } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Spinner } from '../common/Spinner';
import { Tappable, type TappableProps } from '../common/Tappable';

interface MapButtonProps extends Pick<TappableProps, 'label' | 'onPress' | 'style'> {
  icon: LucideIcon;
  endIcon?: LucideIcon;
  /** Shown in place of the label. Null leaves the icon alone. */
  words?: string | null;
  /** Without its shadow, where there is no map beneath. */
  flat?: boolean;
  busy?: boolean;
}

/** A pill that floats over a map. */
export function MapButton(props: MapButtonProps) {
  const { label, words = label, icon, endIcon, flat, busy, style, onPress } = props;
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.pill, !flat && floating, style]}
    >
      {busy ? <Spinner /> : <Glyph icon={icon} tone="link" />}
      {words !== null && (
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.tight}>
          {words}
        </AppText>
      )}
      {endIcon && <Glyph icon={endIcon} tone="textSecondary" size={16} />}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
