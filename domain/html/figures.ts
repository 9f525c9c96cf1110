import type { BarGeometry } from '../result/barChart';
import type { DecimalString } from '../decimal';
import { formatPercent, getDirection } from '../percent';
import { html, type Html } from './html';

export function renderPercent(pct: DecimalString, locale: string): Html {
  return html`<b class="${getDirection(pct)}">${formatPercent(pct, locale)}</b>`;
}

/** Draws with SVG attributes, because the Content-Security-Policy forbids inline styles. */
export function renderBar(bar: BarGeometry, colorClass: string, height: number): Html {
  const axisX = `${bar.axisPct.toFixed(1)}%`;
  return html`<svg class="bar ${colorClass}" height="${height}" aria-hidden="true">
    <rect
      x="${bar.startPct.toFixed(1)}%"
      width="${bar.widthPct.toFixed(1)}%"
      y="22%"
      height="56%"
      rx="3"
    />
    <line x1="${axisX}" x2="${axisX}" y2="100%" />
  </svg>`;
}
