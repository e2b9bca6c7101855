import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { View } from 'react-native';
import { LinkRow } from './LinkRow';

export interface ChoiceProps<Value, Extra = unknown> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly ({ value: Value; label: string } & Extra)[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, { detail?: string }>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <LinkRow
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          detail={option.detail}
          icon={option.value === value ? CircleCheckBig : Circle}
          endIcon={null}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
