const { buildSync } = require('esbuild');
const { dependencies } = require('./package.json');

// core is TypeScript source, so it is bundled in. Every other dependency loads from node_modules.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: [
    'src/main.ts',
    'src/commands/migrate.ts',
    'src/commands/moderator.ts',
    'src/commands/deleteAccount.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies).filter(name => name !== '@tidyround/core'),
  logLevel: 'warning',
});
