import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Region } from '@tidyround/core';
import type { Feature, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export type RegionShape = Feature<MultiPolygon, Omit<Region, 'id'>> & Pick<Region, 'id'>;

// Written by tools/regions. This code runs from src/ or, bundled, from dist/: both sit beside data/.
const SHAPES_FILE = join(__dirname, '../data/regions.topo.json.gz');

export async function regionShapesChecksum(): Promise<string> {
  return createHash('sha256')
    .update(await readFile(SHAPES_FILE))
    .digest('hex');
}

export async function readRegionShapes(): Promise<RegionShape[]> {
  const text = gunzipSync(await readFile(SHAPES_FILE)).toString();
  const world: Topology<{ regions: GeometryCollection }> = JSON.parse(text);
  return feature(world, world.objects.regions).features as RegionShape[];
}
