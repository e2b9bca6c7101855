import { useLayoutEffect, useMemo, useRef } from 'react';
import type { MapProps } from '../../map';
import { PlacementMarker, PositionMarker } from './CircledMarkers';
import { toCoordinate } from './geometry';
import { ClusterMarker, PinMarker } from './SpotMarkers';

/** The clustering library indexes the map's children again whenever they are a new array. */
export function useMarkers(props: MapProps) {
  const { pins, clusters, position, placement } = props;
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  const pinMarkers = useMemo(
    () =>
      pins.map(pin => (
        <PinMarker
          key={pin.id}
          pin={pin}
          coordinate={toCoordinate(pin)}
          cluster={pin.highlighted ? false : undefined}
          onPress={() => latest.current.onPinsPress?.([pin.id])}
        />
      )),
    [pins],
  );

  return useMemo(
    () => [
      pinMarkers,
      clusters?.map(cluster => (
        <ClusterMarker
          key={`${cluster.lat},${cluster.lng}`}
          centre={cluster}
          count={cluster.count}
          label={cluster.label}
          onPress={() => latest.current.onClusterPress?.(cluster)}
        />
      )),
      position && (
        <PositionMarker
          key="position"
          {...position}
          onPress={point => latest.current.onPress?.(point)}
        />
      ),
      placement && <PlacementMarker key="placement" {...placement} />,
    ],
    [pinMarkers, clusters, position, placement],
  );
}
