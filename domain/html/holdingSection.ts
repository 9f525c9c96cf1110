import { getSimilarEpisodes } from '../history/history';
import {
  describeBenchmarkHistory,
  NO_FIGURE_LABEL,
  OPPOSITE_LABEL,
  type BenchmarkHistory,
} from '../history/historyText';
import { formatWeight } from '../percent';
import { sortHoldings } from '../result/resultHoldings';
import {
  CONFIDENCE_NOTE,
  describeCompounding,
  getChangeParts,
  UNRECOGNISED_LABEL,
  UNRECOGNISED_NOTE,
} from '../result/resultText';
import type { ResultHolding, ResultView } from '../result/resultView';
import { renderPercent } from './figures';
import { html, type Html } from './html';

export interface RenderOptions {
  locale: string;
  /** Opens every collapsible part, for a medium in which nothing can be tapped. */
  isExpanded: boolean;
}

function renderList(title: string, colorClass: string, items: readonly string[]): Html {
  return html`<div>
    <h3 class="${colorClass}">${title}</h3>
    <ul>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ul>
  </div>`;
}

function renderBenchmark(history: BenchmarkHistory, locale: string): Html {
  const changes = history.changes.map(
    ({ label, pct }) =>
      html`<p class="pair">
        <span>${label}</span>
        <span>${pct === null ? NO_FIGURE_LABEL : renderPercent(pct, locale)}</span>
      </p>`,
  );
  return html`<div class="panel">
    <h3>Measured history</h3>
    <small>${history.summary}</small>
    ${changes} ${history.oppositeNote && html`<p class="warning">${history.oppositeNote}</p>`}
  </div>`;
}

function renderHolding(holding: ResultHolding, view: ResultView, options: RenderOptions): Html {
  const { locale, isExpanded } = options;
  const history = describeBenchmarkHistory(holding, getSimilarEpisodes(view.assumptions));
  const changeParts = getChangeParts(holding, view.baseCurrency).map(
    ({ label, pct }) => html`<span>${label} ${renderPercent(pct, locale)}</span>`,
  );
  const compoundingNote = describeCompounding(holding);
  return html`<details ${isExpanded && 'open'}>
    <summary>
      <span class="identity">
        <b>${holding.ticker}</b>
        <span class="flat">${holding.exchange} · ${formatWeight(holding.weightPct, locale)}</span>
        <small
          >${holding.assetName ?? html`<span class="warning">${UNRECOGNISED_LABEL}</span>`}</small
        >
        ${history.oppositeNote && html`<span class="badge warning">${OPPOSITE_LABEL}</span>`}
      </span>
      <span class="figures">
        ${renderPercent(holding.pctChange, locale)}
        <span class="badge ai">${holding.confidence} confidence</span>
      </span>
    </summary>
    <div class="reasoning stack">
      <p class="panel pair">${changeParts}</p>
      ${compoundingNote && html`<small>${compoundingNote}</small>`}
      ${holding.assetName === null && html`<p class="notice">${UNRECOGNISED_NOTE}</p>`}
      <div>
        <h3 class="ai">Why</h3>
        <p>${holding.why}</p>
      </div>
      ${renderList('Evidence', 'action', holding.evidence)}
      ${renderList('Thesis breaks if', 'warning', holding.thesisBreaks)}
      ${renderBenchmark(history, locale)}
    </div>
  </details>`;
}

export function renderHoldingSection(view: ResultView, options: RenderOptions): Html {
  const holdings = sortHoldings(view.holdings, 'effect');
  return html`<section>
    <h2>Holdings</h2>
    <div class="card holdings">
      ${holdings.map((holding) => renderHolding(holding, view, options))}
    </div>
    <small>${CONFIDENCE_NOTE}</small>
  </section>`;
}
