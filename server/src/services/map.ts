import { type Bounds, MAX_MAP_ITEMS } from '@tidyround/core';
import type { Context } from '../context';
import { readCells, readPins } from '../db/map';
import { FINEST_LEVEL, windowOver } from '../mapGrid';

/**
 * A `MapReply` as JSON text: each spot by itself where they fit, and otherwise a cluster for each
 * grid cell. A cell on the view's edge counts all its spots, so its number holds still in a pan.
 */
export async function readMap({ db }: Context, bounds: Bounds): Promise<string> {
  const window = windowOver(bounds);
  if (window.level === FINEST_LEVEL) {
    return (await readPins(db, bounds)) ?? (await readCells(db, bounds, window)).json;
  }
  const cells = await readCells(db, bounds, window);
  const canOpenClusters = cells.has_clusters && cells.spot_count <= MAX_MAP_ITEMS;
  return (canOpenClusters && (await readPins(db, bounds))) || cells.json;
}
