import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoSize } from '@tidyround/core';
import { SetupProblem } from '../errors';
import type { Renditions } from './jpeg';

const SIZES: PhotoSize[] = ['full', 'thumb'];

const pathOf = (folder: string, key: string, size: PhotoSize) => join(folder, `${key}.${size}.jpg`);

export async function preparePhotoFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch {
    throw new SetupProblem(`PHOTO_DIR: ${folder} must be a folder that the server can write to.`);
  }
}

export async function writePhotoFiles(folder: string, key: string, renditions: Renditions) {
  await Promise.all(
    SIZES.map(size => writeFile(pathOf(folder, key, size), renditions[size], { flush: true })),
  );
}

/** Null when the file is gone. Fails when the whole folder is, since that may come back. */
export function readPhotoFile(folder: string, key: string, size: PhotoSize) {
  return readFile(pathOf(folder, key, size)).catch(async error => {
    if (error.code !== 'ENOENT') throw error;
    await access(folder);
    return null;
  });
}

export async function removePhotoFiles(folder: string, key: string) {
  // A missing file counts as removed, but not when the whole folder is missing: it may come back.
  await access(folder);
  await Promise.all(SIZES.map(size => rm(pathOf(folder, key, size), { force: true })));
}
