import {
  buildAssumptions,
  buildFxRates,
  buildHolding,
  buildPortfolio,
  buildProjection,
  buildResult,
} from '@/test/builders';
import { createSharedResult } from '../result/sharedResult';
import { html } from './html';
import { renderResultDocument } from './resultDocument';

const MARKUP = '"><i id="x">';
const ESCAPED_MARKUP = '&#34;&#62;&#60;i id=&#34;x&#34;&#62;';

function renderDocument(overrides = {}, action = undefined) {
  const result = createSharedResult(buildResult(overrides));
  return renderResultDocument(result, { locale: 'en-AU', action });
}

describe('renderResultDocument', () => {
  describe.each([
    ['the scenario', { prompt: MARKUP }],
    [
      'the exchange',
      { portfolio: buildPortfolio({ holdings: [buildHolding({ exchange: MARKUP })] }) },
    ],
    ['the title', { assumptions: buildAssumptions({ title: MARKUP }) }],
    [
      'a market move',
      {
        assumptions: buildAssumptions({
          marketMoves: [{ label: MARKUP, change: '1', unit: 'percent' }],
        }),
      },
    ],
    ['the asset name', { projections: [buildProjection({ assetName: MARKUP })] }],
    ['the reason', { projections: [buildProjection({ why: MARKUP })] }],
    ['the evidence', { projections: [buildProjection({ evidence: [MARKUP] })] }],
    ['a thesis break', { projections: [buildProjection({ thesisBreaks: [MARKUP] })] }],
    ['a risk factor', { riskFactors: [MARKUP] }],
    ['the model id', { modelId: MARKUP }],
    [
      'the attribution',
      { fxSnapshot: buildFxRates({ attribution: { text: MARKUP, url: MARKUP } }) },
    ],
  ])('with markup in %s', (_field, overrides) => {
    it('shows it as text', () => {
      const document = renderDocument(overrides);

      expect(document).toContain(ESCAPED_MARKUP);
      expect(document).not.toContain('<i ');
    });
  });

  it('expands the reasoning for print', () => {
    expect(renderDocument()).toContain('<details open>');
  });

  it('collapses the reasoning on the public page', () => {
    expect(renderDocument({}, html`<a href="app">Get the app</a>`)).not.toContain('<details open>');
  });

  it('shows the historical return of a similar episode', () => {
    // The only holding is represented by the ASX 200, in its own currency.
    expect(renderDocument()).toMatch(/The 2022 rate shock<\/b>\s*<span><b class="down">−10\.7%/);
  });

  it('describes the result for link previews', () => {
    expect(renderDocument()).toContain('<meta property="og:title" content="Rate spike: −10.0%" />');
  });
});
