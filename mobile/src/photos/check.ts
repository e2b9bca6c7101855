import { PHOTO } from '@tidyround/core';
import type { DeviceServices } from '../device/services';
import type { PhotoProblem } from './problems';

type Checkers = Pick<DeviceServices, 'resizer' | 'faces' | 'files'>;

/** A photo that passed is a temporary file, which the caller keeps or discards. */
export type Verdict = { uri: string } | { problem: PhotoProblem };

const JPEG_QUALITIES = [80, 65, 50, 35];

/** A temporary file that cannot be removed is left for the system to clear. */
export function discardTemporary({ files }: Pick<Checkers, 'files'>, uri: string): Promise<void> {
  return files.discard(uri).catch(() => undefined);
}

async function shrink(device: Checkers, pickedUri: string): Promise<Verdict> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await device.resizer.toJpeg(pickedUri, { maxEdgePx: PHOTO.maxEdgePx, quality });
    if (jpeg.bytes <= PHOTO.maxBytes) return { uri: jpeg.uri };
    await discardTemporary(device, jpeg.uri);
  }
  return { problem: 'too_large' };
}

/**
 * Resizes first, so that the face check sees the upright image that would be sent. Removes every
 * temporary file but the one that passes, the picker's included.
 */
export async function checkPhoto(device: Checkers, pickedUri: string): Promise<Verdict> {
  const shrunk = await shrink(device, pickedUri).catch((): Verdict => ({ problem: 'unreadable' }));
  await discardTemporary(device, pickedUri);
  if ('problem' in shrunk) return shrunk;

  const faces = await device.faces.countFaces(shrunk.uri).catch(() => null);
  if (faces === 0) return shrunk;
  await discardTemporary(device, shrunk.uri);
  return { problem: faces === null ? 'unchecked' : 'face' };
}
