import type { MapPin } from '../../device/map';
import { TARGET } from '../../styles/metrics';

// Every marker is a square. A pin points at the middle of its bottom edge; the others are centred.

export const PLACEMENT_SIZE = 64;
export const POSITION_SIZE = 24;

export function pinSize({ highlighted }: Pick<MapPin, 'highlighted'>): number {
  return highlighted ? 60 : TARGET;
}

export function clusterSize(count: number): number {
  return TARGET + 4 * Math.min(3, Math.floor(Math.log10(count)));
}
