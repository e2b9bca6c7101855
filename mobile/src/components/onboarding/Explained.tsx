import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';

interface ExplainedProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** One point of an introduction, for a divided card. */
export function Explained({ icon, title, text }: ExplainedProps) {
  return (
    <Row gap="m" style={styles.row}>
      <Glyph icon={icon} tone="link" size={24} />
      <Column grow gap="none">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
