import { randomBytes } from 'node:crypto';
import { HOUR_MS, type PhotoSize } from '@tidyround/core';
import type { Context } from '../context';
import { violates } from '../db/failures';
import {
  attachPhoto,
  canSeePhoto,
  dueRemovals,
  finishRemoval,
  insertPhoto,
  type PhotoClaim,
  queueRemoval,
} from '../db/photos';
import type { Queryable } from '../db/pool';
import type { Member } from '../db/signIns';
import { Refusal, SignInRequired } from '../errors';
import { cleanJpeg } from '../media/jpeg';
import { readPhotoFile, removePhotoFiles, writePhotoFiles } from '../media/photoFiles';

const noSuchPhoto = () => new Refusal(404, 'not_found', 'This photo is no longer available.');

function storageFailure({ logger }: Context, error: Error): Refusal {
  logger.error({ err: error }, 'PHOTO_DIR cannot be used');
  return new Refusal(503, 'storage_unavailable', 'Photos are unavailable. Try again later.');
}

/** Returns the new photo's key. */
export async function storePhoto(context: Context, ownerId: string, upload: Buffer) {
  const { db, clock, settings } = context;
  const renditions = await cleanJpeg(upload);
  const key = randomBytes(16).toString('hex');
  // Queued before they exist, so that a crash half-way leaves no file behind for good.
  await queueRemoval(db, key, new Date(clock.now().getTime() + HOUR_MS));
  await writePhotoFiles(settings.photoDir, key, renditions).catch(error => {
    throw storageFailure(context, error);
  });
  await insertPhoto(db, key, ownerId, clock.now()).catch(error => {
    throw violates(error, 'photos_owner_id_fkey') ? new SignInRequired() : error;
  });
  return key;
}

export async function readPhoto(context: Context, viewer: Member, key: string, size: PhotoSize) {
  if (!(await canSeePhoto(context.db, key, viewer))) {
    throw noSuchPhoto();
  }
  const bytes = await readPhotoFile(context.settings.photoDir, key, size).catch(error => {
    throw storageFailure(context, error);
  });
  if (!bytes) throw noSuchPhoto();
  return bytes;
}

export async function claimPhoto(tx: Queryable, claim: PhotoClaim): Promise<void> {
  if (!(await attachPhoto(tx, claim))) {
    throw new Refusal(422, 'unknown_photo', 'The photo is not on the server. Upload it again.');
  }
}

/** Never fails: what cannot be removed now stays queued for the janitor. */
export async function removeDiscardedPhotos({ db, clock, settings, logger }: Context) {
  const postpone = (err: Error) => logger.error({ err }, 'Photo files could not be removed yet');
  const keys = await dueRemovals(db, clock.now()).catch(postpone);
  for (const key of keys ?? []) {
    await removePhotoFiles(settings.photoDir, key)
      .then(() => finishRemoval(db, key))
      .catch(postpone);
  }
}
