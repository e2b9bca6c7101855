import type { FileService } from '../device/files';
import type { DataServices } from '../store/types';

export const PHOTO_CACHE_BYTES = 50 * 1024 * 1024;

/** Housekeeping that fails is simply done next time. */
const nextTime = () => [];

/** Removes downloads until the rest fit in `maxBytes`: full-size ones first, then the oldest. */
export async function trimPhotoCache(files: FileService, maxBytes: number): Promise<void> {
  const isFull = ({ name }: { name: string }) => Number(name.endsWith('.full.jpg'));
  const cached = await files.list('cache').catch(nextTime);
  cached.sort(
    (one, other) =>
      isFull(one) - isFull(other) || other.modifiedAt.getTime() - one.modifiedAt.getTime(),
  );
  let total = 0;
  for (const { name, bytes } of cached) {
    total += bytes;
    if (total >= maxBytes) await files.remove('cache', name).catch(nextTime);
  }
}

/**
 * Removes the photos that no report or form draft holds. It searches the records' raw text, so it
 * also spares those of another account, and of a record that this release cannot read. A file
 * younger than `minAgeMs` may belong to a form that has not stored it yet.
 */
export async function sweepOutboxFolder(
  { files, storage, clock }: DataServices,
  minAgeMs: number,
): Promise<void> {
  async function sweep() {
    const bornBy = minAgeMs > 0 ? clock.now().getTime() - minAgeMs : Infinity;
    const old = (await files.list('outbox')).filter(file => file.modifiedAt.getTime() <= bornBy);
    if (old.length === 0) return;
    const keys = (await storage.keys()).filter(key => !key.includes('/cache/'));
    const records = (await Promise.all(keys.map(key => storage.get(key)))).join();
    for (const { name } of old) if (!records.includes(name)) await files.remove('outbox', name);
  }
  await sweep().catch(nextTime);
}
