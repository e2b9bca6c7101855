import { displayStatus } from '@tidyround/core';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { useSpotContent } from '../../hooks/spots/useSpotContent';
import type { ShownSpot } from '../../offline/shown';
import { statusWords } from '../../places/spotWords';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { StatusBadge } from '../common/StatusBadge';
import { Tappable } from '../common/Tappable';
import { PendingBadge, pendingLook } from '../outbox/PendingBadge';
import { Photo } from '../photos/Photo';
import { LetterTag } from './LetterTag';

interface SpotGlanceProps {
  spot: ShownSpot;
  /** A line of dates and distances, under the description. */
  facts?: string;
  /** The letter of its pin. */
  tag?: string;
  /** What a tap does, where that is not opening the spot. */
  action?: string;
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  /** Drawn underneath, as part of the same control. */
  children?: ReactNode;
}

/** A spot as one control: its photo at the left, then status and description. */
export function SpotGlance(props: SpotGlanceProps) {
  const { spot, facts, tag, action, onPress, style, children } = props;
  const now = useNow();
  const { description, photo } = useSpotContent(spot);
  const status = displayStatus(spot, now);
  const statusWord = statusWords(spot, now);
  const pending = spot.pending && pendingLook[spot.pending].word;
  const text = description ?? (spot.pinOnly ? 'Details not loaded yet' : 'No description');
  const spoken = [tag, statusWord, pending, text, facts, action].filter(Boolean).join(', ');

  return (
    <Tappable label={spoken} onPress={onPress} style={style}>
      <Row style={styles.row}>
        <View>
          <Photo photo={photo} style={styles.photo} />
          {tag ? <LetterTag letter={tag} status={status} /> : null}
        </View>
        <Column grow gap="xs">
          <Row wrap gap="xs">
            <StatusBadge status={status} word={statusWord} />
            {spot.pending && <PendingBadge state={spot.pending} />}
            {spot.hidden && <StatusBadge status="hidden" />}
          </Row>
          <AppText numberOfLines={2} tone={description ? 'text' : 'textSecondary'}>
            {text}
          </AppText>
          {facts ? <AppText variant="secondary">{facts}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 12 },
  photo: { width: 72, height: 72 },
});
