import { StyleSheet, Text } from 'react-native';

interface MarkerTextProps {
  color: string;
  size: number;
  children: string;
}

/** A marker cannot grow with the system's text size, so its text keeps its own. */
export function MarkerText({ color, size, children }: MarkerTextProps) {
  return (
    <Text allowFontScaling={false} style={[styles.text, { color, fontSize: size }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: '700', includeFontPadding: false },
});
