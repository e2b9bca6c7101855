import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { LinkRow } from './LinkRow';

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  error?: string;
}

export function Checkbox({ checked, onChange, error, ...words }: CheckboxProps) {
  return (
    <View>
      <LinkRow
        role="checkbox"
        aria-checked={checked}
        icon={checked ? SquareCheckBig : Square}
        endIcon={null}
        onPress={() => onChange(!checked)}
        {...words}
      />
      <FieldError message={error} />
    </View>
  );
}
