import { boundsContain, wrapLongitude, type Bounds, type Point } from '@tidyround/core';
import type { MultiPolygon, Position } from 'geojson';

/** An island counts when its box is this share of the largest one's, or when it holds a city. */
const SIZEABLE = 0.1;
const FAR_FLUNG_DEGREES = 5;
/** Web Mercator ends here. */
const LAST_LATITUDE = 85;

function enclosing(boxes: Bounds[]): Bounds {
  return boxes.reduce((a, b) => ({
    west: Math.min(a.west, b.west),
    south: Math.min(a.south, b.south),
    east: Math.max(a.east, b.east),
    north: Math.max(a.north, b.north),
  }));
}

function boxOf([outline = []]: Position[][]): Bounds {
  return enclosing(
    outline.map(([lng = 0, lat = 0]) => ({ west: lng, south: lat, east: lng, north: lat })),
  );
}

const sizeOf = (box: Bounds) => (box.east - box.west) * (box.north - box.south);

const gapBetween = (a: Bounds, b: Bounds) =>
  Math.max(a.west - b.east, b.west - a.east, a.south - b.north, b.south - a.north);

/** The same box, moved by whole turns of the globe to lie on the main one's side of 180°. */
function beside(main: Bounds, box: Bounds): Bounds {
  const turn = 360 * Math.round((main.west + main.east - box.west - box.east) / 720);
  return { ...box, west: box.west + turn, east: box.east + turn };
}

/** The view that a map opens on: Tokyo without its Pacific islands, Hawaii with its main ones. */
export function frameOf(shape: MultiPolygon, cities: Point[]): Bounds {
  const boxes = shape.coordinates.map(boxOf);
  const main = boxes.reduce((a, b) => (sizeOf(b) > sizeOf(a) ? b : a));
  const counts = (box: Bounds) =>
    sizeOf(box) >= SIZEABLE * sizeOf(main) || cities.some(city => boundsContain(box, city));
  const { west, south, east, north } = enclosing(
    boxes
      .filter(counts)
      .map(box => beside(main, box))
      .filter(box => gapBetween(main, box) < FAR_FLUNG_DEGREES),
  );
  return {
    west: wrapLongitude(west),
    south: Math.max(south, -LAST_LATITUDE),
    east: wrapLongitude(east),
    north: Math.min(north, LAST_LATITUDE),
  };
}
