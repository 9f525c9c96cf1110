import { MAX_FONT_SCALE } from '@/constants/typography';

// Upper bounds of glyph widths, in em, for the heavy weights of the system fonts.
const NARROW_GLYPH = /[.,'’\s]/;
const WIDE_GLYPH = /[%MW]/;
const GLYPH_WIDTHS_EM = { narrow: 0.36, regular: 0.7, wide: 1.05 } as const;

function estimateGlyphWidthEm(glyph: string): number {
  if (NARROW_GLYPH.test(glyph)) return GLYPH_WIDTHS_EM.narrow;
  return WIDE_GLYPH.test(glyph) ? GLYPH_WIDTHS_EM.wide : GLYPH_WIDTHS_EM.regular;
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits in `width` points. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  const textWidthEm = Array.from(text).reduce((sum, glyph) => sum + estimateGlyphWidthEm(glyph), 0);
  return Math.min(maxFontSize, Math.floor(width / textWidthEm));
}

/** Returns the largest font scale, from 1 to the maximum, at which each number in `text` fits. */
export function fitFontScale(text: string, width: number, fontSize: number): number {
  const maxFontSize = fontSize * MAX_FONT_SCALE;
  const numbers = text.split(' ').filter((word) => /\d/.test(word));
  const fontSizes = numbers.map((number) => fitFontSize(number, width, maxFontSize));
  return Math.max(1, Math.min(maxFontSize, ...fontSizes) / fontSize);
}
