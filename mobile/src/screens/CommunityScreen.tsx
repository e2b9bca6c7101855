import { useState } from 'react';
import { Segments } from '../components/common/Segments';
import { RankingsPage } from '../components/community/RankingsPage';
import { StatsPage } from '../components/community/StatsPage';

const PARTS = [
  { label: 'Stats', value: 'stats' },
  { label: 'Rankings', value: 'rankings' },
];

export function CommunityScreen() {
  const [part, setPart] = useState('stats');
  const Page = part === 'stats' ? StatsPage : RankingsPage;
  return (
    <Page
      title="Community"
      pinned={<Segments label="Show" options={PARTS} value={part} onChange={setPart} />}
    />
  );
}
