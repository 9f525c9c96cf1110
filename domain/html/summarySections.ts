import { createHistoryComparison, NO_TOTAL_LABEL, type ReturnRow } from '../history/historyText';
import { formatPercent, getDirection } from '../percent';
import { CHART_METRIC_LABELS, createChartRows, type ChartRow } from '../result/resultChart';
import {
  describeAssumptions,
  describeExchangeRates,
  describeFxSource,
  describeOutcome,
  describeProvenance,
  describeStaleRates,
  describeUnrecognisedShare,
} from '../result/resultText';
import type { ResultView } from '../result/resultView';
import { renderBar, renderPercent } from './figures';
import type { RenderOptions } from './holdingSection';
import { html, type Html } from './html';

const VISIBLE_CHART_ROW_COUNT = 10;
const CHART_BAR_HEIGHT = 28;
const HISTORY_BAR_HEIGHT = 14;

function renderNotice(text: string | null): Html | null {
  return text === null ? null : html`<p class="notice">${text}</p>`;
}

export function renderOutcome(view: ResultView, locale: string): Html {
  return html`<section>
    <h1>${view.assumptions.title}</h1>
    <p class="lead">“${view.prompt}”</p>
    <div>
      <p class="hero ${getDirection(view.overallPct)}">${formatPercent(view.overallPct, locale)}</p>
      <p class="lead">Projected change ${describeOutcome(view, locale).horizonText}</p>
    </div>
    ${renderNotice(describeUnrecognisedShare(view, locale))}
  </section>`;
}

function renderChartRows(rows: readonly ChartRow[]): Html {
  const cells = rows.map(({ label, bar, direction, valueText }) => [
    html`<b>${label}</b>`,
    renderBar(bar, direction, CHART_BAR_HEIGHT),
    html`<b class="${direction}">${valueText}</b>`,
  ]);
  return html`<div class="chart">${cells}</div>`;
}

export function renderChart(view: ResultView, { locale, isExpanded }: RenderOptions): Html {
  const rows = createChartRows(view, 'effect', locale);
  const visibleRows = isExpanded ? rows : rows.slice(0, VISIBLE_CHART_ROW_COUNT);
  const remainingRows = rows.slice(visibleRows.length);
  const remainder = html`<details class="more">
    <summary>${remainingRows.length} more</summary>
    ${renderChartRows(remainingRows)}
  </details>`;
  return html`<section>
    <h2>${CHART_METRIC_LABELS.effect}</h2>
    <div class="card">${renderChartRows(visibleRows)} ${remainingRows.length > 0 && remainder}</div>
  </section>`;
}

export function renderAssumptions(view: ResultView, locale: string): Html | null {
  const tiles = describeAssumptions(view, locale).map(
    ({ label, valueText, direction }) =>
      html`<div><small>${label}</small><b class="${direction}">${valueText}</b></div>`,
  );
  if (tiles.length === 0) return null;
  return html`<section class="unbroken">
    <h2>What the AI assumed</h2>
    <div class="tiles">${tiles}</div>
  </section>`;
}

function renderReturnRow(row: ReturnRow, colorClass: string, locale: string): Html {
  return html`<div>
    <p class="pair">
      <b>${row.title}</b>
      <span>${row.pct === null ? NO_TOTAL_LABEL : renderPercent(row.pct, locale)}</span>
    </p>
    ${row.details.map((detail) => html`<small>${detail}</small>`)}
    ${renderBar(row.bar, colorClass, HISTORY_BAR_HEIGHT)}
  </div>`;
}

export function renderHistory(view: ResultView, locale: string): Html {
  const { projectionRow, episodeRows, note } = createHistoryComparison(view, locale);
  return html`<section class="unbroken">
    <h2>How this mix fared before</h2>
    <div class="card stack">
      ${episodeRows.length > 0 && renderReturnRow(projectionRow, 'ai', locale)}
      ${episodeRows.map((row) => renderReturnRow(row, 'flat', locale))}
      <small>${note}</small>
    </div>
  </section>`;
}

export function renderRiskFactors({ riskFactors }: ResultView): Html {
  return html`<section class="unbroken">
    <h2>Risk factors</h2>
    ${riskFactors.map((riskFactor) => html`<p class="notice risk">${riskFactor}</p>`)}
  </section>`;
}

export function renderSources(view: ResultView, locale: string): Html {
  const attribution = view.fxSource?.attribution;
  const rates = describeExchangeRates(view, locale).map(
    ({ currentText, projectedText }) =>
      html`<p class="pair"><span>${currentText}</span><small>${projectedText}</small></p>`,
  );
  return html`<section class="unbroken">
    <h2>Exchange rates</h2>
    <div class="card stack">
      ${rates}
      <small>
        ${describeFxSource(view, locale)}
        ${attribution ? html`<a href="${attribution.url}">${attribution.text}</a>` : null}
      </small>
    </div>
    ${renderNotice(describeStaleRates(view))}
    <small>${describeProvenance(view, locale)}</small>
  </section>`;
}
