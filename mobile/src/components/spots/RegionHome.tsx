import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Screen } from '../common/Screen';
import { RegionChip } from '../map/RegionChip';
import { HomeNotices } from './HomeNotices';
import { SpotBrowser } from './SpotBrowser';

/** Home in manual mode: the region's list, with no map and no position. */
export function RegionHome() {
  const navigation = useNavigation();
  return (
    <Screen
      scroll={false}
      footer={
        <Button label="New spot" icon={Plus} onPress={() => navigation.navigate('NewSpot')} />
      }
    >
      <Row spread style={styles.bar}>
        <AppText variant="title" maxFontSizeMultiplier={1} style={styles.title}>
          Spots
        </AppText>
        <RegionChip flat />
      </Row>
      <SpotBrowser scope="region" notices={<HomeNotices />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, paddingVertical: 6 },
  title: { flexShrink: 0 },
});
