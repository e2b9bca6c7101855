import fc from 'fast-check';
import { formatCoordinates, metresBetween, readCoordinates } from '../src';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const SEEDED = { seed: 25, numRuns: 2000 };

test.each([
  '51.5074, -0.1278',
  '51.5074 -0.1278',
  '51.5074,-0.1278',
  '(51.5074, -0.1278)',
  '[ 51.5074 , -0.1278 ]',
  '  +51.5074\t-0.1278\n',
  '\u200e51.5074,\u00a0-0.1278\u200e',
  '51,5074; -0,1278',
  '51,5074 -0,1278',
  '51,5074, -0,1278',
  '51,5074,-0,1278',
  '51.5074, −0.1278',
  '51.5074 / -.1278',
  'Latitude: 51.5074, Longitude: -0.1278',
  '51.5074° N, 0.1278° W',
  '51,5074° N, 0,1278° W',
  '0.1278 W, 51.5074 N',
  'n51.5074 w0.1278',
  '51.5074N0.1278W',
  '51°30′26.6″N 0°07′40.1″W',
  `51°30'26.6"N 0°07'40.1"W`,
  '51º 30’ 26,6” N, 0º 7’ 40,1” W',
  `51°30'26.6'' -0°07'40.1''`,
  '51 30 26.6 N 0 07 40.1 W',
  'N 51° 30.444 W 000° 07.668',
  'geo:51.5074,-0.1278',
  'geo:51.5074,-0.1278,11;u=35',
  'geo:0,0?q=51.5074,-0.1278(Bins)',
  'https://www.google.com/maps/@51.5074,-0.1278,17z',
  'Here: https://www.google.com/maps/place/Pier+7/@51.5074,-0.1278,17z/data=!3m1',
  'https://www.google.com/maps/place/Pier/@51.5101,-0.1344,15z/data=!8m2!3d51.5074!4d-0.1278',
  'https://www.google.com/maps/search/?api=1&query=51.5074%2C-0.1278',
  'https://maps.apple.com/?ll=51.5074,-0.1278&q=Pin',
  'https://www.openstreetmap.org/?mlat=51.5074&mlon=-0.1278#map=12/51.49/-0.2',
  'https://www.openstreetmap.org/#map=19/51.5074/-0.1278',
])('%j is central London', text => {
  const reading = readCoordinates(text);
  expect(reading.problem).toBeUndefined();
  expect(metresBetween(reading.point, LONDON)).toBeLessThan(3);
});

test.each([
  ['-0.5, -0.25', -0.5, -0.25],
  ['51.5, -0.12345', 51.5, -0.12345],
  ['51, 7', 51, 7],
  ['51 7', 51, 7],
  ['51.5,7', 51.5, 7],
  ['51° 7°', 51, 7],
  ['0, -0', 0, 0],
  ['-90, 180', -90, 180],
  [`-0°30' -0°15'`, -0.5, -0.25],
  ['33.5 S 151.25 E', -33.5, 151.25],
])('%j means what it says', (text, lat, lng) => {
  expect(readCoordinates(text)).toEqual({ point: { lat, lng } });
});

test.each([
  ['', /^Enter latitude and longitude/],
  ['51,5074', /one number/],
  ['51,7', /one number/],
  ['51.5074, ', /one number/],
  ['51°30', /one number/],
  ['51 30 N', /one number/],
  ['91, 0', /Latitude runs from -90 to 90/],
  ['0, 180.1', /Longitude runs from -180 to 180/],
  ['https://www.google.com/maps/@91,0,17z', /Latitude runs/],
  ['London', /Place names/],
  ['https://maps.app.goo.gl/a1B2c3', /link holds no coordinates/],
  ['geo:0,0?q=10,12 High Street', /link holds no coordinates/],
  ['51,5,7', /two ways/],
  ['N 51 30 7 E', /two ways/],
  ['51.5 N, 0.1 S', /N or S, and the other with E or W/],
  ['0.1278 W, 51.5074', /N or S, and the other with E or W/],
  ['51.5 N, -0.1 W', /not both/],
  [`51°60'N 0°07'W`, /below 60/],
  ['51.5074 - 0.1278', /not coordinates/],
  ['51.5074, -0.1278, 17', /not coordinates/],
  ['10 Downing Street', /not coordinates/],
  ['1 '.repeat(60), /not coordinates/],
])('%j is refused with its cause', (text, cause) => {
  expect(readCoordinates(text)).toEqual({ problem: expect.stringMatching(cause) });
});

