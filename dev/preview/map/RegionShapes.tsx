import { centreOf, type Bounds } from '@tidyround/core';
import L from 'leaflet';
import { useEffect, useState } from 'react';
import { lngInSight, toLeaflet, type View } from './view';

function splitAtMeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

async function seaAndLand(view: View, box: Bounds, signal: AbortSignal): Promise<L.Layer[]> {
  const { west, south, east, north } = box;
  const reply = await fetch(`/preview/shapes?bbox=${[west, south, east, north]}`, { signal });
  const shift = lngInSight(view, centreOf(box).lng) - centreOf(box).lng;
  const flat = { pane: 'ground', interactive: false };
  return [
    L.rectangle(toLeaflet({ ...box, west: west + shift, east: east + shift }), {
      ...flat,
      className: 'sea',
    }),
    L.geoJSON(await reply.json(), {
      ...flat,
      style: { className: 'land' },
      coordsToLatLng: ([lng, lat]) => L.latLng(lat, lng + shift),
    }),
  ];
}

/** Draws the regions that the server itself uses, so what looks like sea is sea to it too. */
export function RegionShapes({ view }: { view: View }) {
  const [shapes] = useState(() => L.layerGroup());
  useEffect(() => {
    const call = new AbortController();
    const parts = splitAtMeridian(view.surroundings).map(box => seaAndLand(view, box, call.signal));
    const keepLastShapes = () => {};
    Promise.all(parts).then(layers => {
      if (call.signal.aborted) return;
      shapes.clearLayers().addTo(view.map);
      layers.flat().forEach(layer => shapes.addLayer(layer));
    }, keepLastShapes);
    return () => call.abort();
  }, [shapes, view]);
  return null;
}
