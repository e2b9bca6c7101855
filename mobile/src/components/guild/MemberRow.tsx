import type { Guild, GuildMember } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { countOf, formatCount } from '../../text/counts';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ShareBar } from '../common/ShareBar';
import { Tappable } from '../common/Tappable';
import { Seat } from './Seat';

interface MemberRowProps {
  guild: Guild;
  member: GuildMember;
  isMe: boolean;
  onPress(): void;
}

export function MemberRow({ guild, member, isMe, onPress }: MemberRowProps) {
  const { username, points_month, points_for_guild } = member;
  const isOwner = member.id === guild.owner_id;
  const notes = [
    isMe && 'You',
    isOwner && 'Owner',
    `${formatCount(points_month)} this month`,
  ].filter(Boolean);
  return (
    <Tappable
      label={[username, ...notes, `${countOf(points_for_guild, 'point')} for guild`].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Seat sitter={{ username, isOwner }} />
      <Column grow gap="xs">
        <Row spread>
          <AppText variant="strong" numberOfLines={1}>
            {username}
          </AppText>
          <AppText variant="strong" style={styles.whole}>
            {formatCount(points_for_guild)}
          </AppText>
        </Row>
        <ShareBar part={points_for_guild} whole={guild.points_month} />
        <Row spread style={styles.notes}>
          <AppText variant="caption">{notes.join(' · ')}</AppText>
          <AppText variant="caption" style={styles.whole}>
            for guild
          </AppText>
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  notes: { alignItems: 'flex-start' },
  whole: { flexShrink: 0 },
});
