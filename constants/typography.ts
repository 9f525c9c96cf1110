export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typography;

export const figureTypography = {
  card: { fontSize: 30, fontWeight: '700' },
  hero: { fontSize: 42, fontWeight: '800' },
  result: { fontSize: 52, fontWeight: '800' },
} as const;

export const MAX_FONT_SCALE = 2;

/** For a title or banner that stays on screen, so that the content keeps most of the height. */
export const MAX_PINNED_FONT_SCALE = 1.4;
