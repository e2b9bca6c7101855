import { StyleSheet } from 'react-native';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Screen } from '../common/Screen';
import { RegionChip } from '../map/RegionChip';
import { HomeNotices } from './HomeNotices';
import { NewSpotButton } from './NewSpotButton';
import { SpotBrowser } from './SpotBrowser';

/** Home in manual mode: the region's list, with no map and no position. */
export function RegionHome() {
  return (
    <Screen scroll={false}>
      <Row spread gap="m" style={styles.bar}>
        <AppText variant="title" style={styles.title}>
          Spots
        </AppText>
        <RegionChip flat />
      </Row>
      <SpotBrowser scope="region" notices={<HomeNotices />} />
      <NewSpotButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, paddingVertical: 6 },
  title: { flexShrink: 0 },
});
