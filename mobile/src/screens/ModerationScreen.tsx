import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { ActionCard } from '../components/moderation/ActionCard';
import { FlaggedCard } from '../components/moderation/FlaggedCard';
import { useFlagQueue, useRecentActions } from '../hooks/moderation/useModeration';

function OpenFlags() {
  return (
    <PagedList
      query={useFlagQueue()}
      keyOf={target => target.target_type + target.target_id}
      renderItem={target => <FlaggedCard target={target} />}
      empty={{
        icon: ShieldCheck,
        title: 'No open flags',
        message: 'Pull down to look for new ones.',
      }}
    />
  );
}

function RecentActions() {
  return (
    <PagedList
      query={useRecentActions()}
      keyOf={taken => String(taken.id)}
      renderItem={taken => <ActionCard taken={taken} />}
      empty={{
        icon: History,
        title: 'No actions yet',
        message: 'What moderators hide or suspend can be undone here.',
      }}
    />
  );
}

const LISTS = [
  { value: 'open', label: 'Open flags' },
  { value: 'recent', label: 'Recent' },
] as const;

export function ModerationScreen() {
  const [list, setList] = useState<'open' | 'recent'>('open');
  return (
    <Screen
      title="Moderation"
      scroll={false}
      pinned={<Segments label="List" options={LISTS} value={list} onChange={setList} />}
    >
      {list === 'open' ? <OpenFlags /> : <RecentActions />}
    </Screen>
  );
}
