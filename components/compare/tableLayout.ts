import { SCREEN_GUTTER, spacing } from '@/constants/layout';

const LABEL_WIDTHS = { regular: 80, narrow: 60 };
/** Fits `−100.0%` at the default text size. */
const MIN_COLUMN_WIDTH = 70;
const MIN_REGULAR_COLUMN_WIDTH = 80;

export interface TableLayout {
  gutter: number;
  /** Includes the left gutter, so that the pinned column covers what scrolls beneath it. */
  labelWidth: number;
  columnWidth: number;
  isNarrow: boolean;
}

/** Four columns fit a 360-point screen. With larger text the table is wider, and scrolls. */
export function getTableLayout(
  screenWidth: number,
  fontScale: number,
  columnCount: number,
): TableLayout {
  const regularWidth = (LABEL_WIDTHS.regular + columnCount * MIN_REGULAR_COLUMN_WIDTH) * fontScale;
  const isNarrow = regularWidth + 2 * SCREEN_GUTTER > screenWidth;
  const gutter = isNarrow ? spacing.sm : SCREEN_GUTTER;
  const labelWidth = gutter + LABEL_WIDTHS[isNarrow ? 'narrow' : 'regular'] * fontScale;
  const evenWidth = Math.floor((screenWidth - labelWidth - gutter) / columnCount);
  const columnWidth = Math.max(evenWidth, MIN_COLUMN_WIDTH * fontScale);
  return { gutter, labelWidth, columnWidth, isNarrow };
}
