import sharp from 'sharp';
import { seededRandom, type Random } from './random';

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

const sky = (random: Random) =>
  box(0, 0, 800, 600, random.oneOf(['#CFE6F2', '#DCE5EA', '#F3E7D3']));

const trees = (random: Random, y: number) =>
  repeat(14, index =>
    disc(
      index * 62,
      y - random.between(0, 70),
      random.between(55, 90),
      random.oneOf(['#4F7F52', '#5E9160', '#3F6D48']),
    ),
  );

const grass = (random: Random, y: number) =>
  box(0, y, 800, 600 - y, '#8DB76B') +
  repeat(60, () =>
    shape(
      `M${random.between(0, 800)} ${random.between(y + 20, 600)}l-5-14 8 9 3-15 3 15 8-9-5 14z`,
      '#76A257',
    ),
  );

const paving = (y: number) =>
  box(0, y, 800, 600 - y, '#A9A8A2') +
  repeat(32, index => {
    const row = Math.floor(index / 8);
    return box((index % 8) * 124 - (row % 2) * 62, y + 4 + row * 70, 120, 66, '#C3C1BA', 3);
  });

const bench = (x: number, y: number) =>
  box(x + 20, y, 12, 130, '#33403F') +
  box(x + 208, y, 12, 130, '#33403F') +
  repeat(3, index => box(x, y + 6 + index * 30, 240, 22, '#A9713F', 4));

const bin = (x: number, y: number) =>
  box(x, y, 84, 140, '#24403B', 14) +
  box(x + 16, y + 20, 52, 22, '#0E1B19', 6) +
  box(x, y + 58, 84, 7, '#D3B155');

const BACKDROPS = {
  park: (random: Random) =>
    sky(random) +
    trees(random, 230) +
    grass(random, 270) +
    bench(random.between(110, 260), 220) +
    bin(560, 215),
  river: (random: Random) =>
    sky(random) +
    trees(random, 150) +
    box(0, 180, 800, 170, '#6FA7BF') +
    repeat(18, () =>
      box(
        random.between(0, 760),
        random.between(195, 325),
        random.between(40, 110),
        4,
        '#A5CCDB',
        2,
      ),
    ) +
    grass(random, 340) +
    repeat(3, index => box(130 + index * 260, 280, 26, 85, '#6B4F35', 6)),
  wall: (random: Random) =>
    box(0, 0, 800, 340, '#D9C7B4') +
    repeat(100, index => {
      const row = Math.floor(index / 10);
      return box(
        (index % 10) * 90 - (row % 2) * 45,
        row * 34,
        85,
        29,
        random.oneOf(['#B0624A', '#A45843', '#BC7257']),
        2,
      );
    }) +
    paving(335) +
    box(random.between(90, 220), 0, 20, 345, '#394446') +
    bin(random.between(480, 600), 235),
  fence: (random: Random) =>
    sky(random) +
    trees(random, 170) +
    repeat(16, index =>
      box(
        index * 51,
        140 + random.between(0, 10),
        48,
        220,
        random.oneOf(['#B58E63', '#A88157']),
        8,
      ),
    ) +
    grass(random, 340),
};

export type Backdrop = keyof typeof BACKDROPS;

const LITTER = [
  (colour: string) =>
    box(-26, -14, 52, 28, '#C9CED1', 6) + box(-20, -14, 40, 28, colour) + disc(0, 0, 7, '#FFF'),
  (colour: string) =>
    shape('M-44-14h58l20 8h8v12h-8l-20 8h-58q-6-14 0-28z', '#DDF0F4') +
    box(-24, -14, 28, 28, colour) +
    box(40, -8, 9, 16, colour, 2),
  (colour: string) =>
    shape('M-30-22l28 4 30-5-4 23 5 22-30-4-28 5 3-23z', colour) + disc(0, 0, 11, '#FBE9A6'),
  () =>
    shape('M-26-12l48-7v38l-48-7z', '#F7F3EA') +
    box(-10, -15, 18, 30, '#A9713F') +
    box(20, -21, 8, 42, '#2B2B2B', 3),
  () =>
    shape('M-24-8l14-14 16 6 18-2 2 20-14 16-26-2z', '#F4F4F0') +
    shape('M-10-22l6 22 16 18-4-20z', '#D5D6D0'),
];

const sack = (x: number, y: number) =>
  shape(
    `M${x} ${y}c-30-50 5-100 42-112l-14-26 26 10 22-12-10 28c45 14 72 70 44 112q-55 16-110 0z`,
    '#23282C',
  ) + shape(`M${x + 12} ${y - 30}q-2-42 28-64-16 32-28 64z`, '#4A535A');

const litter = (random: Random) =>
  repeat(Math.floor(random.between(1, 3)), () =>
    sack(random.between(200, 540), random.between(410, 440)),
  ) +
  repeat(Math.floor(random.between(10, 17)), () => {
    const piece = random.oneOf(LITTER)(random.oneOf(['#D6402F', '#2F6FD6', '#F0A020', '#7B3FB0']));
    const place = `translate(${random.between(90, 710)} ${random.between(430, 570)})`;
    return `<g transform="${place} rotate(${random.between(-60, 60)})">${piece}</g>`;
  });

interface Scene {
  backdrop: Backdrop;
  /** The same place has the same backdrop on every visit. */
  place: string;
  /** Picks the litter. A cleared place has none. */
  litterSeed: string | null;
}

export function drawScene({ backdrop, place, litterSeed }: Scene): Promise<Buffer> {
  const drawing =
    BACKDROPS[backdrop](seededRandom(place)) + (litterSeed ? litter(seededRandom(litterSeed)) : '');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
