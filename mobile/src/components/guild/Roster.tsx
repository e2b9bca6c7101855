import { formerMembersPoints, type Guild, GUILD_SEATS, type GuildMember } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { space, TARGET } from '../../styles/metrics';
import { countOf } from '../../text/counts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ValueRow } from '../common/ValueRow';
import { MemberRow } from './MemberRow';
import { Seat } from './Seat';

interface RosterProps {
  guild: Guild;
  myId: string;
  onOpen(member: GuildMember): void;
}

export function Roster({ guild, myId, onOpen }: RosterProps) {
  const freeSeats = GUILD_SEATS - guild.members.length;
  const formerPoints = formerMembersPoints(guild);
  return (
    <Card divided>
      <Row spread wrap style={styles.row}>
        <AppText variant="heading">Members</AppText>
        <AppText variant="secondary">{`${guild.members.length} of ${GUILD_SEATS} seats`}</AppText>
      </Row>
      {guild.members.map(member => (
        <MemberRow
          key={member.id}
          guild={guild}
          member={member}
          isMe={member.id === myId}
          onPress={() => onOpen(member)}
        />
      ))}
      {freeSeats > 0 && (
        <Row spread wrap style={styles.row}>
          <Row gap="xs">
            {Array.from({ length: freeSeats }, (_, seat) => (
              <Seat key={seat} size={24} />
            ))}
          </Row>
          <AppText variant="secondary">{countOf(freeSeats, 'free seat')}</AppText>
        </Row>
      )}
      {formerPoints > 0 && <ValueRow label="Former members" value={formerPoints} />}
      <ValueRow label="Guild total" value={guild.points_month} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, alignContent: 'center', paddingVertical: space.s },
});
