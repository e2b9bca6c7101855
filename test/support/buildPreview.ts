import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const ANOTHER_BUILD = 'Found another Vite build process';

/** Vite runs one build of a project at a time, so a run that overlaps another waits its turn. */
async function buildInto(folder: string, triesLeft = 60) {
  const build = ['vite', 'build', '--logLevel', 'error', '--outDir', folder];
  try {
    await promisify(execFile)('npx', build, { cwd: join(__dirname, '../../dev') });
  } catch (error) {
    if (!error.message.includes(ANOTHER_BUILD) || triesLeft === 0) throw error;
    await setTimeout(1000 + Math.random() * 2000);
    await buildInto(folder, triesLeft - 1);
  }
}

/** Builds the preview once for the whole run, and tells the workers where it is. */
export default async function buildPreview() {
  const folder = mkdtempSync(join(tmpdir(), 'tidyround-preview-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  await buildInto(folder);
  process.env.PREVIEW_BUILD = folder;
}
