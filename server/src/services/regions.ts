import type { Point, Region } from '@tidyround/core';
import type { Pool } from 'pg';
import { inTransaction, type Queryable } from '../db/pool';
import { lockLoadedChecksum, regionAt, replaceRegions } from '../db/regions';
import { Refusal } from '../errors';
import { readRegionShapes, regionShapesChecksum } from '../regionShapes';

/** Does nothing when the database already holds this release's regions. */
export async function loadRegions(db: Pool): Promise<void> {
  const checksum = await regionShapesChecksum();
  await inTransaction(db, async tx => {
    if ((await lockLoadedChecksum(tx)) !== checksum) {
      await replaceRegions(tx, await readRegionShapes(), checksum);
    }
  });
}

export async function requireRegionAt(db: Queryable, point: Point): Promise<Region> {
  const region = await regionAt(db, point);
  if (!region) {
    throw new Refusal(
      422,
      'outside_regions',
      'This point is out at sea, outside every region. Check the location.',
    );
  }
  return region;
}
