import { GUILD_SEATS, type GuildPreview } from '@tidyround/core';
import { countOf } from '../../text/counts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Seat } from './Seat';

export function GuildPreviewCard({ name, member_count }: GuildPreview) {
  const freeSeats = GUILD_SEATS - member_count;
  const room = freeSeats > 0 ? countOf(freeSeats, 'free seat') : 'no free seat';
  return (
    <Card title={name}>
      <Row gap="xs">
        {Array.from({ length: GUILD_SEATS }, (_, seat) => (
          <Seat key={seat} size={32} sitter={seat < member_count ? {} : undefined} />
        ))}
      </Row>
      <AppText variant="secondary">{`${countOf(member_count, 'member')}, ${room}`}</AppText>
    </Card>
  );
}
