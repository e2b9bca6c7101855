import type { CSSProperties } from 'react';
import { ClusterBubble } from '../../../mobile/src/components/markers/ClusterBubble';
import { PLACEMENT_LABEL, PlacementPin } from '../../../mobile/src/components/markers/PlacementPin';
import { POSITION_COLOR, PositionDot } from '../../../mobile/src/components/markers/PositionDot';
import type { MapProps } from '../../../mobile/src/device/map';
import { useTheme } from '../../../mobile/src/styles/theme';
import { Circle } from './Circle';
import { Marker } from './Marker';
import { MarkerButton, PIN_TIP } from './MarkerButton';
import { Pins } from './Pins';
import { RegionShapes } from './RegionShapes';
import { TownNames } from './TownNames';
import { TownPlan } from './TownPlan';
import { useLeaflet } from './useLeaflet';
import type { View } from './view';
import 'leaflet/dist/leaflet.css';
import './map.css';

function Layers({
  view,
  pins,
  clusters,
  placement,
  position,
  onPinsPress,
  onClusterPress,
}: MapProps & { view: View }) {
  const { colors } = useTheme();
  return (
    <>
      <RegionShapes view={view} />
      <TownPlan view={view} />
      <TownNames view={view} />
      {position && (
        <>
          <Circle
            view={view}
            point={position}
            radiusM={position.accuracyM}
            color={POSITION_COLOR}
          />
          <Marker view={view} point={position} layer={-1}>
            <PositionDot />
          </Marker>
        </>
      )}
      {clusters?.map(cluster => (
        <MarkerButton
          key={`${cluster.lat},${cluster.lng}`}
          view={view}
          point={cluster}
          label={cluster.label}
          onPress={() => onClusterPress?.(cluster)}
        >
          <ClusterBubble count={cluster.count} />
        </MarkerButton>
      ))}
      <Pins view={view} pins={pins} onPinsPress={onPinsPress} />
      {placement && (
        <>
          <Circle view={view} {...placement} color={colors.link} />
          <MarkerButton
            view={view}
            point={placement.point}
            anchor={PIN_TIP}
            layer={2}
            label={PLACEMENT_LABEL}
            onDragEnd={placement.onMove}
          >
            <PlacementPin />
          </MarkerButton>
        </>
      )}
    </>
  );
}

export function LeafletMap(props: MapProps) {
  const { dark } = useTheme();
  const { container, view } = useLeaflet(props);
  const padding = { '--bottom-padding': `${props.padding?.bottom ?? 0}px` } as CSSProperties;
  return (
    <>
      <div
        ref={container}
        className="map"
        role="region"
        aria-label="Map"
        data-dark={dark}
        style={padding}
      />
      {view && <Layers {...props} view={view} />}
    </>
  );
}
