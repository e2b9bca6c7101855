import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { ClusterBubble } from '../../../mobile/src/components/markers/ClusterBubble';
import { SpotPin } from '../../../mobile/src/components/markers/SpotPin';
import type { MapPin, MapProps } from '../../../mobile/src/device/map';
import { MarkerButton, PIN_TIP } from './MarkerButton';
import { lngInSight, MAX_ZOOM, type View } from './view';

type Props = Pick<MapProps, 'pins' | 'onPinsPress'> & { view: View };

const standsAlone = (pin: MapPin) => pin.highlighted || pin.tag !== undefined;

function indexOf(pins: readonly MapPin[]) {
  return new Supercluster<MapPin>({ radius: 36, extent: 256, maxZoom: MAX_ZOOM }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** Pins that would overlap are merged, by the library that does so on the phone. */
export function Pins({ view, pins, onPinsPress }: Props) {
  const index = useMemo(() => indexOf(pins.filter(pin => !standsAlone(pin))), [pins]);

  const drawPin = (pin: MapPin) => (
    <MarkerButton
      key={pin.id}
      view={view}
      point={pin}
      anchor={PIN_TIP}
      layer={pin.highlighted ? 1 : 0}
      label={pin.label}
      onPress={() => onPinsPress?.([pin.id])}
    >
      <SpotPin {...pin} />
    </MarkerButton>
  );

  function drawGroup({ properties, geometry }: Supercluster.ClusterFeature<object>) {
    const { cluster_id: id, point_count: count } = properties;
    const [lng = 0, lat = 0] = geometry.coordinates;
    function open() {
      const zoom = index.getClusterExpansionZoom(id);
      if (zoom <= MAX_ZOOM) view.map.setView([lat, lngInSight(view, lng)], zoom);
      else onPinsPress?.(index.getLeaves(id, Infinity).map(leaf => leaf.properties.id));
    }
    return (
      <MarkerButton
        key={id}
        view={view}
        point={{ lat, lng }}
        label={`${count} spots`}
        onPress={open}
      >
        <ClusterBubble count={count} />
      </MarkerButton>
    );
  }

  const { west, south, east, north } = view.surroundings;
  return [
    ...index
      .getClusters([west, south, east, north], view.zoom)
      .map(({ properties, ...feature }) =>
        'cluster' in properties ? drawGroup({ ...feature, properties }) : drawPin(properties),
      ),
    ...pins.filter(standsAlone).map(drawPin),
  ];
}
