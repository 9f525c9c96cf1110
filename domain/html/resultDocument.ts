import { formatPercent } from '../percent';
import { describeOutcome, DISCLAIMER } from '../result/resultText';
import type { SharedResult } from '../result/sharedResult';
import { renderHoldingSection } from './holdingSection';
import { html, type Html } from './html';
import { renderPage } from './page';
import {
  renderAssumptions,
  renderChart,
  renderHistory,
  renderOutcome,
  renderRiskFactors,
  renderSources,
} from './summarySections';

interface DocumentOptions {
  locale: string;
  /** The public page's link. A document without one is for print, and is fully expanded. */
  action?: Html;
}

/** Renders a shared result, as the public page and as the PDF. */
export function renderResultDocument(
  result: SharedResult,
  { locale, action }: DocumentOptions,
): string {
  const options = { locale, isExpanded: action === undefined };
  const { horizonText } = describeOutcome(result, locale);
  return renderPage({
    title: `${result.assumptions.title}: ${formatPercent(result.overallPct, locale)}`,
    description: `An AI projection for a portfolio ${horizonText}. ${DISCLAIMER}`,
    banner: DISCLAIMER,
    action,
    body: html`<div class="columns">
      <div class="column">
        ${renderOutcome(result, locale)} ${renderChart(result, options)}
        ${renderAssumptions(result, locale)}
      </div>
      ${renderHoldingSection(result, options)}
      <div class="column">
        ${renderHistory(result, locale)} ${renderRiskFactors(result)}
        ${renderSources(result, locale)}
      </div>
    </div>`,
  });
}
