import { phoneSchema, readCoordinates, readInviteCode, signInCodeSchema } from '../src';

describe.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'fullwide'])(
  'digits from a %s number pad',
  numberingSystem => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    const typed = (text: string) => `\u200F${text.replace(/\d/g, digit => format(+digit))}`;

    test('are read as plain ones', () => {
      expect(signInCodeSchema.parse(typed('012 789'))).toBe('012789');
      expect(phoneSchema.parse(typed('+44 7700 900356'))).toBe('+447700900356');
      expect(readInviteCode(typed('ABCD-2349'))).toEqual({ code: 'ABCD2349' });
      expect(readCoordinates(typed('51.5074, -0.1278'))).toEqual(
        readCoordinates('51.5074, -0.1278'),
      );
    });
  },
);

test('coordinates can hold the Arabic decimal mark and comma', () => {
  expect(readCoordinates('30\u066B04\u060C 31\u066B23')).toEqual(readCoordinates('30.04, 31.23'));
});
