import type { DecimalString } from '../decimal';

/** Horizontal positions, in percent of the plot's width. */
export interface BarGeometry {
  axisPct: number;
  startPct: number;
  widthPct: number;
}

/** Keeps the bar of a small, non-zero value visible. */
const MIN_BAR_WIDTH_PCT = 1;

/**
 * Returns a function that positions the bar of any of `values` on one shared scale. Losses extend
 * left of the zero axis and gains extend right.
 */
export function createBarScale(
  values: readonly DecimalString[],
): (value: DecimalString) => BarGeometry {
  const lossExtent = Math.max(0, ...values.map((value) => -Number(value)));
  const gainExtent = Math.max(0, ...values.map(Number));
  const range = lossExtent + gainExtent;
  if (range === 0) return () => ({ axisPct: 50, startPct: 50, widthPct: 0 });

  const axisPct = (lossExtent / range) * 100;
  return (value) => {
    const change = Number(value);
    const scaledWidthPct = (Math.abs(change) / range) * 100;
    const widthPct = change === 0 ? 0 : Math.max(scaledWidthPct, MIN_BAR_WIDTH_PCT);
    const startPct = change < 0 ? axisPct - widthPct : axisPct;
    return { axisPct, startPct: Math.min(Math.max(startPct, 0), 100 - widthPct), widthPct };
  };
}
