const { existsSync } = require('node:fs');

// Loaded ahead of each command in dist/, where Node would only say that a module is missing.
if (!existsSync(process.argv[1])) {
  console.error('The server is not built yet. Run `npm run build` first.');
  process.exit(1);
}
