import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 32 } as const;
export const radius = { field: 12, card: 16, sheet: 24, pill: 999 } as const;
/** The least height and width of whatever can be tapped. */
export const TARGET = 48;
export const LARGE_TARGET = 56;

/** The file is already bold. With a `fontWeight` Android would fall back to the system font. */
const rounded = { fontFamily: 'Comfortaa-Bold' };

export const typography = {
  title: { ...rounded, fontSize: 28, lineHeight: 36 },
  heading: { ...rounded, fontSize: 18, lineHeight: 26 },
  button: { ...rounded, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** How far text follows the system's size. `tight` is for a word whose box cannot widen. */
export const TEXT_GROWTH = { text: 2, button: 1.6, title: 1.4, tight: 1.3 } as const;

export const floating: ViewStyle = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.22)' };
