import type { Update } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { nameOf } from '../../history/entryWords';
import { useFlagSheet } from '../../hooks/moderation/useFlagSheet';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

/** Someone else's name opens the sheet that flags or blocks them. */
export function AuthorName({ author, isOwn }: { author: Update['author']; isOwn: boolean }) {
  const flag = useFlagSheet();
  const name = (
    <AppText variant="label" tone={author ? 'text' : 'textSecondary'} numberOfLines={1}>
      {nameOf(author)}
    </AppText>
  );
  if (!author || isOwn) return name;
  return (
    <Tappable
      label={`${author.username}: flag or block`}
      onPress={() => flag({ target_type: 'user', target_id: author.id, author })}
      style={styles.target}
    >
      {name}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', marginVertical: -14 },
});
