const INVISIBLE_MARKS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

function asPlainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  return zero ? String(code - zero) : character;
}

/** Number pads type the digits of their own script, and pasted text brings invisible marks. */
export function plainText(typed: string): string {
  return typed.replace(INVISIBLE_MARKS, '').replace(/[^ -~]/g, asPlainDigit);
}
