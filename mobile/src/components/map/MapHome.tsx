import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/context';
import { useHomeMap } from '../../hooks/spots/useHomeMap';
import { useScreenInsets } from '../../hooks/common/useScreenInsets';
import { NO_POSITION } from '../../places/spotWords';
import { space, TARGET } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Column, Row } from '../common/Layout';
import { HomeNotices } from '../spots/HomeNotices';
import { MapButton } from './MapButton';
import { MapStatus } from './MapStatus';
import { NEW_SPOT_BUTTON_SIZE, NewSpotButton } from './NewSpotButton';
import { PreviewSheet } from './PreviewSheet';
import { RegionChip } from './RegionChip';

/** Home with maps on: the map runs to the screen's edges, and the controls float over it. */
export function MapHome() {
  const { Map } = useDevice();
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const home = useHomeMap();
  const { nearMe, preview } = home;
  const top = insets.top + space.s;
  // Large text stacks the buttons, and the map's logo has to stay in sight above them.
  const [buttonsHeight, setButtonsHeight] = useState(TARGET);

  return (
    <View style={styles.screen}>
      <Map {...home.props} padding={{ top: top + TARGET, bottom: space.l + buttonsHeight }} />
      <Column style={[styles.top, { top }]}>
        <Row style={styles.passThrough}>
          <RegionChip />
        </Row>
        <HomeNotices />
        {nearMe.failed ? (
          <Banner kind="warning" message={NO_POSITION} onDismiss={nearMe.dismiss} />
        ) : null}
        <MapStatus query={home.query} />
      </Column>
      <Row
        style={styles.bottom}
        onLayout={event => setButtonsHeight(event.nativeEvent.layout.height)}
      >
        <MapButton label="Near me" icon={LocateFixed} busy={nearMe.locating} onPress={nearMe.go} />
        <MapButton
          label="List"
          icon={List}
          onPress={() => navigation.navigate('SpotList', { scope: home.listScope })}
        />
      </Row>
      <NewSpotButton around={home.lookingAt} />
      <PreviewSheet spotIds={preview.spotIds} from={home.position} onClose={preview.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  passThrough: { pointerEvents: 'box-none' },
  top: { position: 'absolute', left: space.m, right: space.m, pointerEvents: 'box-none' },
  bottom: {
    position: 'absolute',
    left: space.m,
    right: NEW_SPOT_BUTTON_SIZE + space.l,
    bottom: space.l,
    flexWrap: 'wrap-reverse',
    pointerEvents: 'box-none',
  },
});
