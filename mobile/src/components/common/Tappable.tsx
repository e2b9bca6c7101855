import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../../styles/metrics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, onPress, style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
