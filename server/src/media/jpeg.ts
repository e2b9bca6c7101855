import { PHOTO, type PhotoSize } from '@tidyround/core';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { Refusal } from '../errors';

export type Renditions = Record<PhotoSize, Buffer>;

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMB_EDGE_PX = 480;

// No image is decoded twice, so sharp's cache would only hold memory. glibc would hold the freed
// pixels too, once for each thread, which is why `npm start` sets the two MALLOC_ variables.
sharp.cache(false);
sharp.concurrency(1);

/** An ordinary JPEG decodes strip by strip. A progressive one is held whole, so it goes alone. */
const DECODERS = 2;
const decoding = new Semaphore(DECODERS);

function refuseFile(): never {
  throw new Refusal(415, 'not_a_jpeg', 'The photo must be a complete JPEG file.');
}

function fitWithin(bytes: Buffer, edgePx: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, limitInputPixels: PHOTO.maxPixels })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

/** Decodes the whole upload and encodes it afresh: upright, in sRGB, with no metadata. */
export async function cleanJpeg(upload: Buffer): Promise<Renditions> {
  // Checked first, so that none of sharp's other decoders ever reads an upload.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    refuseFile();
  }
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseFile);
  if (header.width * header.height > PHOTO.maxPixels) {
    const megapixels = PHOTO.maxPixels / 1e6;
    throw new Refusal(413, 'too_large', `A photo can have at most ${megapixels} megapixels.`);
  }
  return decoding.runExclusive(
    async () => {
      const full = await fitWithin(upload, PHOTO.maxEdgePx).catch(refuseFile);
      return { full, thumb: await fitWithin(full, THUMB_EDGE_PX) };
    },
    header.isProgressive ? DECODERS : 1,
  );
}
