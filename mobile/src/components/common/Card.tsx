import { Children, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Draws a line between its children. */
  divided?: boolean;
  /** Marks it as the reader's own. */
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, divided, tinted, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, divided && styles.divided, tinted && styles.tinted, style]}>
      {title ? (
        <AppText variant="heading" style={divided && styles.titleAboveRows}>
          {title}
        </AppText>
      ) : null}
      {divided
        ? Children.toArray(children).map((child, index) => (
            <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.line}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divided: { gap: 0, paddingVertical: space.xs },
  tinted: { backgroundColor: colors.tint },
  titleAboveRows: { paddingTop: 12, paddingBottom: space.xs },
  line: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
