import type { Point } from '@tidyround/core';
import type { LatLng } from 'react-native-maps';
import { ClusterBubble } from '../../../components/markers/ClusterBubble';
import { SpotPin } from '../../../components/markers/SpotPin';
import type { MapPin } from '../../map';
import { ANCHORS, DrawnMarker, LAYERS } from './DrawnMarker';
import { toCoordinate } from './geometry';

interface PinMarkerProps {
  pin: MapPin;
  onPress(): void;
  /** The clustering library merges the map's children that have this. */
  coordinate: LatLng;
  /** Keeps the pin apart. With `true` the library would take the pin itself for a cluster. */
  cluster?: false;
}

export function PinMarker({ pin, coordinate, onPress }: PinMarkerProps) {
  return (
    <DrawnMarker
      key={[pin.status, pin.waiting, pin.highlighted, pin.tag].join()}
      label={pin.label}
      coordinate={coordinate}
      anchor={ANCHORS.tip}
      zIndex={pin.highlighted ? LAYERS.highlighted : LAYERS.spots}
      onPress={onPress}
    >
      <SpotPin {...pin} />
    </DrawnMarker>
  );
}

interface ClusterMarkerProps {
  centre: Point;
  count: number;
  label: string;
  onPress(): void;
}

export function ClusterMarker({ centre, count, label, onPress }: ClusterMarkerProps) {
  return (
    <DrawnMarker
      key={count}
      label={label}
      coordinate={toCoordinate(centre)}
      anchor={ANCHORS.centre}
      zIndex={LAYERS.spots}
      onPress={onPress}
    >
      <ClusterBubble count={count} />
    </DrawnMarker>
  );
}
