import { z } from 'zod';
import type { Point } from './geo';
import { latitudeSchema, longitudeSchema } from './schemas/fields';
import { plainText } from './typing';

export type CoordinatesReading =
  { point: Point; problem?: never } | { point?: never; problem: string };

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

const EXAMPLE = '51.5074, -0.1278';
const PROBLEMS = {
  empty: `Enter latitude and longitude, like ${EXAMPLE}`,
  placeName: `Place names can't be looked up. Enter coordinates, like ${EXAMPLE}`,
  bareLink: 'This link holds no coordinates. Open it and copy them from the map',
  oneNumber: `This reads as one number. Enter latitude and longitude, like ${EXAMPLE}`,
  ambiguous: 'This can be read in two ways. Put a semicolon between latitude and longitude',
  letters: 'Mark one number with N or S, and the other with E or W',
  signAndLetter: 'Use a minus sign or a compass letter, not both',
  sixty: 'Minutes and seconds stay below 60',
  unreadable: `These are not coordinates. Write them like ${EXAMPLE}`,
};
const LONGEST_PAIR = 100;

const SIGNED = String.raw`([-+]?\d+(?:\.\d+)?)`;
/** A link's marked place comes before the middle of its view, which can be streets away. */
const LINK_FORMS = [
  `^.*!3d${SIGNED}!4d${SIGNED}`,
  `[?&]mlat=${SIGNED}&mlon=${SIGNED}`,
  `[?&](?:q|query|ll|coordinate)=${SIGNED},[+ ]?${SIGNED}(?:$|[&(#])`,
  `@${SIGNED},${SIGNED}(?:$|[,/? ])`,
  String.raw`^geo:(?!0,0\?) ?${SIGNED}, ?${SIGNED}(?:$|[,;?])`,
  String.raw`#map=[\d.]+/${SIGNED}/${SIGNED}`,
].map(form => new RegExp(form));

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([nsew]?) ?([-+]?)${NUMBER}` +
    `(?: ?°|(?: ?° ?| )${NUMBER}(?: ?'|(?: ?' ?| )${NUMBER}(?: ?")?)?)?` +
    ' ?([nsew]?)$',
);

interface Angle {
  letter: string;
  negative: boolean;
  /** Degrees, then any minutes and seconds. */
  parts: number[];
}

function normalise(text: string): string {
  return plainText(text)
    .toLowerCase()
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\u066B/g, '.')
    .replace(/[，\u060C]|%2c/g, ',')
    .replace(/(\s|%20)+/g, ' ')
    .trim()
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1')
    .replace(/^lat(?:itude)?[:= ]+(.+?)[,; ]+(?:lng|lon|long|longitude)[:= ]+/, '$1;');
}

function angleIn(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, before = '', sign, degrees, minutes, seconds, after = ''] = match;
  const numbers = [degrees, minutes, seconds].filter(number => number !== undefined);
  const letter = before + after;
  const onlyLastHasFraction = numbers.slice(0, -1).every(number => /^\d+$/.test(number));
  // With nothing to mark them as minutes, "51 7" is two coordinates.
  const isMarked = numbers.length === 1 || letter !== '' || text.includes('°');
  if (letter.length > 1 || !onlyLastHasFraction || !isMarked) return null;
  return {
    letter,
    negative: sign === '-',
    parts: numbers.map(number => Number(number.replace(',', '.'))),
  };
}

/** Every way to cut the text into two angles. A comma may part them or be a decimal mark. */
function pairsIn(text: string): [Angle, Angle][] {
  const spaced = text
    .replace(/ ?([nsew]) ?/g, ' $1 ')
    .replace(/ +/g, ' ')
    .trim();
  return [...spaced.matchAll(/ ?[,;/] ?| /g)].flatMap(cut => {
    const first = angleIn(spaced.slice(0, cut.index));
    const second = angleIn(spaced.slice(cut.index + cut[0].length));
    return first && second ? [[first, second]] : [];
  });
}

function degreesOf({ letter, negative, parts }: Angle): number {
  const size = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
  return negative || /[sw]/.test(letter) ? 0 - size : size;
}

function inRange(lat: number, lng: number): CoordinatesReading {
  const { data, error } = pointSchema.safeParse({ lat, lng });
  return data ? { point: data } : { problem: error.issues[0]?.message ?? PROBLEMS.unreadable };
}

function readPair(pair: [Angle, Angle]): CoordinatesReading {
  const [first, second] = pair;
  const [lat, lng] = /[ew]/.test(first.letter) ? [second, first] : pair;
  if (!/^([ns][ew])?$/.test(lat.letter + lng.letter)) return { problem: PROBLEMS.letters };
  if (pair.some(angle => angle.letter && angle.negative))
    return { problem: PROBLEMS.signAndLetter };
  if (pair.some(angle => angle.parts.slice(1).some(part => part >= 60))) {
    return { problem: PROBLEMS.sixty };
  }
  return inRange(degreesOf(lat), degreesOf(lng));
}

/**
 * Reads coordinates as people type or paste them. Text that could mean two different places is
 * refused with the reason, never guessed at.
 */
export function readCoordinates(typed: string): CoordinatesReading {
  const text = normalise(typed);
  if (!text) return { problem: PROBLEMS.empty };

  const link = LINK_FORMS.map(form => form.exec(text)).find(Boolean);
  if (link) return inRange(Number(link[1]), Number(link[2]));
  if (/https?:|geo:|www\./.test(text)) return { problem: PROBLEMS.bareLink };
  if (!/\d/.test(text)) return { problem: PROBLEMS.placeName };
  if (text.length > LONGEST_PAIR) return { problem: PROBLEMS.unreadable };
  if (angleIn(text.replace(/[,; ]+$/, ''))) return { problem: PROBLEMS.oneNumber };

  const [pair, another] = pairsIn(text);
  if (another) return { problem: PROBLEMS.ambiguous };
  return pair ? readPair(pair) : { problem: PROBLEMS.unreadable };
}

/** To about a metre, with compass letters, so that a lost minus sign is easy to see. */
export function formatCoordinates({ lat, lng }: Point): string {
  const size = (degrees: number) => `${Math.abs(degrees).toFixed(5)}°`;
  return `${size(lat)} ${lat < 0 ? 'S' : 'N'}, ${size(lng)} ${lng < 0 ? 'W' : 'E'}`;
}
