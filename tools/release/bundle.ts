import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { installed, reactNative, ROOT, run, type Platform } from './run';

const MAX_BYTES = 4_500_000;
const APP_CODE = /^(core\/src\/|mobile\/src\/|mobile\/(index\.js|app\.json)$)/;
const PREVIEW_LIBRARY = /node_modules\/(react-native-web|react-dom|leaflet|@vladmandic)\//;
const HERMESC = installed(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function sourcesOf(sourceMap: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  // Metro's own prelude has a name and no path.
  return sources.filter(path.isAbsolute).map(source => path.relative(ROOT, source));
}

function belongsInRelease(source: string): boolean {
  return source.includes('node_modules/') ? !PREVIEW_LIBRARY.test(source) : APP_CODE.test(source);
}

export function checkBundle(platform: Platform, folder: string, metroOptions: string[]): string {
  const bundle = path.join(folder, `${platform}.js`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    ...metroOptions,
  );
  run(HERMESC, '-emit-binary', '-O', '-w', `-out=${bundle}.hbc`, bundle);

  const sources = sourcesOf(`${bundle}.map`);
  const strays = sources.filter(source => !belongsInRelease(source));
  assert(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}`);
  assert(
    sources.includes('mobile/src/device/native/services.ts'),
    `The ${platform} bundle lacks the real device services`,
  );

  const { size } = statSync(bundle);
  const summary = `${platform} bundle: ${megabytes(size)} of ${megabytes(MAX_BYTES)} allowed`;
  assert(size < MAX_BYTES, summary);
  return `${summary}, ${megabytes(statSync(`${bundle}.hbc`).size)} as Hermes bytecode`;
}
