import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { checkBundle } from './bundle';
import { checkAutolinking, checkCodegen, nativeLibraries } from './nativeModules';
import { PLATFORMS, ROOT } from './run';

const folder = path.join(ROOT, 'dist/release-check');
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });

const libraries = nativeLibraries();
console.log(checkAutolinking(libraries));
console.log(checkCodegen(libraries, folder));
for (const platform of PLATFORMS) {
  console.log(checkBundle(platform, folder, process.argv.slice(2)));
}
