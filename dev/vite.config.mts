import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { worklets } from './workletsPlugin.mjs';

// React Native libraries ship their browser builds as `.web` files.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(extension => platform + extension),
);

export default defineConfig(({ command }) => ({
  root: path.join(import.meta.dirname, 'preview'),
  cacheDir: path.join(import.meta.dirname, '../node_modules/.cache/preview'),
  logLevel: 'warn',
  plugins: [react(), worklets()],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [worklets()] } },
  build: { minify: false, reportCompressedSize: false, assetsInlineLimit: 0 },
}));
