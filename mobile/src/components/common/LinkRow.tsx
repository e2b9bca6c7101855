import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Column } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

interface LinkRowProps extends Omit<TappableProps, 'children'> {
  detail?: string;
  icon?: LucideIcon;
  /** A chevron unless given; null for none. */
  endIcon?: LucideIcon | null;
  tone?: Tone;
}

/** A full-width row that leads somewhere or does something. */
export function LinkRow({
  label,
  detail,
  icon,
  endIcon = ChevronRight,
  tone,
  style,
  ...rest
}: LinkRowProps) {
  return (
    <Tappable label={detail ? `${label}, ${detail}` : label} style={[styles.row, style]} {...rest}>
      {icon && <Glyph icon={icon} tone={tone ?? 'link'} size={24} />}
      <Column grow gap="none">
        <AppText tone={tone}>{label}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </Column>
      {endIcon && <Glyph icon={endIcon} tone="textSecondary" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.s },
});
