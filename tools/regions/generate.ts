import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { FeatureCollection } from 'geojson';
import { topology } from 'topojson-server';
import { citiesByRegion } from './cities';
import { listOf } from './list';
import { readRegions } from './regions';

/** Steps around the globe. Each is four metres at the equator. */
const QUANTISATION = 1e7;

function write(file: string, content: string | Buffer) {
  writeFileSync(path.resolve(__dirname, '../..', file), content);
  console.log(`${file}: ${Math.round(Buffer.byteLength(content) / 1000)} kB`);
}

const regions = readRegions();
const cities = citiesByRegion(regions);
const shapes: FeatureCollection = {
  type: 'FeatureCollection',
  features: regions.map(({ id, name, countryCode, shape }) => ({
    type: 'Feature',
    id,
    properties: { name, country_code: countryCode },
    geometry: shape,
  })),
};

write(
  'server/data/regions.topo.json.gz',
  gzipSync(JSON.stringify(topology({ regions: shapes }, QUANTISATION)), { level: 9 }),
);
write(
  'dev/preview/map/towns.json',
  JSON.stringify(
    [...cities.values()]
      .flat()
      .sort((a, b) => b.population - a.population)
      .map(({ name, lat, lng, population }) => [
        name,
        +lat.toFixed(3),
        +lng.toFixed(3),
        population,
      ]),
  ),
);
write('core/src/regions/list.json', `${JSON.stringify(listOf(cities), null, 1)}\n`);
