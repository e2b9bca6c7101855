import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, TEXT_GROWTH } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import type { ChoiceProps } from './RadioList';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): unknown;
  icon?: LucideIcon;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  const glyph = selected ? Check : icon;
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {glyph && <Glyph icon={glyph} tone={tone} size={16} />}
        <AppText variant="label" tone={tone} maxFontSizeMultiplier={TEXT_GROWTH.button}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

/** One choice among chips that scroll sideways. `children` are further chips that toggle alone. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: ChoiceProps<Value, { icon?: LucideIcon }> & { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.m },
  content: { gap: space.s, paddingHorizontal: space.m },
  target: { justifyContent: 'center' },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
