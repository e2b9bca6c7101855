import { readdir } from 'node:fs/promises';
import { PHOTO } from '@tidyround/core';
import sharp from 'sharp';
import { bodyOf, plainImage, smallJpeg, tally, times, useServer } from './support';

const server = useServer();
let ann;
beforeAll(async () => {
  ann = await server.signUp('ann');
});

async function asServed(upload: Buffer, query = '') {
  const { photo_key } = bodyOf(await ann.upload(upload), 201);
  const { bytes, headers } = await ann.send('GET', `/photos/${photo_key}${query}`);
  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  return sharp(bytes);
}

const noisyJpeg = () =>
  sharp({
    create: { width: 200, height: 200, channels: 3, noise: { type: 'gaussian', sigma: 40 } },
  })
    .jpeg()
    .toBuffer();

async function paddedTo(length: number) {
  return Buffer.concat([await smallJpeg()], length);
}

test('a sideways portrait comes back upright, within 1600 px and without metadata', async () => {
  // Orientation 6 turns the stored image's left edge to the top.
  const sideways = await plainImage(1000, 1500)
    .extend({ left: 1000, background: 'red' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  const served = await asServed(sideways);
  const { width, height, exif, xmp, icc, orientation } = await served.metadata();
  expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 1200, height: 1600 });
  const [red] = await served.extract({ left: 1190, top: 10, width: 1, height: 1 }).raw().toBuffer();
  expect(red).toBeGreaterThan(240);

  const thumbnail = await asServed(sideways, '?size=thumb');
  expect(await thumbnail.metadata()).toMatchObject({ width: 360, height: 480 });
});

test.each([
  ['progressive', () => plainImage().jpeg({ progressive: true }).toBuffer()],
  ['CMYK', () => plainImage().toColourspace('cmyk').jpeg().toBuffer()],
  ['greyscale', () => plainImage().toColourspace('b-w').jpeg().toBuffer()],
  ['2 MiB', () => paddedTo(PHOTO.maxBytes)],
])('a %s JPEG comes back in sRGB at its own size', async (_kind, make) => {
  const served = await asServed(await make());
  expect(await served.metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 64 });
});

test.each([
  ['a PNG', 415, () => plainImage().png().toBuffer()],
  ['a HEIF file', 415, () => plainImage().heif({ compression: 'av1', effort: 0 }).toBuffer()],
  [
    'an SVG',
    415,
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['an empty file', 415, () => Buffer.alloc(0)],
  ['half a JPEG', 415, () => noisyJpeg().then(whole => whole.subarray(0, whole.length / 2))],
  ["a JPEG's first bytes", 415, () => smallJpeg().then(whole => whole.subarray(0, 8))],
  ['one byte over 2 MiB', 413, () => paddedTo(PHOTO.maxBytes + 1)],
  ['over 25 megapixels', 413, () => plainImage(5001, 5000).jpeg().toBuffer()],
])('%s named photo.jpg gets %i and leaves no file', async (_kind, status, make) => {
  const before = await readdir(server.photoDir);
  expect((await ann.upload(await make())).status).toBe(status);
  expect(await readdir(server.photoDir)).toEqual(before);
});

test('a person uploads 60 photos a minute', async () => {
  const bea = await server.signUp('bea');
  const photo = await smallJpeg();
  expect(tally(await times(62, () => bea.upload(photo)))).toEqual({
    201: 60,
    too_many_requests: 2,
  });
  expect((await ann.upload()).status).toBe(201);
});
