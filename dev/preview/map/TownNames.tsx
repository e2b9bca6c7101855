import { boundsContain } from '@tidyround/core';
import { useMemo } from 'react';
import { TOWN } from '../../demo/town';
import { Marker } from './Marker';
import { STREET_NAMES_FROM_ZOOM } from './TownPlan';
import townsJson from './towns.json?raw';
import type { View } from './view';

type Town = [name: string, lat: number, lng: number];

const LARGEST_FIRST: Town[] = JSON.parse(townsJson);
const DEMO_TOWN: Town = [TOWN.name, TOWN.centre.lat, TOWN.centre.lng];
const ROOM_PER_NAME = { x: 110, y: 44 };

function namesThatFit({ map, bounds, zoom }: View) {
  const towns = zoom < STREET_NAMES_FROM_ZOOM ? [...LARGEST_FIRST, DEMO_TOWN] : LARGEST_FIRST;
  const shown: { name: string; lat: number; lng: number; x: number; y: number }[] = [];
  for (const [name, lat, lng] of towns) {
    if (!boundsContain(bounds, { lat, lng })) continue;
    const { x, y } = map.project([lat, lng], zoom);
    const crowded = shown.some(
      other => Math.abs(other.x - x) < ROOM_PER_NAME.x && Math.abs(other.y - y) < ROOM_PER_NAME.y,
    );
    if (!crowded) shown.push({ name, lat, lng, x, y });
  }
  return shown;
}

export function TownNames({ view }: { view: View }) {
  return useMemo(() => namesThatFit(view), [view]).map(town => (
    <Marker key={`${town.lat},${town.lng}`} view={view} point={town} layer={-2}>
      <span className="town-name" data-name={town.name} aria-hidden />
    </Marker>
  ));
}
