import type { Bounds, Cluster, DisplayStatus, Point } from '@tidyround/core';
import type { ComponentType, Ref } from 'react';
import type { Position } from './location';

export interface MapPin extends Point {
  id: string;
  /** Picks the pin's colour and glyph. */
  status: DisplayStatus;
  /** What a screen reader says. */
  label: string;
  /** Adds the "waiting to send" mark. */
  waiting?: boolean;
  /** Drawn larger, and never merged into a cluster. */
  highlighted?: boolean;
  /** A number or letter drawn in place of the glyph, which ties the pin to a card. */
  tag?: string;
}

export interface MapCluster extends Cluster {
  label: string;
}

export interface MapHandle {
  show(bounds: Bounds): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  pins: readonly MapPin[];
  /** Counted by the server, so the map never merges them further. */
  clusters?: readonly MapCluster[];
  /** The draggable pin of a new spot, inside a circle of `radiusM`. */
  placement?: { point: Point; radiusM: number; onMove(point: Point): void };
  /** The person's own position. The map never asks for it by itself. */
  position?: Position;
  /** Room taken by floating controls. The map keeps its logo and scale clear of them. */
  padding?: { top: number; bottom: number };
  /** Called when the map is first laid out and whenever it comes to rest. */
  onBoundsChange?(bounds: Bounds): void;
  onPress?(point: Point): void;
  /** One id, or several when pins lie too close for zooming to part them. */
  onPinsPress?(ids: string[]): void;
  onClusterPress?(cluster: MapCluster): void;
}

/** Fills its parent. */
export type MapComponent = ComponentType<MapProps>;
