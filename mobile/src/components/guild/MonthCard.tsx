import type { Guild, GuildMonth } from '@tidyround/core';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Loadable } from '../../hooks/common/loadable';
import { useNow } from '../../hooks/common/useNow';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { countOf, formatCount } from '../../text/counts';
import { formatMonthEnd, formatRank } from '../../text/ranks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';
import { NotLoaded } from '../common/QueryState';
import { RoundTable, TableFigure } from './RoundTable';

const TALLIES = [
  { field: 'spots_found', label: 'Spots found', icon: MapPin, tone: 'trash' },
  { field: 'revisits', label: 'Revisits', icon: Footprints, tone: 'link' },
  { field: 'clear_ups', label: 'Clear-ups', icon: Sparkles, tone: 'cleared' },
] as const;

function describeGap({ rank, above }: GuildMonth): string {
  if (rank === null) return 'The first report puts your guild in the ranking.';
  if (!above) return 'No guild is ahead of you.';
  return `${countOf(above.points_ahead, 'point')} behind ${above.name}`;
}

function Progress({ month }: { month: GuildMonth }) {
  const styles = useStyles();
  const now = useNow();
  return (
    <>
      <Column gap="none" style={styles.standing}>
        <Row>
          {month.rank !== null && <Glyph icon={Trophy} tone="waiting" />}
          <AppText variant="button">
            {month.rank === null ? 'No rank yet' : `${formatRank(month.rank)} place`}
          </AppText>
        </Row>
        <AppText variant="secondary" centred style={styles.gap}>
          {describeGap(month)}
        </AppText>
      </Column>
      <Row style={styles.tallies}>
        {TALLIES.map(({ field, label, icon, tone }) => (
          <Column key={field} accessible grow gap="none" style={styles.tally}>
            <Glyph icon={icon} tone={tone} />
            <AppText variant="heading" role="none">
              {formatCount(month[field])}
            </AppText>
            <AppText variant="caption" centred>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" centred>
        {formatMonthEnd(month.month, now)}
      </AppText>
    </>
  );
}

export function MonthCard({ guild, month }: { guild: Guild; month: Loadable<GuildMonth> }) {
  const sitters = guild.members.map(({ id, username }) => ({
    username,
    isOwner: id === guild.owner_id,
  }));
  return (
    <Card title="This month together">
      <RoundTable sitters={sitters}>
        <TableFigure figure={formatCount(guild.points_month)} unit="points" />
      </RoundTable>
      {month.data ? <Progress month={month.data} /> : <NotLoaded query={month} />}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  standing: { alignItems: 'center', marginBottom: space.xs },
  gap: { alignSelf: 'stretch' },
  tallies: { alignItems: 'stretch' },
  tally: {
    alignItems: 'center',
    paddingVertical: 12,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
