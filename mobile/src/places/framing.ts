import {
  type Bounds,
  boundsAround,
  boundsContain,
  boundsReaching,
  centreOf,
  DUPLICATE_RADIUS_M,
  longitudeSpan,
  type Point,
} from '@tidyround/core';

export const WORLD: Bounds = { west: -170, south: -55, east: 170, north: 70 };

const WALKING_VIEW_M = 500;
const ZOOM_STEP = 4;

const heightOf = ({ north, south }: Bounds) => north - south;

export function walkingView(centre: Point): Bounds {
  return boundsAround(centre, WALKING_VIEW_M);
}

/** Close enough to put a pin within a few metres, with its whole circle in sight. */
export function placingView(centre: Point): Bounds {
  return boundsAround(centre, 2 * DUPLICATE_RADIUS_M);
}

export function zoomedTowards(view: Bounds, centre: Point): Bounds {
  return boundsReaching(centre, {
    lat: heightOf(view) / ZOOM_STEP / 2,
    lng: longitudeSpan(view) / ZOOM_STEP / 2,
  });
}

/** In such a view a fingertip is wider than the circle that finds duplicates. */
export function isTooWideToPlace(view: Bounds, pin: Point): boolean {
  return heightOf(view) > ZOOM_STEP * heightOf(placingView(pin));
}

/** The same view, moved just enough to lift `point` out of its lower half. Null if it is not there. */
export function liftedAboveSheet(view: Bounds, point: Point): Bounds | null {
  const centre = centreOf(view);
  if (point.lat >= centre.lat) return null;
  // A little smaller, so that fitting it on the screen never zooms out.
  const reach = { lat: heightOf(view) * 0.49, lng: longitudeSpan(view) * 0.49 };
  return boundsReaching({ lat: point.lat - reach.lat / 8, lng: centre.lng }, reach);
}

/** The middle of a view that is close enough to mean one place. */
export function streetInView(view: Bounds): Point | undefined {
  const centre = centreOf(view);
  return heightOf(view) <= ZOOM_STEP * heightOf(walkingView(centre)) ? centre : undefined;
}

interface Fix {
  position: Point;
  previous: Point | undefined;
  view: Bounds;
  region: Bounds | undefined;
}

/**
 * Whether a new fix moves the map. The first does, unless the person chose a region elsewhere or
 * has zoomed in already. A later one does only when they have walked off the edge.
 */
export function shouldFollow({ position, previous, view, region }: Fix): boolean {
  if (previous) return boundsContain(view, previous) && !boundsContain(view, position);
  if (!region) return true;
  return boundsContain(region, position) && heightOf(view) > heightOf(region) / 2;
}
