import { type Cluster, displayStatus } from '@tidyround/core';
import type { MapCluster, MapPin } from '../device/map';
import type { ShownSpot } from '../offline/shown';
import { statusLook } from '../styles/statusLook';
import { countOf, formatCount } from '../text/counts';
import { formatAgo } from '../text/dates';
import type { Candidate } from './candidates';

export function pinOf(spot: ShownSpot, now: Date): MapPin {
  const { id, lat, lng } = spot;
  const status = displayStatus(spot, now);
  const waiting = spot.pending !== undefined;
  const facts = [
    `${statusLook[status].word} spot`,
    `updated ${formatAgo(spot.last_update_at, now)}`,
    ...(waiting ? [statusLook.waiting.word] : []),
  ];
  return { id, lat, lng, status, waiting, label: facts.join(', ') };
}

/** The candidates stand out under their letters, among the other spots in view. */
export function pinsAround(candidates: Candidate[], inView: ShownSpot[], now: Date): MapPin[] {
  const lettered = candidates.map(({ spot, tag }) => {
    const pin = pinOf(spot, now);
    return { ...pin, tag, highlighted: true, label: `${tag}: ${pin.label}` };
  });
  const others = inView.filter(spot => !lettered.some(pin => pin.id === spot.id));
  return [...others.map(spot => pinOf(spot, now)), ...lettered];
}

export function labelled(cluster: Cluster): MapCluster {
  const label = `${countOf(cluster.count, 'spot')}, ${formatCount(cluster.open_count)} with trash`;
  return { ...cluster, label };
}
