import { useNavigation } from '@react-navigation/native';
import type { Stats } from '@tidyround/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useChosenRegion } from '../../hooks/useChosenRegion';
import { useStats } from '../../hooks/useStats';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { Screen, type ScreenFrameProps } from '../common/Screen';
import { ShareBar } from '../common/ShareBar';
import { ValueRow } from '../common/ValueRow';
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
        <ValueRow label="Open" value={stats.open_spots} tone="trash" />
        <ValueRow label="Cleared" value={stats.cleared_spots} tone="cleared" />
        <ValueRow label="Average days to clear" value={formatDays(stats.average_days_to_clear)} />
        <ValueRow label="Updates this month" value={stats.updates_this_month} />
      </Card>
      <Card title="Reports by month">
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
          <Card divided>
            <LinkRow
              label={region.name}
              detail={region.country_name}
              aria-label={`Change region from ${region.name}`}
              icon={MapPin}
              onPress={pickRegion}
            />
          </Card>
          <QueryState query={query}>{stats => <Figures stats={stats} />}</QueryState>
        </>
      ) : (
        <Notice
          icon={MapPin}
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
