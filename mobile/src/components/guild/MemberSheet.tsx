import type { Guild, GuildMember } from '@tidyround/core';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useFlagSheet } from '../../hooks/moderation/useFlagSheet';
import { useGuildActions } from '../../hooks/community/useGuildActions';
import { useNow } from '../../hooks/common/useNow';
import { formatDate } from '../../text/dates';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { ValueRow } from '../common/ValueRow';

interface MemberSheetProps {
  guild: Guild;
  member: GuildMember;
  onClose(): void;
}

export function MemberSheet({ guild, member, onClose }: MemberSheetProps) {
  const now = useNow();
  const flag = useFlagSheet();
  const { myId, isOwner, isBusy, remove } = useGuildActions(guild);
  const isOther = member.id !== myId;
  return (
    <Sheet title={member.username} onClose={onClose}>
      <Card divided>
        <ValueRow label="Joined" value={formatDate(member.joined_at, now)} />
        <ValueRow label="Points this month" value={member.points_month} />
        <ValueRow label="Earned for this guild" value={member.points_for_guild} />
      </Card>
      {isOther && isOwner && (
        <Button
          variant="danger"
          label="Remove member"
          icon={UserMinus}
          busy={isBusy}
          onPress={() => remove(member)}
        />
      )}
      {isOther && (
        <Button
          variant="link"
          label="Flag or block"
          icon={Flag}
          onPress={() => {
            onClose();
            flag({ target_type: 'user', target_id: member.id, author: member });
          }}
        />
      )}
    </Sheet>
  );
}
