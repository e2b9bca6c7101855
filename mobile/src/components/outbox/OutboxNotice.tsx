import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOutboxItems } from '../../hooks/outbox/useOutbox';
import type { PendingState } from '../../offline/item';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { countOf, formatCount } from '../../text/counts';
import { LinkRow } from '../common/LinkRow';
import { pendingLook } from './PendingBadge';

/** The most pressing first. */
const LINES: [PendingState, (count: number) => string][] = [
  ['choice', count => pendingLook.choice.word + (count > 1 ? ` (${formatCount(count)})` : '')],
  ['draft', count => `${countOf(count, 'draft')} not sent`],
  ['waiting', count => `${formatCount(count)} ${pendingLook.waiting.word}`],
];

/** Counts what has not been sent, and leads to it. Draws nothing when all is sent. */
export function OutboxNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const items = useOutboxItems();
  const [first, ...others] = LINES.flatMap(([state, words]) => {
    const count = items.filter(item => item.state === state).length;
    return count > 0 ? { state, text: words(count) } : [];
  });
  if (!first) return null;

  function open() {
    const only = items.length === 1 ? items[0] : undefined;
    if (only?.state === 'choice') navigation.navigate('DuplicateChoice', { itemId: only.id });
    else navigation.navigate('Outbox');
  }

  return (
    <LinkRow
      icon={pendingLook[first.state].icon}
      tone="waiting"
      label={first.text}
      detail={others.map(line => line.text).join(' · ')}
      onPress={open}
      style={[styles.notice, style]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    paddingHorizontal: 12,
    borderRadius: radius.field,
    backgroundColor: colors.waitingSoft,
  },
}));
