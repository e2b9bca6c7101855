import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE = path.join(import.meta.dirname, '../node_modules/.cache/worklets');
const ANIMATED_LIBRARY =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|zoom-toolkit))\/.*\.[jt]sx?$/;
const APP_SOURCE = /\/mobile\/src\/.*\.tsx?$/;
const MAY_HOLD_WORKLETS = /worklet|reanimated|gesture-handler/i;

async function compile(source: string, filename: string) {
  const result = await transformAsync(source, {
    filename,
    cwd: import.meta.dirname,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
    presets: ['@babel/preset-typescript'],
    plugins: ['react-native-worklets/plugin'],
  });
  return result?.code ?? source;
}

/** Reanimated's Babel step, which Metro runs for the phone. It is slow, so results stay on disk. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [ANIMATED_LIBRARY, APP_SOURCE], code: MAY_HOLD_WORKLETS },
      async handler(source, id) {
        const hash = createHash('sha256').update(workletsPackage.version + id + source);
        const cached = path.join(CACHE, hash.digest('hex'));
        if (!existsSync(cached)) {
          const draft = path.join(CACHE, randomUUID());
          await mkdir(CACHE, { recursive: true });
          await writeFile(draft, await compile(source, id));
          await rename(draft, cached);
        }
        return { code: await readFile(cached, 'utf8'), map: null };
      },
    },
  };
}
