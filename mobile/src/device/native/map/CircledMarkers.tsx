import type { Point } from '@tidyround/core';
import { Circle } from 'react-native-maps';
import { PLACEMENT_LABEL, PlacementPin } from '../../../components/markers/PlacementPin';
import { POSITION_COLOR, PositionDot } from '../../../components/markers/PositionDot';
import { useTheme } from '../../../styles/theme';
import type { Position } from '../../location';
import type { MapProps } from '../../map';
import { ANCHORS, DrawnMarker, LAYERS } from './DrawnMarker';
import { toCoordinate, toPoint } from './geometry';

const FAINT_ALPHA = '22';

function Ring({ centre, radiusM, color }: { centre: Point; radiusM: number; color: string }) {
  return (
    <Circle
      center={toCoordinate(centre)}
      radius={radiusM}
      strokeColor={color}
      fillColor={`${color}${FAINT_ALPHA}`}
    />
  );
}

export function PlacementMarker({ point, radiusM, onMove }: NonNullable<MapProps['placement']>) {
  const { colors } = useTheme();
  return (
    <>
      <Ring centre={point} radiusM={radiusM} color={colors.link} />
      <DrawnMarker
        label={PLACEMENT_LABEL}
        coordinate={toCoordinate(point)}
        anchor={ANCHORS.tip}
        zIndex={LAYERS.placement}
        draggable
        onDragEnd={event => onMove(toPoint(event.nativeEvent.coordinate))}
      >
        <PlacementPin />
      </DrawnMarker>
    </>
  );
}

/** A marker swallows taps, so this one passes them on as a tap on the map. */
export function PositionMarker({
  lat,
  lng,
  accuracyM,
  onPress,
}: Position & Pick<MapProps, 'onPress'>) {
  const point = { lat, lng };
  return (
    <>
      <Ring centre={point} radiusM={accuracyM} color={POSITION_COLOR} />
      <DrawnMarker
        label="Your position"
        coordinate={toCoordinate(point)}
        anchor={ANCHORS.centre}
        zIndex={LAYERS.position}
        onPress={() => onPress?.(point)}
      >
        <PositionDot />
      </DrawnMarker>
    </>
  );
}
