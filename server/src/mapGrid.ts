import type { Bounds, Point } from '@tidyround/core';

/** Level 0 cuts the world into squares of 30°, and each further level cuts a square into nine. */
export const LEVELS = Array.from({ length: 10 }, (_, level) => level);
export const FINEST_LEVEL = LEVELS.length - 1;
export const cellDegrees = (level: number) => 30 / 3 ** level;

/** As many clusters as fit a phone's screen without covering each other. */
const MAX_CELLS_IN_VIEW = 128;

export interface Cell {
  level: number;
  y: number;
  x: number;
}

/** Rows and columns of cells, ends included. Across the 180th meridian there are two spans. */
export interface CellWindow {
  level: number;
  rows: Span;
  columns: Span[];
}
type Span = [first: number, last: number];

function cellAt(level: number, { lat, lng }: Point): Cell {
  const degrees = cellDegrees(level);
  return { level, y: Math.floor((lat + 90) / degrees), x: Math.floor((lng + 180) / degrees) };
}

/** The cell that holds a point, at every level. */
export function cellsAt(point: Point): Cell[] {
  return LEVELS.map(level => cellAt(level, point));
}

/** The box itself, or its two halves when it crosses the 180th meridian. */
export function splitAtDateLine(bounds: Bounds): Bounds[] {
  return bounds.west <= bounds.east
    ? [bounds]
    : [
        { ...bounds, west: -180 },
        { ...bounds, east: 180 },
      ];
}

function windowAt(level: number, bounds: Bounds): CellWindow {
  const rowOf = (lat: number) => cellAt(level, { lat, lng: 0 }).y;
  const columnOf = (lng: number) => cellAt(level, { lat: 0, lng }).x;
  const columns: Span[] = [];
  for (const { west, east } of splitAtDateLine(bounds)) {
    // The ends of a box around nearly the whole world can share a cell, which must count once.
    const firstFree = (columns.at(-1)?.[1] ?? -1) + 1;
    columns.push([Math.max(columnOf(west), firstFree), columnOf(east)]);
  }
  return { level, rows: [rowOf(bounds.south), rowOf(bounds.north)], columns };
}

function cellCount({ rows, columns }: CellWindow): number {
  const length = ([first, last]: Span) => last - first + 1;
  return length(rows) * columns.reduce((sum, span) => sum + length(span), 0);
}

/** The finest cells that cover a view without crowding it. */
export function windowOver(bounds: Bounds): CellWindow {
  return LEVELS.map(level => windowAt(level, bounds)).reduce((chosen, finer) =>
    cellCount(finer) <= MAX_CELLS_IN_VIEW ? finer : chosen,
  );
}
