import fc from 'fast-check';
import {
  codeInLink,
  guildNameSchema,
  invitationText,
  INVITE_ALPHABET,
  inviteLink,
  readInviteCode,
} from '../src';

const seeded = { seed: 5, numRuns: 300 };
const eight = <T>(item: fc.Arbitrary<T>) => fc.array(item, { minLength: 8, maxLength: 8 });
const codes = eight(fc.constantFrom(...INVITE_ALPHABET)).map(letters => letters.join(''));

test('a code reads the same in any case and width, with spaces or dashes anywhere', () => {
  const keystroke = fc.record({
    write: fc.constantFrom(
      letter => letter,
      letter => letter.toLowerCase(),
      letter => String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
    ),
    after: fc.constantFrom('', '', ' ', '-', ' – ', '\u00A0', '\n', '\u200B'),
  });
  fc.assert(
    fc.property(codes, eight(keystroke), (code, keys) => {
      const typed = keys.map(({ write, after }, index) => write(code[index]) + after).join('');
      expect(readInviteCode(typed)).toEqual({ code });
    }),
    seeded,
  );
});

test('a whole invitation, or either half of it, gives its code whatever the guild is called', () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 3, maxLength: 30 }),
    fc.constantFrom('SWEEPERS', 'code: AAAA-BBBB', inviteLink('AAAABBBB')),
  );
  fc.assert(
    fc.property(codes, names, (code, name) => {
      const invitation = invitationText(name, code);
      const pastes = [
        invitation,
        invitation.replace(/\n/g, ' '),
        invitation.replace(/\n/g, ''),
        `[10:42] Ann: ${invitation} See you Saturday!`,
        ...invitation.split('\n\n'),
      ];
      for (const pasted of pastes) expect(readInviteCode(pasted)).toEqual({ code });
    }),
    seeded,
  );
});

test.each([
  ['', '8 letters and digits'],
  ['ABCD-EFG', '8 letters and digits'],
  ['ABCD-EFGHJ', '8 letters and digits'],
  ['tidyround://join/ABCD', '8 letters and digits'],
  ['ABCD-EFG0', 'never have 0, O, 1, I or L'],
])('%j is refused with its cause', (typed, cause) => {
  expect(readInviteCode(typed)).toEqual({ code: null, problem: expect.stringContaining(cause) });
});

test('only invitation links hold a code', () => {
  expect(codeInLink('tidyround://join/abcd-efgh/?from=chat')).toBe('abcd-efgh');
  expect(codeInLink('tidyround://spots/ABCDEFGH')).toBeNull();
});

test('a guild name is one visible line of 3 to 30 characters in any script', () => {
  expect(guildNameSchema.parse('  海の友 🌊 ')).toBe('海の友 🌊');
  expect(guildNameSchema.parse('🌊'.repeat(30))).toBe('🌊'.repeat(30));
  for (const name of ['ab', 'x'.repeat(31), 'two\nlines', '\u200B\u200B\u200B', 'nul\0']) {
    expect(guildNameSchema.safeParse(name).success).toBe(false);
  }
});
