export const lightPalette = {
  primary: '#3DDBC9',
  onPrimary: '#06302C',
  link: '#0B6E6B',
  background: '#FFFFFF',
  surface: '#F5F8F7',
  /** One's own entries, and whatever is selected. */
  tint: '#E4F9F6',
  border: '#DCE4E2',
  /** The edge of a control, at 3:1 or more. */
  outline: '#82908D',
  text: '#111827',
  textSecondary: '#5A6664',
  trash: '#C62828',
  trashSoft: '#FDEDED',
  cleared: '#1B7A3A',
  clearedSoft: '#E9F7EE',
  unknown: '#646C78',
  unknownSoft: '#F0F2F4',
  waiting: '#8A5A00',
  waitingSoft: '#FFF5DC',
  scrim: 'rgba(6, 16, 16, 0.55)',
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  link: '#3DDBC9',
  background: '#0F1415',
  surface: '#1A2122',
  tint: '#14302E',
  border: '#2C3738',
  outline: '#6F7E7C',
  text: '#F4F7F6',
  textSecondary: '#B4C0BE',
  trash: '#FF8A80',
  trashSoft: '#3A1F1E',
  cleared: '#6FD98F',
  clearedSoft: '#16301F',
  unknown: '#A9B1BC',
  unknownSoft: '#262C32',
  waiting: '#F5C451',
  waitingSoft: '#342A10',
  scrim: 'rgba(0, 0, 0, 0.7)',
};