/** An angle as someone might write it, with the exact value that they mean. */
const writtenAngle = (limit, letters, { places, decimals, mark, compass, symbols }) =>
  fc
    .tuple(fc.nat(limit - 1), fc.nat(59), fc.nat(59), fc.nat(10 ** decimals - 1), fc.boolean())
    .map(([degrees, minutes, seconds, fraction, negative]) => {
      const parts = [degrees, minutes, seconds].slice(0, places).map(String);
      if (decimals) parts[places - 1] += `.${String(fraction).padStart(decimals, '0')}`;
      const size = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
      const body = parts
        .map((part, place) => part.replace('.', mark) + symbols[place])
        .join('')
        .trim();
      const letter = letters[Number(negative)];
      const text = {
        sign: `${negative ? '-' : ''}${body}`,
        before: `${letter}${body}`,
        after: `${body} ${letter}`,
      }[compass];
      return { text, value: negative ? -size : size };
    });

const writtenPoint = fc
  .record({
    places: fc.constantFrom(1, 1, 2, 3),
    decimals: fc.nat(6),
    mark: fc.constantFrom('.', ','),
    compass: fc.constantFrom('sign', 'before', 'after'),
    symbols: fc.constantFrom(['°', '′', '″'], ['° ', "' ", '"'], [' ', ' ', ' ']),
    separator: fc.constantFrom(',', ', ', ' ', ';', ' ; ', '\n'),
    longitudeFirst: fc.boolean(),
  })
  .chain(style =>
    fc.tuple(writtenAngle(90, 'NS', style), writtenAngle(180, 'EW', style)).map(([lat, lng]) => {
      const order = style.longitudeFirst && style.compass !== 'sign' ? [lng, lat] : [lat, lng];
      return { style, lat, lng, text: order.map(angle => angle.text).join(style.separator) };
    }),
  );

test('a point in any style is read as meant, and refused only where the style is unclear', () => {
  fc.assert(
    fc.property(writtenPoint, ({ style, lat, lng, text }) => {
      const { point, problem } = readCoordinates(text);
      const commasOnly = style.mark === ',' && style.separator === ',';
      const bareNumbers = style.compass === 'sign' && style.symbols[0] === ' ';
      const unclear = bareNumbers && (style.places > 1 || commasOnly || /^-?\d+,\d+$/.test(text));
      if (problem && unclear) return;
      expect(point).toEqual({
        lat: expect.closeTo(lat.value, 9),
        lng: expect.closeTo(lng.value, 9),
      });
    }),
    SEEDED,
  );
});

test('half of a point is never taken for a whole one', () => {
  const marked = ({ style }) =>
    style.places === 1 || style.compass !== 'sign' || style.symbols[0] !== ' ';
  fc.assert(
    fc.property(writtenPoint.filter(marked), ({ lat }) => {
      expect(readCoordinates(lat.text).problem).toMatch(/one number/);
    }),
    SEEDED,
  );
});

test('any text gives a message or a point that reads back the same', () => {
  const scraps = fc.string({ unit: fc.constantFrom(...`0159 ,.;-°'"NSEW@(`), maxLength: 12 });
  fc.assert(
    fc.property(fc.oneof(scraps, fc.string({ unit: 'binary' })), text => {
      const { point, problem } = readCoordinates(text);
      const drift = point && metresBetween(point, readCoordinates(formatCoordinates(point)).point);
      expect(point ? drift < 1 : problem.length > 0).toBe(true);
    }),
    SEEDED,
  );
});
