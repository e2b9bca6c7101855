import Footprints from 'lucide-react-native/icons/footprints';
import { useGuildActivity } from '../../hooks/community/useGuild';
import { useNow } from '../../hooks/common/useNow';
import { PagedList } from '../common/PagedList';
import { ActivityCard } from './ActivityCard';

export function GuildActivity({ guildId }: { guildId: string }) {
  const activity = useGuildActivity(guildId);
  const now = useNow();
  return (
    <PagedList
      query={activity}
      keyOf={update => update.id}
      renderItem={update => <ActivityCard update={update} now={now} />}
      empty={{
        icon: Footprints,
        title: 'No activity yet',
        message: 'Members’ reports show here, so that two of you don’t walk to the same place.',
      }}
    />
  );
}
