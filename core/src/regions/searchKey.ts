/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '&': ' and ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['`‘’ʻ]/g;
const GAPS = /[\s,.()[\]/–-]+/g;

/** A name without case, accents or punctuation: "St. John’s" and "saint johns" give the same key. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(GAPS, ' ')
    .trim()
    .replace(/\bst /g, 'saint ');
}
