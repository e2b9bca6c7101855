import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useFlagSheet } from '../../hooks/moderation/useFlagSheet';
import { useSaveToggle } from '../../hooks/spots/useSaveToggle';
import { useFailureToast } from '../../hooks/common/useToast';
import type { SpotHistory } from '../../offline/shown';
import { Chip } from '../common/Chips';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';

export function SpotActions({ history: { spot, updates } }: { history: SpotHistory }) {
  const { profile } = useAccount();
  const { saved, toggle } = useSaveToggle(spot.id);
  const flag = useFlagSheet();
  const showFailure = useFailureToast();
  const author = updates.find(update => update.author?.id === spot.created_by)?.author;
  const isOwn = spot.created_by === profile?.id;
  return (
    <Row gap="none" style={isOwn && styles.alone}>
      <Chip
        label={saved ? 'Saved' : 'Save'}
        icon={Bookmark}
        selected={saved}
        onPress={() => toggle().catch(showFailure)}
      />
      {!isOwn && (
        <IconButton
          label="Flag spot"
          icon={Flag}
          tone="textSecondary"
          size={22}
          onPress={() => flag({ target_type: 'spot', target_id: spot.id, author })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ alone: { paddingRight: 12 } });
