import { useNavigation } from '@react-navigation/native';
import type { Stats } from '@tidyround/core';
import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet, View } from 'react-native';
import { useChosenRegion } from '../../hooks/location/useChosenRegion';
import { useStats } from '../../hooks/community/useStats';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { Screen, type ScreenFrameProps } from '../common/Screen';
import { ShareBar } from '../common/ShareBar';
import { ValueRow } from '../common/ValueRow';
import { RegionChip } from '../map/RegionChip';
import { MonthlyChart } from './MonthlyChart';

function formatDays(days: number | null): string {
  if (days === null) return 'None yet';
  return days < 0.1 ? 'Under 0.1' : days.toFixed(1);
}

function Figures({ stats }: { stats: Stats }) {
  return (
    <>
      <Card divided>
        <View style={styles.total}>
          <ValueRow label="Total spots" value={stats.total_spots} />
          <ShareBar
            part={stats.open_spots}
            whole={stats.total_spots}
            tone="trash"
            restTone="cleared"
            height={10}
          />
        </View>
        <ValueRow label="Open (has trash)" value={stats.open_spots} tone="trash" />
        <ValueRow label="Cleared" value={stats.cleared_spots} tone="cleared" />
        <ValueRow label="Average days to clear" value={formatDays(stats.average_days_to_clear)} />
        <ValueRow label="Updates this month" value={stats.updates_this_month} />
      </Card>
      <Card title="Reports by month">
        <AppText variant="secondary">New spots and revisits</AppText>
        <MonthlyChart months={stats.months} />
      </Card>
    </>
  );
}

export function StatsPage(frame: Omit<ScreenFrameProps, 'children'>) {
  const navigation = useNavigation();
  const region = useChosenRegion();
  const query = useStats(region?.id);
  const pickRegion = () => navigation.navigate('RegionPicker');
  return (
    <Screen {...frame} onRefresh={query.refetch}>
      {region ? (
        <>
          <Row>
            <RegionChip flat />
          </Row>
          <QueryState query={query}>{stats => <Figures stats={stats} />}</QueryState>
        </>
      ) : (
        <Notice
          icon={Globe}
          message="Choose a region to see its statistics."
          action={{ label: 'Choose region', onPress: pickRegion }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { paddingBottom: 14 },
});
