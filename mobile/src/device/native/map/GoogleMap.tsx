import { StyleSheet } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import { PROVIDER_GOOGLE, type MapPressEvent, type PoiClickEvent } from 'react-native-maps';
import { useTheme } from '../../../styles/theme';
import type { MapProps } from '../../map';
import { toPoint } from './geometry';
import { boundsThatPart, renderPinGroup, type GroupedPin, type PinGroup } from './pinGroups';
import { useCamera } from './useCamera';
import { useMarkers } from './useMarkers';

/** In the clustering library's units, which come to between one and two points. */
const OVERLAP_RADIUS = 30;

export function GoogleMap(props: MapProps) {
  const { padding, onPress, onPinsPress } = props;
  const scheme = useTheme().dark ? 'dark' : 'light';
  const { show, cameraProps } = useCamera(props);
  const markers = useMarkers(props);

  function pressGround({ nativeEvent }: MapPressEvent | PoiClickEvent) {
    onPress?.(toPoint(nativeEvent.coordinate));
  }

  function pressGroup(group: unknown, members: unknown) {
    const grouped = (members as GroupedPin[]).map(member => member.properties.pin);
    const bounds = boundsThatPart(group as PinGroup, grouped);
    if (bounds) show(bounds);
    else onPinsPress?.(grouped.map(pin => pin.id));
  }

  return (
    <ClusteredMap
      {...cameraProps}
      // Android takes a colour scheme only when the map is made.
      key={scheme}
      userInterfaceStyle={scheme}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...padding }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onPress={pressGround}
      // A tap on the name of a park or a shop is a tap on the ground too.
      onPoiClick={pressGround}
      radius={OVERLAP_RADIUS}
      animationEnabled={false}
      // The library's spiral of overlapping pins drops some of them.
      spiralEnabled={false}
      preserveClusterPressBehavior
      renderCluster={renderPinGroup}
      onClusterPress={pressGroup}
    >
      {markers}
    </ClusteredMap>
  );
}
