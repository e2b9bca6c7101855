import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { describeRun } from '../../history/entryWords';
import type { RunRow } from '../../history/timeline';
import { useNow } from '../../hooks/common/useNow';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Column } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { NewMark } from './NewMark';

export function FoldedRun({ run, onToggle }: { run: RunRow; onToggle(run: RunRow): void }) {
  const { title, dates } = describeRun(run, useNow());
  return (
    <Tappable
      label={`${title}, ${dates}${run.isNew ? ', new' : ''}`}
      aria-expanded={run.isOpen}
      onPress={() => onToggle(run)}
      style={styles.row}
    >
      <Column grow gap="none">
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">{dates}</AppText>
      </Column>
      {run.isNew && !run.isOpen && <NewMark />}
      <Glyph icon={run.isOpen ? ChevronUp : ChevronDown} tone="link" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: 12 },
});
