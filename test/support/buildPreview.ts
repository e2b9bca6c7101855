import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the preview once for the whole run, and tells the workers where it is. */
export default function buildPreview() {
  const folder = mkdtempSync(join(tmpdir(), 'tidyround-preview-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  execFileSync('npx', ['vite', 'build', '--logLevel', 'error', '--outDir', folder], {
    cwd: join(__dirname, '../../dev'),
    stdio: 'inherit',
  });
  process.env.PREVIEW_BUILD = folder;
}
