import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

const FOLDER = join(__dirname, '../../.dev/screenshots');
const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const SETTLE_MS = 500;

/** Writes one picture of the screen on a small and a usual phone, in light and in dark. */
export async function saveScreenshots(page: Page, name: string, height?: number) {
  const original = page.viewportSize();
  const shots = [];
  for (const size of SIZES) {
    await page.setViewportSize({ ...size, height: height ?? size.height });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await setTimeout(SETTLE_MS);
      shots.push(await page.screenshot());
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(original);
  await mkdir(FOLDER, { recursive: true });
  const sheet = sharp(shots, { join: { across: shots.length, shim: 16, background: '#888' } });
  await sheet.toFile(join(FOLDER, `${name}.png`));
}
