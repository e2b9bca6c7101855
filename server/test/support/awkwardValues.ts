import fc from 'fast-check';

const NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 5e-324, 1e308, -1e308, 2 ** 31, 2 ** 53 - 1];
const TIMES = [
  '0000-01-01T00:00:00.000Z',
  '0001-01-01T00:00:00.000Z',
  '2026-02-30T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
];
const TEXTS = [
  ...['', ' ', '%', '\\', "'", '"', '__proto__', 'constructor', 'NaN', 'Infinity', 'null', 'true'],
  ...['0000-01', '9999-12', '00000000-0000-0000-0000-000000000000'],
  ...['🗑'.repeat(500), '🗑'.repeat(501), '9'.repeat(4000), `${' '.repeat(2000)}x`],
];

const number = fc.oneof(fc.constantFrom(...NUMBERS), fc.double({ min: -90, max: 90, noNaN: true }));
const numbers = (length: number) =>
  fc.array(number, { minLength: length, maxLength: length }).map(String);

/** What fits in a path or a query string. */
export const awkwardText = fc.oneof(
  fc.constantFrom(...TEXTS),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.uuid(),
  numbers(1),
  numbers(2),
  numbers(4),
);

export const awkwardJson = fc.oneof(awkwardText, number, fc.jsonValue({ maxDepth: 2 }));

const keyPart = fc.oneof(
  fc.constantFrom(...NUMBERS),
  fc.constantFrom(...TIMES),
  fc.uuid(),
  fc.boolean(),
);

/** Encoded as real cursors are, around a sort key that no list gave out. */
export const forgedCursor = fc
  .oneof(
    { arbitrary: fc.tuple(keyPart, keyPart), weight: 6 },
    { arbitrary: keyPart, weight: 1 },
    { arbitrary: fc.array(keyPart, { maxLength: 3 }), weight: 1 },
  )
  .map(key => Buffer.from(JSON.stringify(key)).toString('base64url'));
