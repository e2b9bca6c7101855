import { formatRank } from '../src/text/ranks';

test('ranks get their English endings', () => {
  const ranks = [1, 2, 3, 4, 11, 12, 13, 21, 50, 112, 1023];
  expect(ranks.map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 50th 112th 1,023rd',
  );
});
