import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { nameOf } from '../../history/entryWords';
import type { PreviewedTarget } from '../../hooks/moderation/useModeration';
import { TARGET_WORDS } from '../../text/moderation';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';
import { LinkRow } from '../common/LinkRow';
import { StatusBadge } from '../common/StatusBadge';

/** What was flagged, in words, and whether it is hidden or its author suspended now. */
export function TargetSummary({ target }: { target: PreviewedTarget }) {
  const navigation = useNavigation();
  const { spot_id: spotId, author, text, hidden } = target.preview;
  const name = nameOf(author);

  return (
    <>
      {spotId ? (
        <LinkRow
          label={text || 'No note'}
          detail={`${TARGET_WORDS[target.target_type]} by ${name}`}
          onPress={() => navigation.navigate('SpotDetail', { spotId })}
        />
      ) : (
        <Row>
          <Avatar username={name} size={32} />
          <AppText>{name}</AppText>
        </Row>
      )}
      {(hidden || author?.suspended) && (
        <Row wrap>
          {hidden && <StatusBadge status="hidden" />}
          {author?.suspended && (
            <Badge
              word={spotId ? 'Author suspended' : 'Suspended'}
              icon={Ban}
              tone="waiting"
              fill="waitingSoft"
            />
          )}
        </Row>
      )}
    </>
  );
}
