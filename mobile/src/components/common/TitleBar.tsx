import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LARGE_TARGET, space } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** A longer title, such as a guild's name, would not fit a small phone with large text. */
const LONGEST_LARGE_TITLE = 11;

export interface TitleBarProps {
  title?: string;
  onBack?(): void;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function TitleBar({ title, onBack, actions }: TitleBarProps) {
  if (!title && !onBack) return null;
  const isSmall = !!onBack || (title ?? '').length > LONGEST_LARGE_TITLE;
  return (
    <Row gap="none" style={styles.bar}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} size={28} onPress={onBack} />}
      <Column grow style={!onBack && styles.alone}>
        {title ? (
          <AppText variant="title" numberOfLines={2} style={isSmall && styles.small}>
            {title}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: LARGE_TARGET, paddingHorizontal: space.xs },
  alone: { paddingLeft: 12, paddingVertical: 12 },
  small: { fontSize: 20, lineHeight: 26 },
});
